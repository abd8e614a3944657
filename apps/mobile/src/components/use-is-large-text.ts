import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True when the system's text size is large enough that rows and grids should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
