import type { SentenceType } from '../story/page-schema.ts';
import { createPhrasePattern } from './words.ts';

const RULES: [SentenceType, RegExp][] = [
  ['directive', createPhrasePattern('will try, should, must, needs? to, ha(?:ve|s) to, I can(?! see| hear)')],
  ['affirmative', createPhrasePattern('okay, ok, fine, all right, safe, normal, important')],
  ['perspective', createPhrasePattern('feels?, likes?, loves?, wants?, knows?, thinks?, hopes?')],
];

export function classifySentence(text: string): SentenceType {
  return RULES.find(([, pattern]) => pattern.test(text))?.[0] ?? 'descriptive';
}
