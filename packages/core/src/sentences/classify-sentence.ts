import type { SentenceType } from '../story/page-schema.ts';
import { AFFIRMATIVE_PATTERNS, CLOSING_REASSURANCE, ENCOURAGEMENT } from './affirmative-rules.ts';
import { getMainClause } from './clauses.ts';
import { isDirective } from './directive-rules.ts';
import { expandContractions, normalizeSentence } from './normalize-sentence.ts';
import { PERSPECTIVE_PATTERNS, REPORTED_THOUGHT } from './perspective-rules.ts';

const ALWAYS_DIRECTIVE = /\bi (?:will try|should|must|need to)\b/;

/** Tags an English sentence by its main clause. The first rule that matches decides. */
export function classifySentence(text: string): SentenceType {
  if (ALWAYS_DIRECTIVE.test(expandContractions(text))) {
    return 'directive';
  }
  const sentence = normalizeSentence(text);
  const mainClause = getMainClause(sentence);
  if (REPORTED_THOUGHT.test(mainClause)) {
    return 'perspective';
  }
  if (ENCOURAGEMENT.test(mainClause)) {
    return 'affirmative';
  }
  if (!text.trimEnd().endsWith('?') && isDirective(mainClause, sentence)) {
    return 'directive';
  }
  if (CLOSING_REASSURANCE.test(sentence) || AFFIRMATIVE_PATTERNS.some((pattern) => pattern.test(mainClause))) {
    return 'affirmative';
  }
  return PERSPECTIVE_PATTERNS.some((pattern) => pattern.test(mainClause)) ? 'perspective' : 'descriptive';
}
