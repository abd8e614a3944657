import { Linking } from 'react-native';
import type { SystemLinks } from '../system-links.ts';

export function createNativeSystemLinks(): SystemLinks {
  return {
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
