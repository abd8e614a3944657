import type { ColorToken } from './theme.ts';

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'accentSoft', foreground: 'accent' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'surface' },
  plain: { background: 'transparent', foreground: 'accent' },
  quiet: { background: 'transparent', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
