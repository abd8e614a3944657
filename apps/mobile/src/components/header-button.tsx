import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** A header has a fixed height and one line. */
const MAX_FONT_SCALE = 1.2;

interface HeaderButtonProps {
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function HeaderButton({ label, accessibilityLabel = label, isDisabled, onPress }: HeaderButtonProps): ReactNode {
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Text variant="calloutStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.4 },
});
