import { isImperative } from './clauses.ts';
import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

const PERSON_NOUN = joinAlternatives(`
  mom, mum, dad, parents?, family, grandma, grandpa, brother, sister, teachers?, aide, helpers?, adults?, grown-?ups?,
  nurse, doctor, dentist, driver, coach, therapist, friends?, class, classmates, students, children, kids, people,
  players, passengers, visitors, guests, everyone, everybody
`);
const FUNCTION_OR_THING = '(?:it|this|that|there|\\w+ing|\\w+[^aeius]s|\\w+[^lm]es) ';
/** A pronoun, a person noun, a title with a surname, or a single word that can be a name. */
const PERSON = `(?:(?:(?:my|the|an?|our|all) )?(?:\\S+ ){0,2}${PERSON_NOUN}|(?:mrs?|ms|miss|dr|\\S+ (?:and|or)) \\S+|(?!${FUNCTION_OR_THING})\\S+)`;
const READER = '(?:^|, |\\b(?:and|but|then|sometimes) )(?:i|we|you)';
const ADVERB = '(?:(?:also|always|still|just|even|then|first|\\w{3,12}ly) )?';
const WILL = '(?:will|(?:am|is|are) going to)';

const OBLIGATION = joinAlternatives(`
  must, should, ought to, needs? to, ha(?:ve|s) (?:got )?to, had better, (?:supposed|expected|meant|required|not allowed) to
`);
const EFFORT = joinAlternatives(`
  try, keep trying, work on, practi[cs]e, remember, do (?:my|our|his|her|their|your) best, (?:make|be) sure, aim to
`);
/** Responses that a person chooses, as opposed to events that happen to them. */
const COPING_ACTION = joinAlternatives(`
  ask, tell, say, use, keep, stay, raise, breathe, squeeze, hug, cover, count (?:to|slowly|back\\w*), choose to, listen,
  follow, share, whisper, apologi[sz]e, ignore, calm, let, (?:walk|move|step) away, stop and, hold,
  take (?:\\S+ ){0,4}(?:breaths?|breaks?|turns), (?:go to|find) (?:an?|the|my) (?:quiet|calm|safe|adult|grown|teacher)\\S*,
  be ${DEGREE_ADVERBS}(?:kind|gentle|careful|quiet|patient|polite|respectful|nice|honest|still|brave|a good)
`);
/** Verbs that state an event after "I will", unless the sentence says how to do it. */
const EVENT_VERB = joinAlternatives(`
  be, get, go, have, see, hear, smell, feel, meet, ride, fly, visit, start, begin, arrive, come, grow, learn, sleep,
  live, move, travel, drive, receive, spend, turn \\d+, need, know, like, love, enjoy, miss, want, notice, probably, wake,
  board, land, stand in line, eat, play, sit, lie, leave, return, watch, become, find out, lose, win, take (?:the|an?) (?:bus|train|plane|taxi|trip),
  stay (?:at|overnight|home), the, an?, my, school, \\S+'s
`);
const MANNER = createPhrasePattern(`
  quietly, calmly, gently, nicely, politely, carefully, patiently, kindly, slowly, safely, (?:sit|lie|stand) still,
  instead, to (?:my|our)sel(?:f|ves), (?:one|a) (?:small |little )?(?:bite|taste), right away, straight, on time
`);
const ABILITY = createPhrasePattern(`
  can (?:\\w+ )?(?:see|hear|smell|feel|taste the|reach|notice|expect), can (?:already|now), can (?:be|get) ${DEGREE_ADVERBS}${FEELING},
  (?:all )?by myself now, all by myself, all the way to, (?:very|really|so) (?:fast|high|well|far), without (?:any )?help,
  can (?:swim|ride a|spell|speak|tie|climb|run fast), (?<!right |for )now$, \\w+er than
`);

/** Statements that contain an obligation word and demand nothing. */
const NON_OBLIGATION = createPhrasePattern(`
  (?:not|never|may|might|sometimes|often|no one|nobody) ${OBLIGATION}, sometimes (?:\\S+ ){1,2}${OBLIGATION},
  (?:must|should) (?:be|feel) ${DEGREE_ADVERBS}${FEELING}, should (?:only )?(?:take (?:about|only|\\S+ minutes)|last|arrive|be (?:over|here|ready|done)),
  (?:needs?|ha(?:ve|s)) to be (?:\\w+ed|cut),
  (?:^(?:the|an?) (?!class|student|child|kid)(?:\\S+ ){1,2}|\\b(?:mom|mum|dad|babies|it|dr \\S+) )(?:will )?(?:needs?|ha(?:ve|s)) to,
  (?:feels? like|knows?|thinks?|means) (?:\\S+ ){1,3}${OBLIGATION}
`);

