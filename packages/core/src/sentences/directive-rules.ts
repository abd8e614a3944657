import { isImperative } from './clauses.ts';
import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

const READER = '(?:^|, |\\b(?:and|but|then|sometimes) )(?:i|we|you)';
const FAMILY_MEMBER = joinAlternatives(
  'mom, mommy, mum, mummy, dad, daddy, grandma, grandpa, parents?, brother, sister',
);
const HELPER = `(?:\\S+ ){0,3}${joinAlternatives(`
  ${FAMILY_MEMBER}, family, teachers?, aide, helpers?, adults?, grown-?ups?, nurse, coach, therapist, friends?, someone
`)}`;
/** A single word that is not a pronoun for a thing, a gerund or a plural. */
const NAME = '(?!(?:it|this|that|there|they|people|every\\w+|\\w+ing|\\w+[^aeius]s|\\w+[^lm]es) )\\S+';
const ADVERB = '(?:(?:also|always|still|just|even|then|first|\\w{3,12}ly) )?';
const WILL = '(?:will|(?:am|is|are) going to)';

const OBLIGATION = joinAlternatives(`
  must, should, ought to, needs? to, ha(?:ve|s) (?:got )?to, had better,
  (?:supposed|expected|meant|required|not allowed) to
`);
const EFFORT = joinAlternatives(`
  try, keep trying, work on, practi[cs]e, remember, do (?:my|our|his|her|their|your) best, (?:make|be) sure, aim to
`);
/** Ways to deal with a situation. Said of anyone, they suggest a response. */
const COPING_ACTION = joinAlternatives(`
  ask, tell, say, use, keep, stay(?! at| overnight| home| in an? | for), raise, breathe, squeeze, hug, cover, count,
  choose to, listen, follow, share, whisper, apologi[sz]e, ignore, calm, let, (?:walk|move|step) (?:away|back),
  stop and, hold, take (?:\\S+ ){0,4}(?:breaths?|breaks?|turns),
  (?:go to|find) (?:an?|the|my) (?:quiet|calm|safe|adult|grown|teacher)\\S*,
  be ${DEGREE_ADVERBS}(?:kind|gentle|careful|quiet|patient|polite|respectful|nice|honest|still|brave|a good)
`);
/** After "I will", these tell what is going to happen. */
const EVENT = joinAlternatives(`
  be, get, go, have, see, hear, smell, taste, feel, meet, ride, fly, visit, start, begin, arrive, come, grow, learn,
  sleep, live, move, travel, drive, receive, spend, turn, need, know, like, love, enjoy, miss, want, notice, understand,
  wake, eat, drink, play, sit, lie, stand, leave, watch, become, find out, lose, win, take, stay, wear, buy, sing,
  dance, swim, board, walk, fall, make, do, read, paint, pick, join, attend, celebrate, climb, change, work, soon
`);
/** Expected behaviour. It takes precedence over `EVENT`. */
const CONDUCT = joinAlternatives(`
  wait, walk(?! to| into| through), wash, put, look, check, give, brush, flush, wipe, clean, tidy, line up, answer,
  call, text, knock, close, shut, lock, speak, talk, help, pick up, hand, hang, return, stop(?! at| for),
  turn (?:off|down|the|it|my), touch, finish, thank, greet, wave, buckle, fasten, show, point, pack, rinse, spit, scrub,
  dry, chew, slow, avoid, treat, respect, think, pay attention, choose, bring, carry, shower, change my,
  throw (?:away|my|the|it), press, lower, offer, congratulate,
  (?:open|rest|take|do|make|push|pull|tilt|move) (?:in |up |down |off )?(?:my|wide|what), get (?:dressed|ready|help),
  only, (?:sit|stand) (?:down|up|behind|back|in (?:line|my)|on my), come (?:when|inside|to the table),
  (?:go|come) back to my, wear (?:my|an?) (?:headphones|helmet|seat ?belt|mask|life),
  leave (?:\\S+ ){1,3}(?:alone|on|in|at)
`);
const MANNER = joinAlternatives(`
  quietly, calmly, gently, nicely, politely, carefully, patiently, kindly, slowly, safely, softly, fairly,
  (?<=sit |lie |stand )still, instead, right away, straight, on time, (?:one|a) (?:small |little )?(?:bite|taste),
  (?:just|only) one
`);
const MISCONDUCT = joinAlternatives(`
  hit, kick, bite, push, grab, throw, yell, scream, shout, run, touch, spit, interrupt, share, open, send, post, talk,
  hurt, pinch, pull, climb, jump, splash, tease, cheat, argue, leave, wander, pick, scratch, take
`);

const OBLIGATION_PATTERN = createPhrasePattern(OBLIGATION);
/** Statements that contain an obligation word and demand nothing of the reader. */
const NON_OBLIGATION = createPhrasePattern(`
  (?:not|never|may|might|sometimes|often|no one|nobody) (?:needs?|ha(?:ve|s)) to, sometimes (?:\\S+ ){1,2}${OBLIGATION},
  (?:must|should) (?:be|feel) ${DEGREE_ADVERBS}${FEELING}, (?:needs?|ha(?:ve|s)) to be (?:\\w+ed|cut),
  should (?:only )?(?:take (?:about|only|\\S+ minutes)|last|arrive|be (?:over|here|ready|done)),
  (?:^(?:the|an?) (?!class|student|child|kid)(?:\\S+ ){1,2}|(?:mom|mum|dad|babies|it|dr \\S+) )(?:will )?(?:needs?|ha(?:ve|s)) to,
  (?:feels? like|knows?|thinks?|means) (?:\\S+ ){1,3}${OBLIGATION}
`);

