import type { SentenceRatio } from '@social-story/core/sentences/sentence-ratio.ts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './column.tsx';
import { Icon } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

const BALANCED = {
  verdict: 'Good balance',
  icon: CircleCheck,
  background: 'accentSoft',
  foreground: 'accent',
  bar: 'accent',
} as const;
const UNBALANCED = {
  verdict: 'Describe more',
  icon: CircleAlert,
  background: 'warningSoft',
  foreground: 'warning',
  bar: 'warningFill',
} as const;

/** Rounds down, so that a ratio below 2 never reads as 2. */
function formatRatio(ratio: number): string {
  return ratio === Infinity ? '∞' : `${Math.floor(ratio * 10) / 10}:1`;
}

export function RatioMeter({ describingCount, directingCount, ratio, isBalanced }: SentenceRatio): ReactNode {
  const colors = useColors();
  const appearance = isBalanced ? BALANCED : UNBALANCED;
  const barColor = colors[appearance.bar];
  const counts = `${describingCount} describing, ${directingCount} directing`;
  const verdict = `${formatRatio(ratio)} ${appearance.verdict}`;
  return (
    <Column
      gap="sm"
      accessible
      role="status"
      aria-label={`${counts}. ${verdict}`}
      style={[styles.meter, { backgroundColor: colors[appearance.background] }]}
    >
      <Row gap="xs" isSpaceBetween isWrapping>
        <Text variant="captionStrong">{counts}</Text>
        <Row gap="xs">
          <Icon source={appearance.icon} size={16} color={appearance.foreground} />
          <Text variant="captionStrong" color={appearance.foreground}>
            {verdict}
          </Text>
        </Row>
      </Row>
      <Row gap="xs">
        <View
          style={[
            styles.bar,
            {
              flex: Math.max(describingCount, 1),
              backgroundColor: describingCount > 0 ? barColor : undefined,
              borderColor: barColor,
            },
          ]}
        />
        {directingCount > 0 && <View style={[styles.bar, { flex: directingCount, borderColor: barColor }]} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  meter: { padding: SPACING.md, borderRadius: RADII.field },
  bar: { height: 8, borderWidth: 1.5, borderRadius: RADII.round },
});
