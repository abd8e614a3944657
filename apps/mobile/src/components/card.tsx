import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII, SHADOW, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return <View {...props} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, boxShadow: SHADOW },
});
