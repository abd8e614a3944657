import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from './theme.ts';
import { useColors } from './use-colors.ts';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ source: Source, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} />
    </View>
  );
}
