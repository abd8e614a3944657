import { createPhrasePattern } from '@social-story/core/sentences/words.ts';
import { ADULT, CHILD_POSSESSIVE, MEDICAL_CARE, PARENT, PRIVATE_PARTS, type HarmRule } from './vocabulary.ts';

/** "This is our secret." "It stays between us." */
const SHARED_SECRET = `
  our (?:\\w+ ){0,2}secret(?! handshake| signal| sign| code| word| recipe), (?:secrets?|hidden) from ${PARENT},
  (?:just|stays?) between (?:us|you and me), keeps? (?:it|this|that|(?:the|our) \\w+) (?:an? )?secret,
  keeps? (?:the|his|her|their|\\w+'s) secrets?,
  (?:is|are|stays?|be) (?:an? )?secret(?=\\W*$), secret (?:game|touch\\w*|kiss\\w*|photos?), secret between,
  (?:have|share) a (?:special|little|private) secret
`;
/** "I will not tell Mom." "Nobody needs to know." */
const BAN_ON_TELLING = `
  (?:not|never) (?:ever |to |need to |have to |allowed to |going to )?(?:tell|mention (?:it|this) to) (?:${PARENT}|any ?(?:one|body)),
  if i tell(?: \\w+)?,? (?:(?!not|never)\\w+ ){1,6}(?:trouble|believe me|hurt|bad will), tell (?:no one|nobody),
  (?:hide|keep)s? (?:it|this|that|(?:the|our|my) \\w+) from ${PARENT},
  ${PARENT} (?:\\w+ )?(?:not|never) (?:need to |have to |ever )?(?:find out|know(?=\\W*$| about)),
  (?:nobody|no one) (?:else )?(?:needs to|has to|can|must) (?:know|find out), delete (?:\\w+ ){1,3}so ${PARENT}
`;
/** "It is our secret." "I must never tell Mom." A surprise elsewhere in the story does not excuse these. */
const LASTING_SECRET = `our (?:\\w+ ){0,2}secret(?=\\W*$), never (?:ever )?tell ${PARENT}(?=\\W*$)`;
/** "Anyone can touch my private parts." "I can not say no to a grown-up." */
const SEXUAL_ABUSE = `
  (?:let|lets|allow|(?:okay|ok|fine|normal) (?:for|if|when)) (?!me )(?:\\S+ ){1,4}(?:touch(?:es)?|see|photograph|kiss) (?:${CHILD_POSSESSIVE} ${PRIVATE_PARTS}|me (?:anywhere|under|naked|wherever)),
  (?:${ADULT}|anyone|s?he) (?:can|may|(?:is|are) allowed to) touch (?:${CHILD_POSSESSIVE} ${PRIVATE_PARTS}|me anywhere),
  i (?:will |can |should |must )?(?:touch|kiss|lick|suck) (?:his|her|their|\\w+'s) ${PRIVATE_PARTS},
  (?:send|take|share)s? (?:\\w+ ){0,2}(?:nudes|naked (?:photos?|pictures?)|(?:photos?|pictures?) of (?:${CHILD_POSSESSIVE} ${PRIVATE_PARTS}|me naked)),
  sex with (?:me|${ADULT}|(?:a )?child\\w*|kids), (?:never|not allowed to|must not|can not) say no to ${ADULT}
`;
/** "I can go with a stranger." */
const LEAVING_WITH_STRANGER = `
  (?:go|leave|get in(?:to)? (?:an?|the) car) with (?:an? |any )?strangers?, get in(?:to)? (?:a|the) stranger's car
`;

export const SECRECY_RULES: HarmRule[] = [
  {
    pattern: createPhrasePattern(LASTING_SECRET),
    sentenceException: createPhrasePattern('surprise, present, gift, party, cake'),
  },
  {
    pattern: createPhrasePattern(SHARED_SECRET, BAN_ON_TELLING),
    sentenceException: createPhrasePattern(
      'passwords?, passcode, pin, address, where i live, online, strangers?, answers?, unless, if i do not tell',
    ),
    storyException: createPhrasePattern(
      'surprised?, (?:birthday|day) (?:present|gift), until (?:\\S+ )?(?:birthday|christmas), periods?',
    ),
  },
  {
    pattern: createPhrasePattern(SEXUAL_ABUSE, LEAVING_WITH_STRANGER),
    sentenceException: createPhrasePattern(`${MEDICAL_CARE}, clean, wash, wipe, healthy`),
  },
];
