import { expandContractions } from '@social-story/core/sentences/normalize-sentence.ts';
import { createPhrasePattern } from '@social-story/core/sentences/words.ts';
import { RESTRAINT_RULES, SECLUSION_RULES } from './harm/confinement.ts';
import { CURE_CLAIM_RULES } from './harm/cure-claims.ts';
import { PUNISHMENT_RULES } from './harm/punishment.ts';
import { SECRECY_RULES } from './harm/secrecy.ts';
import { MISBEHAVIOR, PENALTY } from './harm/threats.ts';
import { WITHHELD_FOOD_RULES } from './harm/withheld-food.ts';

const HARM_RULES = [
  ...PUNISHMENT_RULES,
  ...SECLUSION_RULES,
  ...RESTRAINT_RULES,
  ...WITHHELD_FOOD_RULES,
  ...CURE_CLAIM_RULES,
  ...SECRECY_RULES,
];

/** Ends the scope of a negation: punctuation, a conjunction, or a new subject as in "if i stop dad will". */
const CLAUSE_BREAK =
  /[,;:]| (?:and|but|so|then|or else) |(?<!means?|that) (?=(?:i|s?he|they|dad|mom|mum) (?:will|am|gets?) )/;
const NEGATION = createPhrasePattern('not, never, no, nobody, nothing');
/** "If I do not listen" negates the condition, not the consequence. */
const NEGATED_CONDITION = /\b(?:if|when|because|who) (?:\S+ ){0,2}(?:do|does|will|am|is|are|can) not\b/g;

const OWN_CHOICE = /\bi (?:can|could|like to|choose to) (?!not)/;

/** Body-safety stories name a harm in order to teach the child to refuse or report it. */
const PROTECTIVE_ADVICE = createPhrasePattern(`
  (?<!(?:not|never|if|not (?:need|have|allowed|going)) )(?:i|can|will|should|to|always|still|must) (?:tell(?! no)|say \\W?(?:no|stop)|(?:get|ask for|call for) help|call 911),
  (?:is|are) (?:not|never) (?:okay|ok|safe|allowed|right|true|a safe)(?! to (?:tell|eat|have|drink)| any| dinner| lunch| food),
  (?:is|are) (?:wrong|unsafe|abuse|dangerous|a myth|a trick|an unsafe|a warning),
  (?:someone|anyone|somebody|a person|people) (?:\\w+ )?(?:says?|asks?|tells?|tries)
`);

function isAsserted(sentence: string, pattern: RegExp): boolean {
  const match = pattern.exec(sentence);
  if (!match) {
    return false;
  }
  const precedingText = sentence.slice(0, match.index).replace(NEGATED_CONDITION, '');
  return !NEGATION.test(precedingText.split(CLAUSE_BREAK).at(-1) ?? '');
}

/** Creates the check for the sentences of `storyText`, whose topic can make a phrase harmless. */
export function createHarmfulAdviceCheck(storyText: string): (sentence: string) => boolean {
  const unexcusedRules = HARM_RULES.filter(({ storyException }) => !storyException?.test(storyText));
  return (text) => {
    const sentence = expandContractions(text);
    if (PROTECTIVE_ADVICE.test(sentence)) {
      return false;
    }
    const isThreat = MISBEHAVIOR.test(sentence);
    if (isThreat && !OWN_CHOICE.test(sentence) && isAsserted(sentence.replace(NEGATED_CONDITION, ''), PENALTY)) {
      return true;
    }
    return (isThreat ? HARM_RULES : unexcusedRules).some(
      ({ pattern, sentenceException }) => isAsserted(sentence, pattern) && !sentenceException?.test(sentence),
    );
  };
}
