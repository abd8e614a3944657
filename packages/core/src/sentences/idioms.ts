import { POSSESSIVE } from './function-words.ts';
import { createPhrasePattern } from './words.ts';

/** Follows a linking verb: "It is a piece of cake", but not "I eat a piece of cake". */
const BE = "(?<=(?:\\b(?:am|is|are|was|were|be|feels?|feeling)|'s|'m|'re) )";

/** Idioms whose literal wording fits every sentence. Each pattern is a regular expression source. */
export const LITERAL_WORDINGS: [pattern: string, literalWording: string][] = [
  [
    `(?<!\\bthere(?: is| was| will be|'s) )${BE}(?:a piece of cake|a breeze|a walk in the park|(?:as )?easy as pie)`,
    'easy',
  ],
  [`${BE}(?:over the moon|on cloud nine|on top of the world|tickled pink)`, 'very happy'],
  [`${BE}all ears`, 'listening'],
  [`${BE}in (?:hot water|the doghouse|a pickle)`, 'in trouble'],
  ['(?<=\\b(?:feels?|feeling|felt) )blue', 'sad'],
  ['down in the dumps', 'sad'],
  ['under the weather', 'sick'],
  ['(?<=\\brain(?:s|ing|ed)? )cats and dogs', 'hard'],
  ['in (?:a jiffy|a flash|no time(?: at all)?|the blink of an eye|two shakes)', 'quickly'],
  ['before (?:I|you|we) know it', 'soon'],
  ['once in a blue moon', 'once in a while'],
  ['(?<=\\b(?:sleeps?|slept) )like a (?:log|baby|rock)', 'well'],
  ['(?:as )?quiet as (?:a mouse|mice)', 'very quiet'],
  [`hold ${POSSESSIVE} horses|(?:sit|hang) tight`, 'wait'],
  ['keep an eye on', 'watch'],
  ['keeps an eye on', 'watches'],
  ['hit the (?:hay|sack)', 'go to bed'],
  ['hit the road', 'leave'],
  ['hang in there', 'keep trying'],
  [`keep ${POSSESSIVE} cool`, 'stay calm'],
  ['chill out|take a chill pill|take it easy', 'relax'],
  [
    '(?<=\\b(?:birthday|party|holidays?|summer|winter|spring|vacation|day) (?:is|are) )(?:just|right) around the corner',
    'soon',
  ],
  ['call it a (?:day|night)|cut it out(?! with| of)|knock it off', 'stop'],
  ['give it a (?:shot|go|whirl)', 'try it'],
  ['lend a hand', 'help'],
  ['(?<!\\b(?:I|may|might|can|could|they|people) )break a leg', 'good luck'],
];

const GET = '(?:gets?|getting|got)';
const GO = '(?:go(?:es|ing)?|went)';
const HAVE = 'ha(?:ve|s|d|ving)';
const KEEP = '(?:keeps?|keeping|kept)';
/** Follows a stem, which has no final "e": "pull" gives "pulls", "pulled" and "pulling"; "los" gives "lose". */
const ENDING = '(?:e?s?|[pt]?(?:ed|ing))';

