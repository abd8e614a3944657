import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoryProgress } from '../use-cases/export-archive.ts';
import { Column } from './column.tsx';
import { ProgressNotice } from './progress-notice.tsx';
import { RADII } from './theme.ts';
import { useColors } from './use-colors.ts';

interface StoryProgressNoticeProps {
  /** Such as "Saving". */
  verb: string;
  progress: StoryProgress | null;
  onCancel: () => void;
}

/** A `ProgressNotice` with a bar, for work that goes through many stories. */
export function StoryProgressNotice({ verb, progress, onCancel }: StoryProgressNoticeProps): ReactNode {
  const colors = useColors();
  const { completedCount, totalCount } = progress ?? { completedCount: 0, totalCount: 1 };
  const percentage = Math.round((100 * completedCount) / totalCount);
  const storyNumber = Math.min(completedCount + 1, totalCount);
  return (
    <Column gap="md">
      <View
        accessible
        role="progressbar"
        aria-label={verb}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[styles.bar, { backgroundColor: colors.accentSoft }]}
      >
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
      </View>
      <ProgressNotice
        message={progress ? `${verb} story ${storyNumber} of ${totalCount}…` : `${verb}…`}
        onCancel={onCancel}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADII.round } });
