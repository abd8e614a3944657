import type { Tint } from '@social-story/core/story/page-schema.ts';

export const LIGHT_COLORS = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EADF',
  textPrimary: '#242E2D',
  textSecondary: '#59625F',
  outline: '#7E847E',
  divider: '#E8E1D5',
  accent: '#1D6560',
  onAccent: '#FFFFFF',
  accentSoft: '#DCEDE8',
  warning: '#8A5300',
  warningFill: '#B87400',
  warningSoft: '#FDEFCF',
  danger: '#A8382C',
  highlight: '#F9E4A8',
  descriptive: '#2B5C8A',
  perspective: '#6B4796',
  directive: '#9C4420',
  affirmative: '#2C6837',
  tintSky: '#D9E9F2',
  tintMint: '#DCEDDB',
  tintPeach: '#FAE1D0',
  tintButter: '#F8ECC4',
  tintLilac: '#E8E1F4',
  switchThumb: '#FFFFFF',
  scrim: '#2C221042',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#171C1C',
  surface: '#232A2A',
  surfaceMuted: '#2E3636',
  textPrimary: '#F2EDE3',
  textSecondary: '#B2BAB5',
  outline: '#818C88',
  divider: '#374040',
  accent: '#8FD0C4',
  onAccent: '#10302C',
  accentSoft: '#25413E',
  warning: '#F2C26E',
  warningFill: '#F2C26E',
  warningSoft: '#40331A',
  danger: '#F5A498',
  highlight: '#50451F',
  descriptive: '#A3C8EE',
  perspective: '#CDB6F0',
  directive: '#F4B393',
  affirmative: '#A5D6A9',
  tintSky: '#34505F',
  tintMint: '#38523F',
  tintPeach: '#5E463A',
  tintButter: '#585034',
  tintLilac: '#4A4360',
  switchThumb: '#F2EDE3',
  scrim: '#00000080',
  transparent: 'transparent',
};

export const TINT_COLOR_TOKENS: Record<Tint, ColorToken> = {
  sky: 'tintSky',
  mint: 'tintMint',
  peach: 'tintPeach',
  butter: 'tintButter',
  lilac: 'tintLilac',
};

export const FONT_FAMILIES = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
};

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 19, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 17, lineHeight: 24, fontFamily: FONT_FAMILIES.regular },
  bodyStrong: { fontSize: 17, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  callout: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semibold },
  reader: { fontSize: 32, lineHeight: 44, fontFamily: FONT_FAMILIES.medium },
};
export type TextVariant = keyof typeof TEXT_STYLES;

/** The system's text size enlarges text up to this size. Above it, words break across lines on a phone. */
export const MAX_FONT_SIZE = 48;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 };
export type SpacingToken = keyof typeof SPACING;

export const RADII = { field: 14, card: 20, sheet: 28, round: 999 };
export const SHADOW = '0 1px 3px #3C2D1417';
export const MIN_TARGET_SIZE = 48;
export const MOTION_DURATION_MS = 200;
/** Forms and sheets stay this wide on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
