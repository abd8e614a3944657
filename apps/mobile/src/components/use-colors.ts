import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './theme.ts';

/** Overrides the system's color scheme for a subtree. */
export const ColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return use(ColorsContext) ?? systemColors;
}
