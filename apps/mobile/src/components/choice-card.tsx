import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from './card.tsx';
import { Icon } from './icon.tsx';
import { SelectionMark } from './selection-mark.tsx';
import { SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface ChoiceCardProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** One option of a radio group, as a card. */
export function ChoiceCard({ label, isSelected, isDisabled, onPress, style, children }: ChoiceCardProps): ReactNode {
  const colors = useColors();
  const borderColor = isSelected ? colors.accent : colors.transparent;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
    >
      <Card style={[styles.card, { borderColor }, isDisabled && { backgroundColor: colors.surfaceMuted }]}>
        {children}
        <View style={styles.mark}>
          {isDisabled ? (
            <Icon source={Ban} size={24} color="textSecondary" />
          ) : (
            <SelectionMark isSelected={isSelected} />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderWidth: 2, padding: SPACING.lg - 2 },
  mark: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
