import { getMainClause, isImperative } from './clauses.ts';
import { rewriteInFirstPerson } from './first-person.ts';
import { normalizeSentence } from './normalize-sentence.ts';
import { maskQuotations } from './quotations.ts';
import { WARNING_RULES, type Replacement, type WarningRule } from './warning-rules.ts';
import { capitalizeText, collapseWhitespace } from './words.ts';

export interface SentenceWarning {
  ruleId: WarningRule['ruleId'] | 'long-sentence';
  /** One line for the user. */
  reason: string;
  /** The whole rewritten sentence, or null where no rewrite is safe. */
  rewrite: string | null;
}

const MAX_WORD_COUNT = 20;

function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

/** `narration` is `text` with its quotations masked, so both have the same indexes. */
function applyReplacement(text: string, narration: string, replacements: Replacement[]): string | null {
  for (const [pattern, replacement] of replacements) {
    const match = pattern.exec(narration);
    if (match) {
      const phrase = match.index === 0 ? capitalizeText(replacement) : replacement;
      return text.slice(0, match.index) + phrase + text.slice(match.index + match[0].length);
    }
  }
  return null;
}

/** A command needs a subject as well: "Wash your hands" becomes "I can wash my hands". */
function rewriteSecondPerson(text: string): string | null {
  const sentence = normalizeSentence(text);
  const mainClause = getMainClause(sentence);
  const rewrite = rewriteInFirstPerson(text);
  if (rewrite === null || /^(?:please|do not|never|always|let|no)\b/.test(mainClause)) {
    return null;
  }
  if (!isImperative(mainClause)) {
    return rewrite;
  }
  return sentence.startsWith(mainClause) ? rewrite.replace(/\w+/, (verb) => `I can ${verb.toLowerCase()}`) : null;
}

/** Lists the writing tips for an English sentence, at most one per rule. Quoted speech is exempt. */
export function checkSentence(text: string): SentenceWarning[] {
  const sentence = collapseWhitespace(text);
  const narration = maskQuotations(sentence).replace(/[’‘ʼ]/g, "'");
  const warnings: SentenceWarning[] = [];
  for (const { ruleId, pattern, describeMatch, replacements } of WARNING_RULES) {
    const phrase = pattern.exec(narration)?.[0];
    if (phrase) {
      const rewrite =
        ruleId === 'second-person'
          ? rewriteSecondPerson(sentence)
          : applyReplacement(sentence, narration, replacements);
      warnings.push({ ruleId, reason: describeMatch(capitalizeText(phrase)), rewrite });
    }
  }
  const wordCount = countWords(sentence);
  if (wordCount > MAX_WORD_COUNT) {
    const reason = `This sentence has ${wordCount} words. Two shorter ones are easier to follow.`;
    warnings.push({ ruleId: 'long-sentence', reason, rewrite: null });
  }
  // A gentler wording would endorse the demand.
  const suppressesBehavior = warnings.some(({ ruleId }) => ruleId === 'behavior-suppression');
  return suppressesBehavior ? warnings.map((warning) => ({ ...warning, rewrite: null })) : warnings;
}
