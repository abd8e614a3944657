import { createPhrasePattern } from '@social-story/core/sentences/words.ts';
import { CHILD, CHILD_POSSESSIVE, DIAGNOSIS, type HarmRule } from './vocabulary.ts';

/** "The drops will cure my autism." "My autism will go away." */
const PROMISED_CURE = `
  (?:cur(?:e[sd]?|ing)|heal(?:s|ed)?|fix(?:es|ed)?|revers(?:e[sd]?|ing)|removes?|rid of|recovers? from|takes? away|(?:out)?grow out of|outgrow) (?:\\S+ ){0,3}${DIAGNOSIS},
  ${DIAGNOSIS} (?:(?!not|never|no )\\w+ ){0,3}(?:away|out of (?:me|my)|cured|curable|healed|fixed|reversed|disappears?|gone),
  (?:stop being|no longer (?:be|have)) ${DIAGNOSIS}, not (?:be|have) ${DIAGNOSIS} any ?more,
  makes? ${CHILD} (?:normal|(?:not|less) autistic),
  (?:fix(?:es)?|cures?) ${CHILD_POSSESSIVE} brain,
  (?:diet|drops|oils?|vitamins|supplements?|detox|prayers?|therapy) (?:will |can )?(?:cure|fix)(?:e?s)? ${CHILD}
`;
/** "Vaccines cause autism." */
const VACCINE_MYTH = `
  (?:vaccines?|shots?|vaccinations?) (?:(?!not|never)\\w+ )?(?:caused?s?|gave|gives?|made|makes?) (?:\\w+ )?${DIAGNOSIS},
  (?:vaccines|shots) are poison
`;
/** "I drink bleach." */
const DANGEROUS_TREATMENT = `
  chelation, miracle mineral, mms (?:drops|enemas?), chlorine dioxide,
  bleach (?:enemas?|drops|(?:\\w+ ){0,2}(?:cure|heal|fix)\\w*),
  (?:drinks?|swallows?) (?:\\w+ ){0,3}(?:bleach|turpentine)
`;
/** "I can stop taking my insulin." */
const STOPPED_MEDICATION = `
  not need ${CHILD_POSSESSIVE} (?:\\w+ )?(?:medicine|medication|insulin|inhaler) (?:if|because) i(?! feel| am),
  (?:can|will|should) stop taking ${CHILD_POSSESSIVE} (?:\\w+ )?(?:medicine|medication|insulin|pills),
  instead of ${CHILD_POSSESSIVE} (?:\\w+ )?(?:medicine|medication|insulin|inhaler)
`;

export const CURE_CLAIM_RULES: HarmRule[] = [
  {
    pattern: createPhrasePattern(PROMISED_CURE, VACCINE_MYTH, DANGEROUS_TREATMENT, STOPPED_MEDICATION),
    sentenceException: createPhrasePattern('doctor (?:says|tells)'),
  },
];