const OBLIGATION_PATTERN = new RegExp(`\\b${OBLIGATION}\\b`);
const READER_CAN = new RegExp(`${READER} (?:can|could) (?!not\\b)`);
const READER_ACTS = new RegExp(`^(?:i|we) (?!am (?!going)|are (?!going)|was|feel|like|love|know|think|want|can not)`);
const CONDITION = /\b(?:when|whenever|if|instead of)\b/;
const CONDITIONAL_RESPONSE = new RegExp(
  `^(?:i|we) ${ADVERB}(?:${COPING_ACTION}|will (?:go|sit|leave|come|move|get (?:help|my|an? adult)))\\b`,
);

const DIRECTIVE_PATTERNS = [
  // "Do not run." "No pushing." "Hands to myself."
  /^(?:please|let us|do not|never \w+(?<!ed|en)|no (?:more )?\w+ing(?! (?:is|will)))\b|,? please$/,
  /^(?:(?:hands|feet|eyes|voices?) (?:to|on|off|down|up)\b|(?:quiet|gentle|kind|walking|inside|listening) (?:hands|feet|voices?|ears)(?:$|,| only| in| with))/,
  // "Sam will try to wait." "I am working on sharing."
  new RegExp(`\\b(?:${WILL}|can|could|may|might) ${ADVERB}${EFFORT}\\b`),
  new RegExp(
    `${READER} ${ADVERB}(?:try|do (?:my|our) best|promise|plan to|agree to|remember to|make sure|(?:am|are) (?:working on \\w+ing|trying to))\\b`,
  ),
  // "I will use a quiet voice." "I will not hit."
  new RegExp(`${READER} ${WILL} (?!(?:not |never )?${ADVERB}${EVENT_VERB}\\b)`),
  new RegExp(
    `${READER} (?:${WILL}|may|might) (?:not )?${ADVERB}(?!stay (?:at|overnight|home))(?:${COPING_ACTION}|choose|bring)\\b`,
  ),
  // "We do not hit." "I always hold a hand."
  new RegExp(
    `${READER} (?:(?:do not|never|can not) (?:hit|kick|bite|push|grab|throw|yell|scream|shout|run|touch|spit|interrupt|share|open|send|post|talk to)|always ${COPING_ACTION})\\b`,
  ),
  // "Dad can remind me." "Ava can choose a video."
  new RegExp(
    `^${PERSON} (?:can|could) ${ADVERB}(?:${COPING_ACTION}|help (?:me|by)|remind|choose|pick|give|show|bring|wear|put|wait|sit|go|set|take|play|look|watch|read|wave|point|close|offer|call|rest|draw|hand|stand|turn)\\b`,
  ),
  new RegExp(
    `^${PERSON} will (?:remind|help me (?:to |by )?(?:remember|calm|stay|\\w+ing)|(?:use|keep|raise) (?:his|her|their) (?:hands?|words|feet|\\w+ voice))\\b`,
  ),
  // "One thing I can do is count." "My job is to listen."
  /\b(?:things?|something|ways?|what|all) (?:that )?(?:i|we) (?:can|could) (?:do|try|say|use)\b/,
  /\b(?:(?:my|our|your) (?:\w+ )?(?:job|goal|plan)|rule|(?:one|another|\w+ good) (?:option|choice|idea|way|thing)(?: to(?: \w+){1,4})?) is (?:to|\w+ing|no|that)\b/,
  /^it (?:helps|(?:can|may|might) help|is best|would be (?:good|best|better)) to\b/,
];

/** Whether a sentence suggests or demands a response. Both arguments are normalized. */
export function isDirective(mainClause: string, sentence: string): boolean {
  if (OBLIGATION_PATTERN.test(mainClause)) {
    return !NON_OBLIGATION.test(mainClause);
  }
  if (READER_CAN.test(mainClause)) {
    return !ABILITY.test(mainClause);
  }
  return (
    isImperative(mainClause) ||
    DIRECTIVE_PATTERNS.some((pattern) => pattern.test(mainClause)) ||
    (READER_ACTS.test(mainClause) &&
      MANNER.test(mainClause) &&
      /\b(?:will|going to|instead|myself|ourselves)\b/.test(sentence)) ||
    (CONDITION.test(sentence) && CONDITIONAL_RESPONSE.test(mainClause))
  );
}
