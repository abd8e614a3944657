import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Note } from '../../components/note.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { useColors } from '../../components/use-colors.ts';

export function SentencePlaceholder({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Touchable label="Write a sentence" onPress={onPress} style={[styles.target, { borderColor: colors.outline }]}>
      <Note icon={Pencil} text="Write a sentence" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.field,
  },
});
