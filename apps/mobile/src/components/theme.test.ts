import { DARK_COLORS, LIGHT_COLORS, TINT_COLOR_TOKENS, type ColorToken } from './theme.ts';
import { getContrastRatio } from '@social-story/test/app/contrast-ratio.ts';

const SURFACES: ColorToken[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorToken[] = [
  'textSecondary',
  'accent',
  'warning',
  'danger',
  'descriptive',
  'perspective',
  'directive',
  'affirmative',
];

function createCases(
  foregrounds: ColorToken[],
  backgrounds: ColorToken[],
  minimum: number,
): [ColorToken, ColorToken, number][] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): [ColorToken, ColorToken, number] => [foreground, background, minimum]),
  );
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each([
    ...createCases(['textPrimary'], [...SURFACES, 'highlight'], 7),
    ...createCases(['textPrimary'], [...Object.values(TINT_COLOR_TOKENS), 'accentSoft', 'warningSoft'], 4.5),
    ...createCases(TEXT_COLORS, SURFACES, 4.5),
    ...createCases(['accent'], ['onAccent', 'accentSoft', 'warningSoft'], 4.5),
    ...createCases(['warning'], ['warningSoft'], 4.5),
    ...createCases(['outline', 'warningFill'], SURFACES, 3),
  ])('%s on %s has a contrast of at least %d', (foreground, background, minimum) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(minimum);
  });
});
