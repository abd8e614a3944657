import { DEGREE_ADVERBS } from './feeling-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

const CHILD = '(?:little )?(?:boy|girl|kid|child|children|student|listener|behaviou?r)s?';
const DISAPPROVING = '(?:bad|wrong|mean|not nice|silly|disgusting)';
/** A person and a form of "be": "I am", "to be", and the name in "Sam is good when he waits". */
const PERSON_IS = joinAlternatives(`
  I am, I'?m, I was, I will be, (?:we|you|kids|children|boys|girls)(?: are|'re), s?he(?: is|'s), being,
  (?:to|must|should|can) be, ^(?!it |this |that )\\S+ is(?= (?:good|bad) (?:when|if) s?he)
`);
/** "Getting out of bed is" */
const ACTION_IS = '(?:^|[,;] )(?!morning|evening|\\w*thing)\\w{2,12}ing (?:\\S{1,20} ){0,6}is';

/** A judgment wherever it stands. */
const JUDGING_WORD = `
  naughty, rude, lazy, selfish, stupid, dumb, babyish, bratty, brat, cry-?baby, spoiled(?! milk| food), disobedient,
  disrespectful, shameful, misbehav\\w+, (?:well|badly)[ -]behaved, (?:acts?|acting) like a baby, (?:only|for) babies
`;
/** "A good boy", but not "good night". */
const JUDGED_NOUN = `
  (?:good|bad|nice|mean|perfect|difficult|best(?! behav)|worst|terrible|horrible) ${CHILD},
  big (?:boy|girl)s?(?! bed| underwear| pants),
  (?:bad|terrible|horrible|awful) (?:person|friend|brother|sister|son|daughter|manners|choices?),
  (?:bad|silly|mean|wrong|terrible) thing to (?:do|say)
`;
/** "I am bad", but not "I am good at drawing". */
const JUDGED_PERSON = `(?<=\\b${PERSON_IS} ${DEGREE_ADVERBS})(?:good|bad)(?! at (?!the |school|home)| for| with| to)`;
/** "Hitting is bad." "It is wrong to shout." */
const JUDGED_ACTION = `
  (?<=${ACTION_IS} ${DEGREE_ADVERBS})${DISAPPROVING}(?! for),
  (?<=\\b(?:it|that)(?: is|'?s) ${DEGREE_ADVERBS})${DISAPPROVING}(?= to| when|\\W*$)
`;

export const EVALUATIVE_TERM = createPhrasePattern(JUDGED_NOUN, JUDGING_WORD, JUDGED_PERSON, JUDGED_ACTION);
