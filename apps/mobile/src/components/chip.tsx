import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconSource;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  leading,
  trailingIcon,
}: ChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'accent' : 'textPrimary';
  const pillColors = isSelected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, pillColors]}>
        {leading}
        <Text variant="calloutStrong" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target is 48 high around a pill of 40; the negative margin keeps the extra out of the layout.
  target: { maxWidth: '100%', paddingVertical: SPACING.xs, marginVertical: -SPACING.xs },
  pill: {
    minHeight: 40,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.round,
  },
});
