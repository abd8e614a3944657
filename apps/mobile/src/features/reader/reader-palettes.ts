import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../components/theme.ts';
import type { ReaderPalette } from '../../storage/reader-settings.ts';

/** `colors` is a value for `ColorsContext`: null follows the system's light or dark mode. */
export const READER_PALETTES: Record<ReaderPalette, { label: string; colors: Colors | null }> = {
  automatic: { label: 'Automatic', colors: null },
  cream: { label: 'Cream', colors: LIGHT_COLORS },
  sky: {
    label: 'Sky',
    colors: {
      ...LIGHT_COLORS,
      background: '#EBF2F7',
      surfaceMuted: '#DDE7EF',
      accent: '#2B5C8A',
      accentSoft: '#D3E2EF',
    },
  },
  sage: {
    label: 'Sage',
    colors: {
      ...LIGHT_COLORS,
      background: '#EEF3E9',
      surfaceMuted: '#E0E8D9',
      accent: '#3A6340',
      accentSoft: '#D6E5D1',
    },
  },
  rose: {
    label: 'Rose',
    colors: {
      ...LIGHT_COLORS,
      background: '#F8EEEE',
      surfaceMuted: '#EFE0E1',
      accent: '#80475A',
      accentSoft: '#EEDADF',
    },
  },
  night: { label: 'Night', colors: DARK_COLORS },
};
