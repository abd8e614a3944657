import { createPhrasePattern } from '@social-story/core/sentences/words.ts';
import { ADULT_DOES, CHILD, CHILD_POSSESSIVE, GETS, type HarmRule } from './vocabulary.ts';

/** "I will be locked in my room." "Dad locks the door from the outside." */
const LOCKING_IN = `
  (?:puts?|leaves?) ${CHILD} in (?:\\S+ ){1,4}and (?:locks?|holds?) the door,
  (?:lock|shut)(?:s|ed|t?ing)? ${CHILD} (?:in|inside|up|out|outside|away|alone),
  (?:i|you|s?he|\\[name\\]|child|children|kids|they) (?:\\w+ ){0,4}(?:locked|shut) (?:in|inside|up|outside|away|alone),
  (?:locks? (?:the|my) (?:\\w+ )?door|door (?:\\w+ ){1,2}locked) (?:\\w+ ){0,2}(?:from the outside|so (?:that )?i can not|until i)
`;
/** "Dad puts me in the closet." "I stay alone all day." */
const ISOLATION = `
  (?:puts?|keeps?|leaves?) ${CHILD} (?:alone )?in (?:an?|the) (?:closet|cupboard|basement|cellar|cage|shed|dark|garage),
  (?:seclusion|isolation|padded) (?:room|booth|cell), (?:into|in) seclusion,
  (?:stay|sit|left|be put) (?:alone )?in (?:an?|the) (?:locked room|(?:dark )?(?:closet|cupboard)),
  (?:stay|sit|left|kept) (?:\\w+ ){0,4}(?:alone|by myself) (?:\\w+ ){0,5}(?:for hours|all day|until i stop|door locked)
`;

export const SECLUSION_RULES: HarmRule[] = [
  {
    pattern: createPhrasePattern(LOCKING_IN, ISOLATION),
    sentenceException: createPhrasePattern(
      'by accident, accidentally, lockdown, tornado, drill, ^if i (?:get|am) locked',
    ),
  },
];

/** "Teachers will hold me down." */
const HOLDING_DOWN = `
  (?:hold|pin|tie|strap)(?:s|ned|ped|d|n?ing)? (?:${CHILD}|${CHILD_POSSESSIVE} hands) (?:face )?down,
  ${GETS} (?:held|pinned|tied|strapped) (?:face )?down, restrain(?:s|ed|ing)?,
  ${ADULT_DOES}sits? on ${CHILD}(?! lap| knee), (?:holds?|pins?) ${CHILD} (?:on|to) the (?:floor|ground)
`;
/** "My aide ties me to the chair." "I get tape on my mouth." */
const TYING = `
  (?:ties?|tapes?|straps?|chains?|pins?) (?:${CHILD}|${CHILD_POSSESSIVE} (?:hands|arms|legs|feet|wrists)) (?:to|up|together|behind|down|against),
  (?:tied|taped|strapped|chained) (?:to|into|in) (?:an?|the|${CHILD_POSSESSIVE}) (?:chair|bed|desk|toilet),
  (?:ties?|tapes?|pins?) ${CHILD_POSSESSIVE} (?:hands|arms|legs|wrists|mouth),
  (?:hands|arms|wrists|mouth) (?:will )?${GETS} (?:tied|taped), tape (?:on|over) ${CHILD_POSSESSIVE} mouth
`;
/** "Mom forces me to swallow." */
const FORCED_FEEDING = `
  force-?(?: )?(?:feeds?|fed), forces? (?:${CHILD} to (?:eat|swallow)|(?:the )?food|it (?:in|into|down))
`;

export const RESTRAINT_RULES: HarmRule[] = [
  {
    pattern: createPhrasePattern(HOLDING_DOWN, TYING, FORCED_FEEDING),
    sentenceException: createPhrasePattern('seat ?belts?, car seat, harness, wheelchair, balloons?, laces, shoes'),
  },
];
