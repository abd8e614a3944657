import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={SPACING.md}
      trackColor={{ true: colors.accent, false: colors.outline }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.outline}
    />
  );
}
