import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors.ts';
import { Icon, type IconSource } from './icon.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface ButtonProps {
  label: string;
  /** For a screen reader, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  /** Smaller text and padding, for use inside a card or a bar. */
  isCompact?: boolean;
  /** Takes the free width of its row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isDisabled,
  isLoading,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  const isFilled = background !== 'transparent';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isFilled && (isCompact ? styles.filledCompact : styles.filled),
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon source={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'calloutStrong' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    padding: SPACING.xs,
    borderRadius: RADII.round,
  },
  filled: { minHeight: 56, gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  filledCompact: { paddingHorizontal: SPACING.lg },
  flexible: { flexGrow: 1 },
  disabled: { opacity: 0.4 },
});
