import { capitalizeText, collapseWhitespace } from '../sentences/words.ts';
import { wrapText } from '../sentences/wrap-sentence.ts';
import { STORY_LIMITS } from '../story/limits.ts';

const DEFAULT_TITLE = 'My story';
const ELLIPSIS = '…';
/** Spares the last period of "8 p.m." The bound keeps the search linear. */
const TRAILING_PUNCTUATION = /(?<!\.\p{L})[ .,;:。，、]{1,120}$/u;

/** A situation that exceeds `STORY_LIMITS.titleLength` is shortened at a clause or word, and ends in an ellipsis. */
export function createTitle(situation: string): string {
  const title = capitalizeText(collapseWhitespace(situation)).replace(TRAILING_PUNCTUATION, '');
  if (title.length <= STORY_LIMITS.titleLength) {
    return title || DEFAULT_TITLE;
  }
  const [firstPiece = ''] = wrapText(title, STORY_LIMITS.titleLength - ELLIPSIS.length);
  return firstPiece.replace(TRAILING_PUNCTUATION, '') + ELLIPSIS;
}
