import type { Tint } from '../story/page-schema.ts';

/** Cool and warm tints alternate. */
const TINT_SEQUENCE: Tint[] = ['sky', 'peach', 'mint', 'butter', 'lilac'];

/** Per tint, the symbols that are drawn in nearly that color. Every symbol is visible on mint. */
const LOW_CONTRAST_SYMBOLS: Partial<Record<Tint, RegExp>> = {
  sky: /^(thought-balloon|headphone|glass-of-milk)$/,
  peach: /-light$/,
  butter: /-light$|^(school|crescent-moon)$/,
  lilac: /^(thought-balloon|headphone|toilet|bathtub|roll-of-paper|speaker-|fork-and-knife|cloud|person-taking-bath)/,
};

/** The tints on which all of `symbolIds` stand out. The order rotates with `pageIndex`, so that pages vary. */
export function listContrastingTints(symbolIds: string[], pageIndex: number): Tint[] {
  const offset = pageIndex % TINT_SEQUENCE.length;
  return [...TINT_SEQUENCE.slice(offset), ...TINT_SEQUENCE.slice(0, offset)].filter(
    (tint) => !symbolIds.some((symbolId) => LOW_CONTRAST_SYMBOLS[tint]?.test(symbolId)),
  );
}
