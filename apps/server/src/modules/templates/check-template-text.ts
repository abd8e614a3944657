import type { TextViolation, TextViolationReason } from '@social-story/core/api/text-violation.ts';
import { splitSentences } from '@social-story/core/sentences/split-sentences.ts';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import { find } from 'linkifyjs';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const PROFANITY = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
const RULES: [TextViolationReason, (sentence: string) => boolean][] = [
  ['contact_details', (sentence) => find(sentence, 'email').length + findPhoneNumbersInText(sentence, 'US').length > 0],
  ['link', (sentence) => find(sentence, 'url').length > 0],
  ['offensive_language', (sentence) => PROFANITY.hasMatch(sentence)],
  ['harmful_advice', (sentence) => /\b(?:spank|locked in|no dinner|cure my|our secret)/i.test(sentence)],
];

export function checkTemplateText(text: string): TextViolation[] {
  return splitSentences(text).flatMap((sentence) =>
    RULES.filter(([, isViolated]) => isViolated(sentence)).map(([reason]) => ({ reason, sentence })),
  );
}
