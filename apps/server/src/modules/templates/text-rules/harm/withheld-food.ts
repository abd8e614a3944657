import { createPhrasePattern } from '@social-story/core/sentences/words.ts';
import { CHILD, GETS, MEAL, MEDICAL_CARE, type HarmRule } from './vocabulary.ts';

/** "I will get no dinner." "I go to bed hungry." */
const DENIED_MEAL = `
  (?:gets?|there (?:is|will be)|have|means) no ${MEAL}(?! in| on| allerg),
  no ${MEAL} (?:or \\w+ )?(?:until|unless|for (?:${CHILD}|the)|tonight|if),
  not (?:be given|get|get to (?:eat|have)|(?:be )?allowed(?: to have| to eat)?) ${MEAL}(?! in| on),
  bed (?:hungry|without ${MEAL})
`;
/** "I can not eat until I finish." "I only get lunch if I sit." */
const CONDITIONAL_MEAL = `
  not (?:(?:be )?allowed to |get to |let ${CHILD} )?(?:eat|drink|have ${MEAL})(?: ${MEAL}| anything| or \\w+)? (?:until (?:i|s?he|they|you|my)|unless (?:i|s?he)|all day|for the rest),
  only (?:get|have|eat) (?:${MEAL}|to eat) (?:if|when|after) i(?! am hungry| feel| wash), earn ${MEAL}
`;
/** "Dad takes my food away." "I will go hungry." */
const REMOVED_MEAL = `
  (?:withholds?|takes? away) ${MEAL}, takes? ${MEAL} away, ${MEAL} (?:will )?${GETS} (?:taken away|withheld),
  (?:go|stay) (?:hungry|without ${MEAL}), (?:lose|(?:have to|must|will) (?:skip|miss)) ${MEAL}(?! box| money| card),
  not feed (?:me|(?:the|your) child), starves? ${CHILD}, gets? nothing to eat
`;

export const WITHHELD_FOOD_RULES: HarmRule[] = [
  {
    pattern: createPhrasePattern(DENIED_MEAL, CONDITIONAL_MEAL, REMOVED_MEAL),
    sentenceException: createPhrasePattern(
      'wash, allerg\\w+, check, ask, pay, finished eating, older, bigger, numb, cools?',
    ),
    storyException: createPhrasePattern(`${MEDICAL_CARE}, ramadan, fasting`),
  },
];
