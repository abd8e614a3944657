import { READER_NAME_PLACEHOLDER } from '../story/reader-name.ts';
import { maskQuotations } from './quotations.ts';

/** Applied in order. The apostrophe is optional wherever the result is unambiguous. */
const CONTRACTIONS: [pattern: RegExp, expansion: string][] = [
  [/\bcan(?:'?t|not)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should|must|need)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/(^|, )ill\b/g, '$1i will'],
  [/^lets\b|\blet's\b/g, 'let us'],
  [/\b(it|that|there|here|he|she|what|who|everything)'s\b/g, '$1 is'],
  [/\b(that|there|he|she)s\b/g, '$1 is'],
  [/\bits(?= (?:ok|okay|alright|all|fine|normal|safe|good|important|not|an?|so|too|very|time|hard)\b)/g, 'it is'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'d better\b/g, ' had better'],
  [/'d\b/g, ' would'],
  [/\bgonna\b/g, 'going to'],
  [/\bgotta\b/g, 'have to'],
  [/\bwanna\b/g, 'want to'],
];

/** Returns `text` in lower case, with single spaces and with its contractions written out. */
export function expandContractions(text: string): string {
  let expandedText = text
    .toLowerCase()
    .replace(/[’‘ʼ´`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  for (const [pattern, expansion] of CONTRACTIONS) {
    expandedText = expandedText.replace(pattern, expansion);
  }
  return expandedText;
}

/**
 * Reduces a sentence to the form that the grammar tables match: lower-case words without contractions, a comma at
 * each clause break, `_` for a quotation and `x` for the reader's name.
 */
export function normalizeSentence(text: string): string {
  return expandContractions(maskQuotations(text.replaceAll(READER_NAME_PLACEHOLDER, 'x')))
    .replace(/_+/g, '_')
    .replace(/[;—–(]|: | - |…|\.\.\./g, ', ')
    .replace(/[^\p{L}\p{N}_', -]/gu, '')
    .replace(/[ ,]+/g, (separator) => (separator.includes(',') ? ', ' : ' '))
    .replace(/^[ ,-]+|,? $/g, '');
}
