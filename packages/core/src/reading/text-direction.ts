export type TextDirection = 'ltr' | 'rtl';

const WORD_PATTERN = /\p{L}[\p{L}\p{M}]*/gu;
/** The blocks from Hebrew to Arabic Extended, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /^[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The direction of most words in `text`. The first word alone would mislead when it is a name in another script. */
export function getTextDirection(text: string): TextDirection {
  const words = text.match(WORD_PATTERN) ?? [];
  const rightToLeftCount = words.filter((word) => RIGHT_TO_LEFT_PATTERN.test(word)).length;
  return rightToLeftCount > 0 && rightToLeftCount >= words.length / 2 ? 'rtl' : 'ltr';
}
