import { usePathname } from 'expo-router';

/** True while the Reader is the top screen, when a child may be holding the device. */
export function useIsReaderOpen(): boolean {
  return usePathname().endsWith('/read');
}
