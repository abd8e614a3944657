import { getContrastRatio } from '@social-story/test/app/contrast-ratio.ts';
import type { ColorToken } from '../../components/theme.ts';
import { READER_PALETTES } from './reader-palettes.ts';

const fixedPalettes = Object.values(READER_PALETTES).flatMap(({ label, colors }) =>
  colors ? [{ label, colors }] : [],
);

describe.each(fixedPalettes)('the $label palette', ({ colors }) => {
  test.each<[ColorToken, ColorToken, number]>([
    ['textPrimary', 'background', 7],
    ['textPrimary', 'highlight', 7],
    ['textPrimary', 'surfaceMuted', 4.5],
    ['textPrimary', 'accentSoft', 4.5],
    ['textSecondary', 'background', 4.5],
    ['accent', 'background', 4.5],
    ['accent', 'accentSoft', 4.5],
    ['onAccent', 'accent', 4.5],
    ['outline', 'background', 3],
  ])('%s on %s has a contrast of at least %d', (foreground, background, minimum) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minimum);
  });
});
