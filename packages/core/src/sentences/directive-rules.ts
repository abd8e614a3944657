import { CONDUCT, COPING_ACTION, EFFORT, EVENT, MANNER, MISCONDUCT } from './action-words.ts';
import { isImperative } from './clauses.ts';
import { DEGREE_ADVERBS, FEELING } from './feeling-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

/** The reader as the subject of a clause: "i", "and then we". */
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

const OBLIGATION_PATTERN = createPhrasePattern(OBLIGATION);
/** Statements that contain an obligation word and demand nothing: "The trip should take about an hour." */
const NON_OBLIGATION = createPhrasePattern(`
  (?:not|never|may|might|sometimes|often|no one|nobody) (?:needs?|ha(?:ve|s)) to, sometimes (?:\\S+ ){1,2}${OBLIGATION},
  (?:must|should) (?:be|feel) ${DEGREE_ADVERBS}${FEELING}, (?:needs?|ha(?:ve|s)) to be (?:\\w+ed|cut),
  should (?:only )?(?:take (?:about|only|\\S+ minutes)|last|arrive|be (?:over|here|ready|done)),
  (?:^(?:the|an?) (?!class|student|child|kid)(?:\\S+ ){1,2}|(?:mom|mum|dad|babies|it|dr \\S+) )(?:will )?(?:needs?|ha(?:ve|s)) to,
  (?:feels? like|knows?|thinks?|means) (?:\\S+ ){1,3}${OBLIGATION}
`);

const READER_CAN = new RegExp(`${READER} (?:can|could) (?!not\\b)`);
/** "I can" for a perception or a skill, not for a choice: "I can see a poster." */
const ABILITY = createPhrasePattern(`
  can ${ADVERB}(?:see|hear|smell|feel(?! it with)|taste the|reach|notice|expect), can (?:already|now),
  can (?:be|get) ${DEGREE_ADVERBS}(?!calm)${FEELING}, all by myself, all the way to, without (?:any )?help,
  \\w+(?<!rath)er than, (?:very|really|so) (?:fast|high|well|far), (?<!right |for )now$,
  can (?:swim|ride a|spell|tie|climb(?! down| out| off)|run fast|jump over|write my name|lift),
  can (?:read (?:chapter|long|big)|count to (?:a |one )?(?:hundred|100)$)
`);

const CONDITION = /\b(?:when|whenever|if|until|instead of)\b/;
/** A directive only with a `CONDITION`: "When I am angry, I take deep breaths." */
const CONDITIONAL_RESPONSE = new RegExp(
  `^(?:(?:i|we) ${ADVERB}${COPING_ACTION}|i will (?:go|sit|stand|leave|come|move|take|do|walk))\\b`,
);

