import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAppContext } from '../../app-context.ts';
import { PagePicture } from '../../components/page-picture.tsx';
import { StoryText } from '../../components/story-text.tsx';
import { MOTION_DURATION_MS, RADII } from '../../components/theme.ts';
import { useAnnouncement } from '../../components/use-announcement.ts';
import { BreathCircle } from '../activities/breath-circle.tsx';
import type { ReaderSession, SessionStep } from './reader-session.ts';
import { listStepLines } from './step-content.ts';
import { StepLayout } from './step-layout.tsx';

interface StepViewProps {
  session: ReaderSession;
  step: SessionStep;
  isMotionReduced: boolean;
}

/** Fills its parent, and is transparent unless `step` is the current one. */
export const StepView = observer(function StepView({ session, step, isMotionReduced }: StepViewProps): ReactNode {
  const { fontSize, isAutoPlayEnabled } = useAppContext().stores.readerSettings.get();
  const { story, playback } = session;
  const isCurrent = step === session.currentStep;
  const lines = listStepLines(step, story.language, isMotionReduced);
  const isAutoPlayed = isAutoPlayEnabled && session.canPlayAudio;
  useAnnouncement(isCurrent && !isAutoPlayed ? lines.join(' ') : undefined);

  function renderPicture(): ReactNode {
    if (step.breathGuide) {
      return <BreathCircle guide={step.breathGuide} style={styles.picture} />;
    }
    return step.image && <PagePicture storyId={story.id} image={step.image} style={styles.picture} />;
  }

  const wordRange = isCurrent ? playback.wordRange : null;
  const text = <StoryText lines={lines} language={story.language} fontSize={fontSize} wordRange={wordRange} />;
  return (
    <Animated.View
      testID="reader-step"
      aria-hidden={!isCurrent}
      style={[
        StyleSheet.absoluteFill,
        {
          opacity: isCurrent ? 1 : 0,
          pointerEvents: isCurrent ? 'auto' : 'none',
          transitionProperty: 'opacity',
          transitionDuration: isMotionReduced ? 0 : MOTION_DURATION_MS,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    >
      <StepLayout
        picture={renderPicture()}
        text={lines.length > 0 ? text : null}
        isCurrent={isCurrent}
        isMotionReduced={isMotionReduced}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({ picture: { flex: 1, borderRadius: RADII.sheet } });
