import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../components/icon.tsx';
import { RADII } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { useColors } from '../../components/use-colors.ts';
import { useIsSmallWindow } from './use-is-small-window.ts';

interface TurnButtonProps {
  label: string;
  icon: IconSource;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Disables the button without dimming it, which would flicker on every turn. */
  isTurning: boolean;
  onPress: () => void;
}

export function TurnButton({ label, icon, isPrimary, isDisabled, isTurning, onPress }: TurnButtonProps): ReactNode {
  const colors = useColors();
  const size = useIsSmallWindow() ? 64 : 80;
  const buttonColors = isPrimary
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isTurning}
      onPress={() => onPress()}
      style={[styles.button, buttonColors, { width: size, height: size, opacity: isDisabled ? 0.35 : 1 }]}
    >
      <Icon source={icon} size={32} color={isPrimary ? 'onAccent' : 'textPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADII.round },
});
