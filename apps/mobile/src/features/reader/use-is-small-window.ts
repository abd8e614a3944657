import { useWindowDimensions } from 'react-native';
import { useIsShortWindow } from '../../components/use-is-short-window.ts';

const MIN_REGULAR_WIDTH = 375;

export function useIsSmallWindow(): boolean {
  const isShortWindow = useIsShortWindow();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isShortWindow;
}
