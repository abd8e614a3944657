import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { formatCount } from '../../components/format-text.ts';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import type { WeeklyCount } from './reading-statistics.ts';

const MAX_BAR_HEIGHT = 72;
const COUNT_LABEL_HEIGHT = 28;

/** `weeks` ends with the current week. */
export function WeeklyChart({ weeks }: { weeks: WeeklyCount[] }): ReactNode {
  const colors = useColors();
  const maxCount = Math.max(1, ...weeks.map(({ readingCount }) => readingCount));

  function renderWeek({ weekStart, readingCount }: WeeklyCount, weekIndex: number): ReactNode {
    const isCurrent = weekIndex === weeks.length - 1;
    const label = isCurrent ? 'This week' : format(weekStart, 'MMM d');
    const barStyle = {
      height: (readingCount / maxCount) * MAX_BAR_HEIGHT,
      backgroundColor: isCurrent ? colors.accent : colors.accentSoft,
      borderColor: colors.accent,
    };
    return (
      <Column
        key={label}
        accessible
        role="img"
        aria-label={`${isCurrent ? label : `Week of ${label}`}: ${formatCount(readingCount, 'reading')}`}
        gap="xs"
        isFlexible
        isCentered
      >
        <Column isCentered style={styles.plot}>
          <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>
            {readingCount}
          </Text>
          <View style={[styles.bar, barStyle]} />
        </Column>
        <Text
          variant={isCurrent ? 'captionStrong' : 'caption'}
          color={isCurrent ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.5}
          isCentered
        >
          {label}
        </Text>
      </Column>
    );
  }

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        Readings per week
      </Text>
      <Row style={styles.weeks}>{weeks.map(renderWeek)}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { alignItems: 'flex-start', gap: 0 },
  plot: { height: MAX_BAR_HEIGHT + COUNT_LABEL_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: 36, minHeight: 2, borderWidth: 1, borderTopLeftRadius: SPACING.sm, borderTopRightRadius: SPACING.sm },
});
