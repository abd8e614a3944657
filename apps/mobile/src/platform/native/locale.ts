import { getLocales } from 'expo-localization';
import type { Locale } from '../locale.ts';

export function createNativeLocale(): Locale {
  return {
    getLanguage: () => getLocales()[0].languageCode ?? 'en',
    getRegion: () => getLocales()[0].regionCode,
  };
}
