import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import type { PageRecorder } from './page-recorder.ts';

const BAR_WIDTH = 5;
const METER_HEIGHT = 56;

function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function getStatusText({ isRecording, playback, narration }: PageRecorder): string {
  if (isRecording) {
    return 'Recording';
  }
  if (playback.isPlaying) {
    return 'Playing';
  }
  return narration ? 'Saved' : 'No recording yet';
}

/** The recorder's status and duration, and the microphone's level while it records. */
export const LevelMeter = observer(function LevelMeter({ recorder }: { recorder: PageRecorder }): ReactNode {
  const colors = useColors();
  const { isRecording, levels } = recorder;
  const durationMs = isRecording ? recorder.durationMs : (recorder.narration?.durationMs ?? 0);
  const barColor = isRecording ? colors.accent : colors.divider;
  return (
    <Column isCentered>
      <Row isWrapping style={styles.status}>
        <Text variant="calloutStrong" color={isRecording ? 'danger' : 'textSecondary'}>
          {getStatusText(recorder)}
        </Text>
        <Text variant="callout" color="textSecondary" style={styles.duration}>
          <Text variant="heading">{formatDuration(durationMs)}</Text> of{' '}
          {formatDuration(STORY_LIMITS.narrationDurationMs)}
        </Text>
      </Row>
      <Row
        accessible
        role="progressbar"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
        style={styles.meter}
      >
        {levels.map((level, levelIndex) => (
          <View key={levelIndex} style={[styles.bar, { height: level * METER_HEIGHT, backgroundColor: barColor }]} />
        ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  status: { alignItems: 'baseline', justifyContent: 'center' },
  duration: { fontVariant: ['tabular-nums'] },
  meter: { height: METER_HEIGHT, gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: RADII.round },
});
