import type { TextViolation } from '@social-story/core/api/text-violation.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/column.tsx';
import { Text } from '../../components/text.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import { VIOLATION_MESSAGES } from './template-messages.ts';

export function ViolationList({ violations }: { violations: TextViolation[] }): ReactNode {
  const backgroundColor = useColors().warningSoft;
  return violations.map(({ reason, sentence }, violationIndex) => (
    <Column key={violationIndex} gap="xs" style={[styles.violation, { backgroundColor }]}>
      <Text>“{sentence}”</Text>
      <Text variant="calloutStrong" color="warning">
        {VIOLATION_MESSAGES[reason]}
      </Text>
    </Column>
  ));
}

const styles = StyleSheet.create({ violation: { padding: SPACING.md, borderRadius: RADII.field } });
