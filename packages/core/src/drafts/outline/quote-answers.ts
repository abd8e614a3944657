import { MAX_QUOTATION_LENGTH } from '../../sentences/quotations.ts';
import { collapseWhitespace } from '../../sentences/words.ts';
import { wrapText } from '../../sentences/wrap-sentence.ts';
import { READER_NAME_PLACEHOLDER } from '../../story/reader-name.ts';
import type { DraftAnswers } from '../draft-schema.ts';

// No valid answer contains NUL, so it can stand for the placeholder, which the limits count as one character.
const SHORT_PLACEHOLDER = '\0';

/** No replacement is longer than its match, so the longest valid answers still fit in a draft. */
function removeCommands(answer: string): string {
  return answer
    .replace(/\b(?:must|should)n['’]?t\b/gi, 'do not')
    .replace(/\b(?:must|should|need to|will(?= try))\b/gi, 'may')
    .replace(/\bI['’]?ll try\b/gi, 'I try')
    .replace(/\bnever\b/gi, 'not');
}

function quoteAnswer(label: string, answer = ''): string[] {
  const text = collapseWhitespace(answer).replace(/["“”]/g, "'");
  if (text === '') {
    return [];
  }
  return wrapText(text.replaceAll(READER_NAME_PLACEHOLDER, SHORT_PLACEHOLDER), MAX_QUOTATION_LENGTH)
    .map((piece) => `“${removeCommands(piece).replaceAll(SHORT_PLACEHOLDER, READER_NAME_PLACEHOLDER)}”`)
    .map((quotation, index) => (index === 0 ? `${label}: ${quotation}` : quotation));
}

/** Reports every answer as a quotation. The result is compact and has no directive sentence. */
export function quoteAnswers({ situation, place, people = [], steps = [], hard, helps }: DraftAnswers): string[] {
  return [
    ...quoteAnswer('This is what my story is about', situation),
    ...quoteAnswer('This is where I will be', place),
    ...quoteAnswer('This is who will be there', people.filter((person) => person.trim() !== '').join(', ')),
    ...steps.flatMap((step, index) => quoteAnswer(index === 0 ? 'This comes first' : 'This comes next', step)),
    ...quoteAnswer('This may feel hard', hard),
    ...quoteAnswer('This can help', helps),
  ];
}
