import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Column } from '../../components/column.tsx';
import { useIsMotionReduced } from '../../components/use-is-motion-reduced.ts';
import type { ReaderSession } from './reader-session.ts';
import { StepView } from './step-view.tsx';

/** The direction in which a touch first moves this far decides between a swipe and a scroll. */
const TOUCH_SLOP = 20;
const MIN_SWIPE_DISTANCE = 50;

/** Shows the current step and turns on a swipe. The adjacent steps are mounted unseen, so their pictures are loaded. */
export const StepPager = observer(function StepPager({ session }: { session: ReaderSession }): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const swipeGesture = usePanGesture({
    testID: 'page-swipe',
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled) {
        return;
      }
      if (translationX <= -MIN_SWIPE_DISTANCE) {
        session.showNextStep();
      } else if (translationX >= MIN_SWIPE_DISTANCE) {
        session.showPreviousStep();
      }
    },
  });
  return (
    <GestureDetector gesture={swipeGesture}>
      <Column isFlexible collapsable={false}>
        {session.steps.map(
          (step, stepIndex) =>
            Math.abs(stepIndex - session.stepIndex) <= 1 && (
              <StepView key={stepIndex} session={session} step={step} isMotionReduced={isMotionReduced} />
            ),
        )}
      </Column>
    </GestureDetector>
  );
});