const READER_CAN = new RegExp(`${READER} (?:can|could) (?!not\\b)`);
/** "I can" for a perception or a skill, not for a choice. */
const ABILITY = createPhrasePattern(`
  can ${ADVERB}(?:see|hear|smell|feel(?! it with)|taste the|reach|notice|expect), can (?:already|now),
  can (?:be|get) ${DEGREE_ADVERBS}(?!calm)${FEELING}, all by myself, all the way to, without (?:any )?help,
  \\w+(?<!rath)er than, (?:very|really|so) (?:fast|high|well|far), (?<!right |for )now$,
  can (?:swim|ride a|spell|tie|climb(?! down| out| off)|run fast|jump over|write my name|lift|read (?:chapter|long|big)|count to (?:a |one )?(?:hundred|100)$)
`);

const CONDITION = /\b(?:when|whenever|if|until|instead of)\b/;
/** A directive only with a `CONDITION`: "When I am angry, I take deep breaths." */
const CONDITIONAL_RESPONSE = new RegExp(
  `^(?:(?:i|we) ${ADVERB}${COPING_ACTION}|i will (?:go|sit|stand|leave|come|move|take|do|walk))\\b`,
);

const DIRECTIVE_PATTERNS = [
  // "Do not run." "No pushing." "No phones at the table."
  /^(?:please|let us|do not|never \w+(?<!ed|en))\b| please$/,
  /^no (?:(?:more )?\w+ing\b(?! is| will)|\w+ (?:at|in|on|during|near) (?:the )?\w+$)/,
  // "Hands to myself." "Walking feet in the hall."
  /^(?:hands|feet|eyes|voices?) (?:to|on|off|down|up)\b/,
  /^(?:quiet|gentle|kind|walking|inside|listening) (?:hands|feet|voices?|ears)(?:$|,| only| in| with)/,
  // "Sam will try to wait." "I am working on sharing."
  new RegExp(`\\b(?:${WILL}|can|could|may|might) ${ADVERB}${EFFORT}\\b`),
  new RegExp(`${READER} ${ADVERB}(?:try|do (?:my|our) best|promise|(?:plan|agree|remember) to|make sure)\\b`),
  new RegExp(`${READER} (?:(?:am|are) (?:working on \\w+ing|trying to)|keep (?:\\S+ ){2,4}to (?:myself|ourselves))\\b`),
  // "I will use a quiet voice." "I will play quietly." "I may ask for more time."
  new RegExp(`${READER} ${WILL} ${ADVERB}(?:${COPING_ACTION}|${CONDUCT}|(?:\\S+ ){0,6}${MANNER})\\b`),
  new RegExp(`^i will (?!(?:not |never )?${ADVERB}${EVENT}\\b)`),
  new RegExp(`${READER} (?:may|might) ${ADVERB}(?:${COPING_ACTION}|choose|bring)\\b`),
  // "We do not hit." "I always hold a hand."
  new RegExp(`${READER} (?:(?:do|can|will) not|(?:will )?never|(?:am|are) not going to) ${MISCONDUCT}\\b`),
  new RegExp(`${READER} (?:always|will not|will never) (?:${COPING_ACTION}|${CONDUCT})\\b`),
  // "Dad can remind me." "Ava can choose a video." "Priya will ask for help."
  new RegExp(
    `^(?:${HELPER}|${NAME}|(?:mrs?|ms|miss) \\S+) (?:can|could) ${ADVERB}(?!help(?! me| by)|look \\w+$|carry|dry|show up|only)(?:${COPING_ACTION}|${CONDUCT}|remind|pick|wear|sit|go|set|play|watch|read|rest|draw|stand)\\b`,
  ),
  new RegExp(
    `^(?!${FAMILY_MEMBER} |s?he )${NAME} ${WILL} ${ADVERB}(?:${COPING_ACTION}|wait|not ${MISCONDUCT})\\b(?!.*\\b(?:me|my|us)\\b)`,
  ),
  new RegExp(
    `^${HELPER} will (?:remind|warn|give me (?:\\S+ ){1,3}(?:warning|reminder)|help me (?:to |by )?(?:remember|calm|stay|\\w+ing))\\b`,
  ),
  new RegExp(`^${NAME} (?:can|could) (?!see|hear|feel|reach|tie|be)\\w+ (?:\\w+ )?(?:his|her|my) `),
  // "One thing I can do is count." "My job is to listen."
  /\b(?:things?|something|ways?|what|all) (?:that )?(?:i|we) (?:can|could) (?:do|try|say|use)\b/,
  /\b(?:(?:my|our|your) (?:\w+ )?(?:job|goal|plan)|rule) is (?:to|\w+ing|no|that)\b/,
  /\b(?:one|another|\w+ good) (?:option|choice|idea|way|thing)(?: to(?: \w+){1,4})? is (?:to|\w+ing)\b/,
  /^it (?:helps|(?:can|may|might) help|is best|would be (?:good|best|better)) to\b/,
];

/** Whether a sentence suggests or demands a response. Both arguments are normalized. */
export function isDirective(mainClause: string, sentence: string): boolean {
  if (OBLIGATION_PATTERN.test(mainClause) && !NON_OBLIGATION.test(mainClause)) {
    return true;
  }
  if (READER_CAN.test(mainClause)) {
    return !ABILITY.test(mainClause);
  }
  return (
    isImperative(mainClause) ||
    DIRECTIVE_PATTERNS.some((pattern) => pattern.test(mainClause)) ||
    (CONDITION.test(sentence) && CONDITIONAL_RESPONSE.test(mainClause))
  );
}
