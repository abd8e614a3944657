import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { flexDirection, backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.surface, borderColor: colors.outline }]}
            >
              <Text
                variant={isSelected ? 'calloutStrong' : 'callout'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADII.field },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.field - SPACING.xs,
  },
});
