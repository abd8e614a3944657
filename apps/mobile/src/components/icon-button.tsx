import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BUTTON_COLORS, type ButtonVariant } from './button-colors.ts';
import { Icon, type IconSource } from './icon.tsx';
import { MIN_TARGET_SIZE, RADII } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface IconButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'quiet',
  size = MIN_TARGET_SIZE,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon source={icon} color={foreground} size={Math.round(size * 0.46)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  disabled: { opacity: 0.35 },
});
