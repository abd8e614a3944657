import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import type { StepProgress } from './step-content.ts';

/** More dots than this do not fit beside the exit button, so only the label shows. */
const MAX_DOT_COUNT = 12;

export function ProgressDots({ label, number, count }: StepProgress): ReactNode {
  const colors = useColors();
  const reachedColors = { backgroundColor: colors.accent, borderColor: colors.accent };
  return (
    <Column gap="xs" style={styles.container}>
      <Text variant="calloutStrong" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      {count <= MAX_DOT_COUNT && (
        <Row aria-hidden gap="xs">
          {range(count).map((dotIndex) => (
            <View
              key={dotIndex}
              style={[styles.dot, dotIndex < number ? reachedColors : { borderColor: colors.outline }]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
  dot: { width: 8, height: 8, borderWidth: 1, borderRadius: RADII.round },
});
