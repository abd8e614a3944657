import type { Story } from '@social-story/core/story/story-schema.ts';
import { useFocusEffect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { SPACING } from '../../components/theme.ts';
import { PlaybackFailureBanner } from '../narration/playback-failure-banner.tsx';
import { HoldToExitButton } from './hold-to-exit-button.tsx';
import { ProgressDots } from './progress-dots.tsx';
import { ReaderControls } from './reader-controls.tsx';
import { ReaderEnd } from './reader-end.tsx';
import { ReaderNotice } from './reader-notice.tsx';
import { ReaderSession } from './reader-session.ts';
import { getStepProgress } from './step-content.ts';
import { StepPager } from './step-pager.tsx';

export const StoryReader = observer(function StoryReader({
  story,
  onExit,
}: {
  story: Story;
  onExit: () => void;
}): ReactNode {
  const app = useAppContext();
  const { keepAwake } = app.services;
  const [session, setSession] = useState(() => new ReaderSession(app, story));
  const step = session.currentStep;
  const isReading = step !== undefined;
  useFocusEffect(useCallback(() => session.activate(), [session]));
  useFocusEffect(useCallback(() => (isReading ? keepAwake.activate() : undefined), [isReading, keepAwake]));

  if (session.steps.length === 0) {
    return (
      <ReaderNotice symbolId="open-book" title="Nothing to read yet" message="Add words or a picture to a page first.">
        <Button label="Close" onPress={onExit} />
      </ReaderNotice>
    );
  }
  if (!isReading) {
    return (
      <ReaderEnd
        isTurning={session.isTurning}
        onRestart={() => setSession(new ReaderSession(app, story))}
        onExit={onExit}
      />
    );
  }
  return (
    <>
      <Row isSpaceBetween style={styles.bar}>
        <HoldToExitButton onExit={onExit} />
        <ProgressDots {...getStepProgress(step)} />
      </Row>
      <StepPager session={session} />
      <Column gap="sm" style={styles.bar}>
        <PlaybackFailureBanner playback={session.playback} />
        <ReaderControls session={session} />
      </Column>
    </>
  );
});

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md } });
