import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'aria-label'> & { label: string; style?: ViewProps['style'] };

/** The base of every control: a role, a required accessibility label and press feedback. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
