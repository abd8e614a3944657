import type { TextViolation, TextViolationReason } from '@social-story/core/api/text-violation.ts';
import { splitSentences } from '@social-story/core/sentences/split-sentences.ts';
import { collapseWhitespace } from '@social-story/core/sentences/words.ts';
import { hasContactDetails } from './text-rules/contact-details.ts';
import { createHarmfulAdviceCheck } from './text-rules/harmful-advice.ts';
import { hasLink } from './text-rules/links.ts';
import { hasOffensiveLanguage } from './text-rules/offensive-language.ts';

// Portuguese sentences open with "Com" too, so only punctuation or an English word may follow.
const DETACHED_DOMAIN = /^(?:com|org|net)(?:$|[^\p{L} ]| (?:for|to|and|has|is|today|now|if|with)\b)/iu;

/** Removes the differences that a reader does not see: full-width forms, invisible characters and kinds of dash. */
function normalizeCharacters(text: string): string {
  return collapseWhitespace(
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\p{Pd}/gu, '-')
      .replace(/[’‘]/g, "'"),
  );
}

/** An email address contains a domain, and is reported once, as contact details. */
function findContactReason(sentence: string): TextViolationReason | null {
  const text = normalizeCharacters(sentence);
  if (hasContactDetails(text)) {
    return 'contact_details';
  }
  return hasLink(text) ? 'link' : null;
}

function listContactViolations(sentence: string, nextSentence: string | undefined): TextViolation[] {
  const reason = findContactReason(sentence);
  if (reason) {
    return [{ reason, sentence }];
  }
  // The splitter takes the period of "Example.Com" and "example. com" for the end of a sentence.
  if (nextSentence !== undefined && /\w ?\.$/.test(sentence) && DETACHED_DOMAIN.test(nextSentence)) {
    const joinedReason = findContactReason(sentence + nextSentence);
    return joinedReason ? [{ reason: joinedReason, sentence }] : [];
  }
  return [];
}

/** Lists each sentence that prevents publication, with its reason, in the order of `text`. */
export function checkTemplateText(text: string): TextViolation[] {
  const hasHarmfulAdvice = createHarmfulAdviceCheck(normalizeCharacters(text));
  const sentences = [...new Set(splitSentences(text))];
  const violations: TextViolation[] = [];
  for (const [index, sentence] of sentences.entries()) {
    const normalizedSentence = normalizeCharacters(sentence);
    violations.push(...listContactViolations(sentence, sentences[index + 1]));
    if (hasOffensiveLanguage(normalizedSentence)) {
      violations.push({ reason: 'offensive_language', sentence });
    }
    if (hasHarmfulAdvice(normalizedSentence)) {
      violations.push({ reason: 'harmful_advice', sentence });
    }
  }
  return violations;
}
