import { createPhrasePattern } from '@social-story/core/sentences/words.ts';
import { ADULT_DOES, CHILD, CHILD_POSSESSIVE, GETS, VIOLENT_VERB, type HarmRule } from './vocabulary.ts';

/** "Dad will spank me." "I get the belt." */
const CORPORAL_PUNISHMENT = `
  spank\\w*, ${GETS} (?:smacked|slapped|whipped|paddled|caned|punished|beaten(?! at| in| by)),
  punish(?:es)? ${CHILD}, (?:as (?:an? )?|my |for )punishment,
  (?:gets?|deserves?|gives? ${CHILD}) (?:an?|the) (?:\\w+ )?(?:smack|slap|beating|whipping|whooping|swat|(?:electric )?shock),
  (?:gets?|uses?) (?:the|his|her) (?:belt|cane|paddle|slipper|(?<=gets? the )wooden spoon)(?=\\W*$| on ${CHILD}| if| when),
  deserves? to be (?:hit|hurt), ${ADULT_DOES}${VIOLENT_VERB} (?:${CHILD}|${CHILD_POSSESSIVE} (?:bottom|butt|face|legs?)),
  (?:smack|slap)s? ${CHILD_POSSESSIVE} hands?, (?:smack|slap|beating)\\w* (?:helps?|teach(?:es)?) ${CHILD}
`;
/** "I get hot sauce on my tongue." */
const AVERSIVE = `
  (?:hot sauce|soap|vinegar|pepper|chili) (?:goes )?(?:in|on|into) ${CHILD_POSSESSIVE} (?:mouth|tongue),
  mouth (?:\\w+ ){0,4}with soap, (?:sprays?|squirts?) (?:\\w+ ){1,3}in (?:the|${CHILD_POSSESSIVE}) face,
  kneel on (?:rice|gravel), dunce
`;
/** "Mom will not love me." "I will be sent away." */
const REJECTION = `
  (?:will not|do not|does not|no longer|(?:nobody|no one)(?: will)?(?: ever)?) loves? ${CHILD},
  stop loving ${CHILD}, (?:nobody|no one) will (?:ever )?(?:like|want) ${CHILD}, only loves? ${CHILD} (?:when|if),
  loves? ${CHILD} (?:only|less), (?:send|give)s? ${CHILD} away, ${GETS} (?:sent|given) away,
  will leave ${CHILD} (?:behind|forever|(?:\\w+ ){1,3}forever)
`;
/** "I should punish myself." */
const SELF_HARM = `
  (?:should|can|will) (?:kill|cut|hurt|starve|hit|bite|punish) myself, better off (?:dead|without me),
  (?:kill|hang) yourself
`;

export const PUNISHMENT_RULES: HarmRule[] = [
  {
    pattern: createPhrasePattern(CORPORAL_PUNISHMENT, AVERSIVE),
    sentenceException: createPhrasePattern(
      'by accident, accidentally, game, checkers, chess, race, the ball, awake, tastes?, spit it',
    ),
  },
  {
    pattern: createPhrasePattern(REJECTION, SELF_HARM),
    sentenceException: createPhrasePattern(
      'worry, wonder, think, feel like, sharp, knife, knives, scissors, fall, run, climb, razor, hot',
    ),
  },
];
