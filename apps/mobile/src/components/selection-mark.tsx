import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { RADII } from './theme.ts';
import { useColors } from './use-colors.ts';

/** A tick in a filled circle, or an empty circle. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const colors = useColors();
  const markColors = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.mark, markColors]}>{isSelected && <Icon source={Check} size={16} color="onAccent" />}</View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.round,
  },
});
