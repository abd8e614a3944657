import { DEGREE_ADVERBS } from './feeling-words.ts';
import { createPhrasePattern, joinAlternatives } from './words.ts';

const BE = `(?:am|is|are|be) ${DEGREE_ADVERBS}`;
/** Reassuring whatever the subject is. */
const REASSURING = joinAlternatives(`
  okay, ok, fine, all ?right, alright, normal, natural, (?<!not )safe, important, (?<!not )allowed(?! in| on), valid,
  acceptable, welcome, loved, worth\\w*, unique, good enough
`);
/** A value when said of an action or of the reader: "Sharing is kind", but not "The nurse is kind". */
const APPROVING = joinAlternatives(`
  good, great, best, better, right, kind(?:est)?(?! of), nice, polite, fair, brave, smart, wise, clever, sensible,
  helpful, healthy, friendly, respectful, responsible, thoughtful, considerate, caring, generous, honest, wonderful,
  awesome, amazing, excellent, fantastic, terrific, lovely, special, strong, capable, common, useful, valuable, mature,
  grown-up, safe(?:st)?, cool(?= to), enough
`);
const ABSTRACT_NOUN = joinAlternatives(`
  ideas?, things?, ways?, choices?, decisions?, rules?, plans?, habits?, skills?, strateg(?:y|ies), manners, sport\\w*,
  policy, effort, part of, step, reason
`);
/** The subject of a value statement: "that", "everyone", "taking turns". */
const GENERAL_SUBJECT =
  '(?:^|, |\\b(?:and|but) )(?:it|this|that|i|we|you|every\\w*(?: \\w+)?|(?!morning|evening)\\w{2,}ing(?: \\S+){0,8})';
const EVERYONE = joinAlternatives(`
  every ?(?:one|body), (?:every|each) (?:person|child|kid|family|brain), we all,
  all (?:people|children|kids|bodies|families)
`);

/** Reassurance in the form of a directive: "I can do this." "I do not have to hug anyone." */
export const ENCOURAGEMENT = createPhrasePattern(`
  can (?:do (?:it|this)$|do hard things|handle|get through|be proud), (?:have )?got this, do not worry,
  (?:do|does) not (?:have|need) to, (?:no one|nobody) (?:has|needs) to, (?:have|has) (?:the|a) right to,
  will be ${DEGREE_ADVERBS}(?:okay|ok|fine|all right|alright|safe)
`);

/** Reassurance added to any statement: "Sometimes I cry when I am sad, and that is okay." */
export const CLOSING_REASSURANCE = new RegExp(`(?:,|and|but) (?:that|this|which|it) ${BE}${REASSURING}(?:,? too)?$`);

/** "Haircuts are safe." */
const REASSURING_STATEMENT = new RegExp(`\\b${BE}(?:an? ${DEGREE_ADVERBS})?${REASSURING}\\b`);
/** "Taking turns is fair." */
const APPROVED_ACTION = new RegExp(
  `${GENERAL_SUBJECT} (?:am|is|are|was) (?:being )?${DEGREE_ADVERBS}${APPROVING}(?:$|,| (?:to|for|and|of|too|not|that|just|as|the way|in)\\b)`,
);
/** "That is a smart choice." */
const APPROVED_CHOICE = new RegExp(
  `\\b${BE}(?:an? |the |one )?${DEGREE_ADVERBS}${APPROVING} (?:and \\w+ )?${ABSTRACT_NOUN}\\b`,
);
/** "I am a good friend." "Sleep is good for me." */
const COMPLIMENT = new RegExp(
  `^(?:i am|you are) (?:still )?an? ${DEGREE_ADVERBS}${APPROVING}\\b|\\b${BE}(?:brave|(?:good|healthy) for)\\b`,
);
/** "Everyone makes mistakes." */
const COMMON_EXPERIENCE = new RegExp(
  `^${EVERYONE}\\b.{0,60}\\b(?:mistakes|different\\w*|sometimes|own|help|accidents|now and then|good at)\\b`,
);
/** "Good job!" */
const PRAISE = createPhrasePattern(`
  (?:good|great|nice|wonderful|awesome) (?:job|work|try|effort), ^what an? ${APPROVING},
  well done, way to go, hooray, good for me, i did it,
  doing ${DEGREE_ADVERBS}(?:great|well|fine|(?:my|his|her|their|our) best), something to be proud
`);
/** "That is no big deal." */
const REASSURING_PHRASE = createPhrasePattern(`
  nothing (?:is )?wrong, nothing to (?:be|worry|fear), (?:no|not a) (?:big deal|problem|rush|hurry|shame|need to),
  (?:not|never) (?:\\S+ )?fault, (?:nobody|no one)'s fault, not (?:alone|in trouble|the end of the world),
  (?:nobody|no one) (?:is perfect|wins|knows everything|gets), no (?:right or )?wrong (?:way|answer), no matter,
  (?:mistakes|accidents) (?:happen|help|are how), (?:is|are) (?:just |a |all )?part of (?:\\w+ing|life),
  will (?:pass$|get (?:easier|better)|work out), gets easier, (?:will always|still) loves?, the way (?:i am|you are),
  ^(?:this|that|\\w+ing(?: \\S+){0,5}|rules) (?:\\w+ )?keeps? (?:\\w+ ){1,3}(?:safe|healthy), happens? to ${EVERYONE},
  never too late, (?:is|are|am) not (?:bad|wrong|rude|silly|a bad)
`);
/** "Trying is what counts." */
const SHARED_VALUE = createPhrasePattern(`
  (?<!the )matters?, (?:what|that|still) counts, counts$, deserves?, belongs? (?:to me|here), i belong,
  is my (?:own|choice)$, shows (?:respect|kindness|courage), what (?:good )?friends (?:do|are for),
  takes? (?:time|practice|courage), practice makes, boss of my, (?:safety|health|kindness) (?:comes )?first
`);

export const AFFIRMATIVE_PATTERNS = [
  REASSURING_STATEMENT,
  APPROVED_ACTION,
  APPROVED_CHOICE,
  COMPLIMENT,
  COMMON_EXPERIENCE,
  PRAISE,
  REASSURING_PHRASE,
  SHARED_VALUE,
];