/** "Please wait." "Do not run." */
const REQUEST = /^(?:please|let us|do not|never \w+(?<!ed|en))\b| please$/;
/** "No pushing." "No phones at the table." */
const PROHIBITION = /^no (?:(?:more )?\w+ing\b(?! is| will)|\w+ (?:at|in|on|during|near) (?:the )?\w+$)/;
/** "Hands to myself." */
const BODY_CUE = /^(?:hands|feet|eyes|voices?) (?:to|on|off|down|up)\b/;
/** "Walking feet in the hall." */
const MANNER_CUE = /^(?:quiet|gentle|kind|walking|inside|listening) (?:hands|feet|voices?|ears)(?:$|,| only| in| with)/;
/** "Sam will try to wait." */
const PLANNED_EFFORT = new RegExp(`\\b(?:${WILL}|can|could|may|might) ${ADVERB}${EFFORT}\\b`);
/** "I do my best to listen." */
const HABITUAL_EFFORT = new RegExp(
  `${READER} ${ADVERB}(?:try|do (?:my|our) best|promise|(?:plan|agree|remember) to|make sure)\\b`,
);
/** "I am working on sharing." "I keep my hands to myself." */
const ONGOING_EFFORT = new RegExp(
  `${READER} (?:(?:am|are) (?:working on \\w+ing|trying to)|keep (?:\\S+ ){2,4}to (?:myself|ourselves))\\b`,
);
/** "I will use a quiet voice." "I will play quietly." */
const PLANNED_CONDUCT = new RegExp(
  `${READER} ${WILL} ${ADVERB}(?:${COPING_ACTION}|${CONDUCT}|(?:\\S+ ){0,6}${MANNER})\\b`,
);
/** "I will" before any verb but an `EVENT`: "I will tiptoe." */
const PLANNED_ACTION = new RegExp(`^i will (?!(?:not |never )?${ADVERB}${EVENT}\\b)`);
/** "I may ask for more time." */
const OPTIONAL_RESPONSE = new RegExp(`${READER} (?:may|might) ${ADVERB}(?:${COPING_ACTION}|choose|bring)\\b`);
/** "We do not hit." */
const DENIED_MISCONDUCT = new RegExp(
  `${READER} (?:(?:do|can|will) not|(?:will )?never|(?:am|are) not going to) ${MISCONDUCT}\\b`,
);
/** "I always hold a hand." */
const FIXED_RULE = new RegExp(`${READER} (?:always|will not|will never) (?:${COPING_ACTION}|${CONDUCT})\\b`);
/** With these, a one-word subject is not a name: "Music can help." */
const ACTION_OF_THING = joinAlternatives('help(?! me| by), look \\w+$, carry, dry, show up, only');
const SUGGESTED_ACTION = joinAlternatives(`
  ${COPING_ACTION}, ${CONDUCT}, remind, pick, wear, sit, go, set, play, watch, read, rest, draw, stand
`);
/** "Dad can remind me." "Ava can choose a video." */
const SUGGESTION_FOR_OTHER = new RegExp(
  `^(?:${HELPER}|${NAME}|(?:mrs?|ms|miss) \\S+) (?:can|could) ${ADVERB}(?!${ACTION_OF_THING})${SUGGESTED_ACTION}\\b`,
);
/** "Priya will ask for help." */
const NAMED_READER_PLAN = new RegExp(
  `^(?!${FAMILY_MEMBER} |s?he )${NAME} ${WILL} ${ADVERB}(?:${COPING_ACTION}|wait|not ${MISCONDUCT})\\b(?!.*\\b(?:me|my|us)\\b)`,
);
/** "My teacher will give me a warning." */
const HELPER_PLAN = new RegExp(
  `^${HELPER} will (?:remind|warn|give me (?:\\S+ ){1,3}(?:warning|reminder)|help me (?:to |by )?(?:remember|calm|stay|\\w+ing))\\b`,
);
/** "Ava can wiggle her toes." */
const NAMED_READER_OPTION = new RegExp(
  `^${NAME} (?:can|could) (?!see|hear|feel|reach|tie|be)\\w+ (?:\\w+ )?(?:his|her|my) `,
);
/** "One thing I can do is count." */
const INTRODUCED_OPTION =
  /\b(?:things?|something|ways?|what|all) (?:that )?(?:i|we) (?:can|could) (?:do|try|say|use)\b/;
/** "My job is to listen." */
const STATED_DUTY = /\b(?:(?:my|our|your) (?:\w+ )?(?:job|goal|plan)|rule) is (?:to|\w+ing|no|that)\b/;
/** "Another choice is to walk away." */
const STATED_OPTION =
  /\b(?:one|another|\w+ good) (?:option|choice|idea|way|thing)(?: to(?: \w+){1,4})? is (?:to|\w+ing)\b/;
/** "It helps to breathe slowly." */
const IMPERSONAL_ADVICE = /^it (?:helps|(?:can|may|might) help|is best|would be (?:good|best|better)) to\b/;

const DIRECTIVE_PATTERNS = [
  REQUEST,
  PROHIBITION,
  BODY_CUE,
  MANNER_CUE,
  PLANNED_EFFORT,
  HABITUAL_EFFORT,
  ONGOING_EFFORT,
  PLANNED_CONDUCT,
  PLANNED_ACTION,
  OPTIONAL_RESPONSE,
  DENIED_MISCONDUCT,
  FIXED_RULE,
  SUGGESTION_FOR_OTHER,
  NAMED_READER_PLAN,
  HELPER_PLAN,
  NAMED_READER_OPTION,
  INTRODUCED_OPTION,
  STATED_DUTY,
  STATED_OPTION,
  IMPERSONAL_ADVICE,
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
