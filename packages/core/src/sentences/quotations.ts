/** A bound, so that an unclosed quotation mark does not capture the rest of a text. */
export const MAX_QUOTATION_LENGTH = 180;

/** "Stop", 'Don't' or «Stop». A mark that follows a letter or digit is an apostrophe or an inch sign. */
const QUOTATION = new RegExp(
  [
    `(?<![\\p{L}\\p{N}])["“„](?!\\s)[^"“”]{1,${MAX_QUOTATION_LENGTH}}["”“]`,
    `(?<![\\p{L}\\p{N}])['‘](?:[^'‘’]|['’](?=\\p{L})){1,${MAX_QUOTATION_LENGTH}}['’](?!\\p{L})`,
    `[«「『“][^«»「」『』“”]{1,${MAX_QUOTATION_LENGTH}}[»」』”]`,
  ].join('|'),
  'gu',
);
const QUOTATION_MARK = /["“„«「『‘]|(?:^|\W)'/;

/** Overwrites the text between quotation marks with underscores. The result has the indexes of `text`. */
export function maskQuotations(text: string): string {
  if (!QUOTATION_MARK.test(text)) {
    return text;
  }
  return text.replace(QUOTATION, (quotation) => `"${'_'.repeat(quotation.length - 2)}"`);
}
