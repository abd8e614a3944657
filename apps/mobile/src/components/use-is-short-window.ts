import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** True on the smallest phones, and on any phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
