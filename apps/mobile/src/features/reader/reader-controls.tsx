import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import type { IconSource } from '../../components/icon.tsx';
import { Row } from '../../components/row.tsx';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import type { BreathGuide } from '../activities/breath-guide.ts';
import type { ReaderSession } from './reader-session.ts';
import { TurnButton } from './turn-button.tsx';
import { useIsSmallWindow } from './use-is-small-window.ts';

interface StepAction {
  label: string;
  icon: IconSource;
  onPress: () => void;
}

function getBreathAction(session: ReaderSession, guide: BreathGuide): StepAction {
  function startGuide(): void {
    session.playback.stop();
    guide.start();
  }

  switch (guide.status) {
    case 'ready':
      return { label: 'Start', icon: Play, onPress: startGuide };
    case 'running':
      return { label: 'Pause', icon: Pause, onPress: () => guide.pause() };
    case 'paused':
      return { label: 'Continue', icon: Play, onPress: startGuide };
    case 'completed':
      return { label: 'Again', icon: RotateCcw, onPress: startGuide };
  }
}

function getStepAction(session: ReaderSession): StepAction | null {
  if (session.currentStep?.breathGuide) {
    return getBreathAction(session, session.currentStep.breathGuide);
  }
  if (session.playback.isPlaying) {
    return { label: 'Listening', icon: CircleStop, onPress: () => session.playback.stop() };
  }
  return session.canPlayAudio ? { label: 'Listen', icon: Volume, onPress: () => session.playAudio() } : null;
}

export const ReaderControls = observer(function ReaderControls({ session }: { session: ReaderSession }): ReactNode {
  const isLargeText = useIsLargeText();
  const isSmallWindow = useIsSmallWindow();
  const stepAction = getStepAction(session);
  return (
    <Row isSpaceBetween>
      <TurnButton
        label="Previous page"
        icon={ArrowLeft}
        isDisabled={session.stepIndex === 0}
        isTurning={session.isTurning}
        onPress={() => session.showPreviousStep()}
      />
      {stepAction && (
        <Column isFlexible isCentered>
          {isLargeText ? (
            <IconButton {...stepAction} variant="tonal" size={64} />
          ) : (
            <Button {...stepAction} variant="tonal" isCompact={isSmallWindow} />
          )}
        </Column>
      )}
      <TurnButton
        label={session.isLastStep ? 'Finish' : 'Next page'}
        icon={session.isLastStep ? Check : ArrowRight}
        isPrimary
        isTurning={session.isTurning}
        onPress={() => session.showNextStep()}
      />
    </Row>
  );
});
