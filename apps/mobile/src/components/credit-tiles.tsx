import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { SymbolIcon } from './symbol-icon.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface CreditTilesProps {
  storyCredits: number;
  pictureCredits: number;
  /** Follows each caption, such as "a month". */
  period?: string;
}

export function CreditTiles({ storyCredits, pictureCredits, period = '' }: CreditTilesProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const tiles = [
    {
      symbolId: 'open-book',
      color: colors.tintButter,
      count: storyCredits,
      noun: storyCredits === 1 ? 'cloud story' : 'cloud stories',
    },
    {
      symbolId: 'framed-picture',
      color: colors.tintLilac,
      count: pictureCredits,
      noun: pictureCredits === 1 ? 'generated picture' : 'generated pictures',
    },
  ];
  return (
    <Column gap="md" style={!isLargeText && styles.row}>
      {tiles.map(({ symbolId, color, count, noun }) => (
        <Column
          key={symbolId}
          accessible
          role="group"
          aria-label={`${count} ${noun} ${period}`.trim()}
          isFlexible={!isLargeText}
          isCentered
          style={[styles.tile, { backgroundColor: color }]}
        >
          <SymbolIcon symbolId={symbolId} size={72} />
          <Text variant="display">{count}</Text>
          <Text variant="callout" isCentered>
            {`${noun}\n${period}`.trim()}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { gap: SPACING.xs, paddingVertical: SPACING.screen, paddingHorizontal: SPACING.sm, borderRadius: RADII.card },
});