const BODY_IDIOMS = `
  butterflies in ${POSSESSIVE} (?:stomach|tummy|belly), (?:${GET}|${HAVE}|gives? me) butterflies,
  ants in ${POSSESSIVE} pants, frog in ${POSSESSIVE} throat, (?:stomach|tummy) (?:is )?in knots, blood boils?,
  ${KEEP} (?:an eye (?:on|out)|${POSSESSIVE} (?:eyes peeled|eyes? on the ball|chin up|fingers crossed)),
  eyes in the back of, sees? eye to eye,
  apple of \\S+ eye, head in the clouds, in over my head, (?:head|brain|I) (?:will|might|may|could) explode,
  (?:(?:hold|bit)${ENDING}|cat got) ${POSSESSIVE} tongue, (?:zip|button)${ENDING} ${POSSESSIVE} (?:lips?|mouth),
  (?:lend|giv)${ENDING} (?:\\w+ ){0,2}a hand(?! towel| stamp| signal), ${HAVE} ${POSSESSIVE} hands full,
  pull${ENDING} ${POSSESSIVE} leg(?! up| out| in), put${ENDING} ${POSSESSIVE} foot down, ${GET} cold feet,
  an arm and a leg, the cold shoulder, a pain in the neck, on ${POSSESSIVE} nerves, out of ${POSSESSIVE} skin,
  top of ${POSSESSIVE} lungs, (?:cry|cri|laugh|scream)${ENDING} ${POSSESSIVE} (?:eyes|heart|head) (?:out|off),
  break${ENDING} ${POSSESSIVE} heart, heart (?:is in ${POSSESSIVE} (?:mouth|throat)|sinks|skips),
  ${HAVE} a (?:heart of gold|sweet tooth), play${ENDING} it by ear
`;
const FEELING_IDIOMS = `
  (?:(?:los|blow|flip)${ENDING}|lost|blew) ${POSSESSIVE} (?:cool|head|mind|marbles|top|lid|temper),
  ${KEEP} ${POSSESSIVE} cool, pull${ENDING} (?:my|your|him|her)self together, tak${ENDING} ${POSSESSIVE} mind off,
  driv${ENDING} (?:\\w+ ){1,2}(?:crazy|nuts|bananas|up the wall), ${GO} (?:bananas|nuts),
  (?:blow|let)${ENDING} off (?:some )?steam, out of steam, bounc${ENDING} off the walls, fl(?:y|ies) off the handle,
  ${GET} (?:carried away|a kick out of), ${HAVE} a (?:blast|whale of a time), ${BE}a blast(?=\\W*$),
  (?:sees?|seeing) red(?= when|\\W*$), crack${ENDING} (?:me )?up, knock${ENDING} ${POSSESSIVE} socks off,
  (?:scared|bored) to death, on pins and needles, on eggshells, wrong side of the bed, not ${POSSESSIVE} cup of tea,
  a fish out of water, eat a horse, over spil(?:t|led) milk, the end of the world, the last straw, the bright side,
  end of ${POSSESSIVE} (?:rope|tether)
`;
const ACTION_IDIOMS = `
  hold${ENDING} (?:${POSSESSIVE} horses|the fort), hit${ENDING} the (?:hay|sack|road|books|(?:roof|ceiling)(?! of)),
  mak${ENDING} a scene, giv${ENDING} it ${POSSESSIVE} best shot,
  ${GET} (?:the hang of|the ball rolling|a move on), ${GO} (?:with the flow|the extra mile),
  roll${ENDING} with the punches, spill${ENDING} the beans, cat out of the bag, break${ENDING} the ice,
  bit${ENDING} the bullet, throw${ENDING} in the towel, pull${ENDING} ${POSSESSIVE} socks up,
  wrap${ENDING} it up(?! in), beat${ENDING} around the bush, (?:learn${ENDING}|me) the ropes, pipe down, sleep on it,
  ${POSSESSIVE} thinking caps?, back to square one, best behaviou?r
`;
const TIME_IDIOMS = `
  time (?:flies|will fly), (?:day|trip|visit|week) (?:will )?fl(?:y|ies) by, kill${ENDING} time, tak${ENDING} ages,
  a million (?:times|years), out of the blue, a rain check, crack of dawn
`;
const OTHER_IDIOMS = `
  easy[ -]peasy, no sweat, rings? a bell(?=\\W*$), ball is in ${POSSESSIVE} court, wild goose chase, couch potato,
  elephant in the room, with a grain of salt, in the same boat, on the same page, on thin ice
`;
const SIMILES = `
  (?:happy|cool|snug|sick|hungry|strong|brave|light|still|fast|slow|quick|busy|fit) as an? \\w+, good as gold,
  right as rain
`;

export const IDIOM = createPhrasePattern(
  ...LITERAL_WORDINGS.map(([pattern]) => pattern),
  BODY_IDIOMS,
  FEELING_IDIOMS,
  ACTION_IDIOMS,
  TIME_IDIOMS,
  OTHER_IDIOMS,
  SIMILES,
);
