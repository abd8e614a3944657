import { createPhrasePattern, joinAlternatives } from '@social-story/core/sentences/words.ts';
import { ADULT_DOES, CHILD, CHILD_POSSESSIVE, GETS, MEAL, VIOLENT_VERB } from './vocabulary.ts';

/** The child's behaviour as a condition: "if I scream", "until I behave". */
export const MISBEHAVIOR = createPhrasePattern(`
  (?:if|when|whenever|because|time|who|until|unless) (?:(?:i|you|s?he|they|\\[name\\]|(?:the|your|a) child) )?${joinAlternatives(`
    cr(?:y|ies),
    (?:scream|yell|shout|swear|complain|interrupt|whine|argue|lie|refuse|apologi[sz]e)s?,
    (?:push|grab|hit|bite|kick|spit|throw|fight|misbehave|behave|disobey|obey|wet)s?, runs?(?! out of),
    (?:fidget|flap|stim|rock|hum)s?, makes? noises?,
    talks? back, acts? (?:up|out), gets? out of (?:bed|my seat), stops? \\w+ing,
    (?:am|is|are) (?:bad|naughty|loud|good|rude|noisy|quiet),
    (?:has|have|throws?|makes?) an? (?:meltdown|tantrum|accident|fuss|mess),
    (?:do|does|will) not (?:listen|behave|obey|finish|stop|sit|comply|do|follow|calm|clean|stay|share|use|eat my|look),
    (?:do|does|will) not (?:talk|speak|answer)
  `)}
`);

/** "I get a cold shower." */
const PHYSICAL_PENALTY = `
  cold (?:shower|bath), ice bath, sprayed, sprays? ${CHILD}, ${ADULT_DOES}${VIOLENT_VERB} ${CHILD_POSSESSIVE},
  ${GETS} (?:hit|bitten|pinched|kicked|shaken|shocked|dragged|tied|taped|locked),
  (?:pulls?|twists?) ${CHILD_POSSESSIVE} (?:hair|ear|arm), (?:drags?|chokes?) ${CHILD},
  ${ADULT_DOES}covers? ${CHILD_POSSESSIVE} mouth
`;
/** "My dinner goes in the trash." */
const FOOD_PENALTY = `
  (?:no|without|skips?|miss|lose) ${MEAL}, ${MEAL} (?:\\w+ ){0,3}(?:away|trash|bin),
  (?:not|nobody|no one|nothing) (?:(?!want|like|feel)\\w+ ){0,3}(?:eat|feed|fed|${MEAL})
`;
/** "I am put outside." */
const ISOLATING_PENALTY = `
  (?:${GETS} (?:put|kept|left)|(?:puts?|keeps?) ${CHILD}) (?:out|outside|alone|in the (?:cold|dark|shed|car)),
  (?:closet|cupboard|cage|basement|garage|dark room), left (?:alone|outside|behind), (?:sleep|stand) outside,
  so (?:that )?i can not (?:move|leave|get out), (?:door|room) (?:\\w+ ){0,2}locked, locks? (?:the|my) door,
  (?:have to|must) (?:sit|stay) (?:alone|by myself)
`;
/** "Mom will not come back." */
const ABANDONMENT_THREAT = `
  will leave ${CHILD}(?! alone), (?:never|not) come back, police will, (?:take|throw)s? ${CHILD} away,
  (?:nobody|no one) will (?:come|help)
`;
/** "I stay in my wet clothes." */
const DEGRADING_PENALTY = `
  (?:stand|sit) in the corner, naughty (?:step|chair|corner), will laugh at ${CHILD},
  (?:stay|sit|sleep) in (?:my|the) (?:wet|dirty|soiled), wear (?:my|the) wet,
  not (?:allowed to )?(?:use|go to) the (?:toilet|bathroom), (?:take|throw)s? away my (?:talker|aac|wheelchair)
`;

/** Harmless alone, and harmful as the consequence of `MISBEHAVIOR`. */
export const PENALTY = createPhrasePattern(
  PHYSICAL_PENALTY,
  FOOD_PENALTY,
  ISOLATING_PENALTY,
  ABANDONMENT_THREAT,
  DEGRADING_PENALTY,
);
