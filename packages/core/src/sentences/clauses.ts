import {
  DETERMINERS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from './function-words.ts';
import { findBaseForm, isAmbiguousVerb, isAuxiliary, isBaseVerb } from './verbs.ts';
import { createWordSet, joinAlternatives } from './words.ts';

// Every function here takes the output of normalizeSentence.

const LEADING_ADVERB = joinAlternatives(`
  and, but, or, so, then, first, second, next(?! time| week| year), last(?! time| week| year| night), finally, now,
  later, soon, today, tomorrow, also, maybe, afterwards?, after that, instead(?! of), just, still, yes
`);
const LEADING_ADVERBS = new RegExp(`^(?:${LEADING_ADVERB},? ){1,3}`);
/** The name in "sam, please sit" and "sam, put your shoes on". */
const VOCATIVE = /^\S+, (?=please |do not |(?:i|we|you) |\w+ (?:your|the|to|down|up) )/;
/** Opens a clause or phrase before the main clause: "when it is loud", "at school". */
const INTRODUCTION = new RegExp(
  `^(?:sometimes,? )?${joinAlternatives(`
    when, whenever, if, while, before, after, once, until, as, because, since, even, although, instead of, during, at,
    in, on, for, with, to, next time, (?:every|each) (?:day|time|morning|night)
  `)} `,
);
/** The space before the second subject of "if it is loud i can leave". */
const PRONOUN_SUBJECT = / (?=(?:i|we|you) |(?:it|that) (?:is|can|may|will|helps) )/;
/** Opens a clause after the main clause: " until " in "i wait until it stops". */
const TRAILING_CLAUSE =
  /,? (?:even )?(?:when|whenever|if|while|until|unless|because|although|so that|so(?= (?:i|we|the|my|he|she|they|it) )|where|who|which|(?:before|after)(?= (?:i|we|you|he|she|they) )) /;

/** As in "an adult I trust" and "foods that I know". */
const RELATIVE_CLAUSE =
  /(?<!,|\b(?:and|but|or|sometimes|times|days|often|usually)) (?:that )?(?:i|we) (?:know|trust|want|like|love)\b/;

const COMMON_PREDICATES = createWordSet(`
  comes goes starts begins ends last lasts happens means takes helps makes keeps feels gets gives hurts tells
`);
/** These look like verbs, but are objects in "dry hands". */
const BODY_PARTS = createWordSet('hands heads faces');
const IRREGULAR_PLURALS = createWordSet('people children teeth feet men women');

function removeIntroduction(sentence: string): string {
  const introduction = INTRODUCTION.exec(sentence)?.[0];
  if (introduction === undefined) {
    return sentence;
  }
  const remainder = sentence.slice(introduction.length);
  const commaIndex = remainder.indexOf(', ');
  if (commaIndex !== -1) {
    return remainder.slice(commaIndex + 2);
  }
  const subjectIndex = remainder.search(PRONOUN_SUBJECT);
  if (subjectIndex !== -1) {
    return remainder.slice(subjectIndex + 1);
  }
  // "when the bell rings go to class"
  const words = remainder.split(' ');
  const verbIndex = words.findIndex(
    (word, index) => index > 2 && isBaseVerb(word) && findBaseForm(words[index - 1] ?? ''),
  );
  return words.slice(Math.max(verbIndex, 0)).join(' ');
}

/** Returns "i can cover my ears" for "when it is loud, i can cover my ears until it stops". */
export function getMainClause(sentence: string): string {
  const clause = removeIntroduction(removeIntroduction(sentence.replace(LEADING_ADVERBS, '').replace(VOCATIVE, '')));
  const [mainClause = ''] = clause.replace(LEADING_ADVERBS, '').split(TRAILING_CLAUSE, 1);
  return mainClause.replace(RELATIVE_CLAUSE, '');
}

export function isPluralNoun(word: string): boolean {
  return IRREGULAR_PLURALS.has(word) || (/[^siu']s$/.test(word) && word.length > 3 && !isAuxiliary(word));
}

function isNounMarker(word: string): boolean {
  return DETERMINERS.has(word) || PREPOSITIONS.has(word) || /^\d|'s$/.test(word);
}

function isCertainPredicate(word: string, previousWord: string): boolean {
  if (['and', 'or', 'then', 'to'].includes(previousWord)) {
    return false;
  }
  return isAuxiliary(word) || (COMMON_PREDICATES.has(word) && !isNounMarker(previousWord));
}

function isLikelyPredicate(word: string, previousWord: string): boolean {
  if (isCertainPredicate(word, previousWord)) {
    return true;
  }
  const isObject = BODY_PARTS.has(word) && isBaseVerb(previousWord);
  if (isObject || isNounMarker(previousWord) || ['and', 'or'].includes(previousWord)) {
    return false;
  }
  return isPluralNoun(previousWord) ? isBaseVerb(word) : findBaseForm(word) !== null;
}

/** The words of `clause` up to the start of the next clause. */
function listClauseWords(clause: string): string[] {
  const words = (clause.split(',', 1)[0] ?? '').split(' ');
  const endIndex = words.findIndex(
    (word, index) =>
      index > 0 &&
      (SUBORDINATORS.has(word) || SUBJECT_PRONOUNS.has(word) || ['that', 'before', 'after', 'as'].includes(word)),
  );
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

function hasPredicate(words: string[], isPredicate: typeof isLikelyPredicate): boolean {
  return words.slice(1).some((word, index) => isPredicate(word, words[index] ?? ''));
}

/** Whether `clause` has a subject and a verb, unlike "the big chair" or "going to the dentist". */
export function isStatement(clause: string): boolean {
  const words = listClauseWords(clause);
  return SUBJECT_PRONOUNS.has(words[0] ?? '') || hasPredicate(words, isLikelyPredicate);
}

/** Whether `clause` opens with a command: true for "line up by the door", false for "line leaders go first". */
export function isImperative(clause: string): boolean {
  const words = listClauseWords(clause.replace(/^(?:always|never|only|(?!family|apply|reply)\w{3,}ly) /, ''));
  const [verb = '', nextWord = ''] = words;
  if (!isBaseVerb(verb) || (isAmbiguousVerb(verb) && nextWord === 'of')) {
    return false;
  }
  if (DETERMINERS.has(nextWord) || OBJECT_PRONOUNS.has(nextWord) || nextWord === 'sure') {
    return true;
  }
  // Two nouns and their verb: "sleep and rest help me".
  if (isAmbiguousVerb(verb) && nextWord === 'and' && isAmbiguousVerb(words[2] ?? '') && isBaseVerb(words[3] ?? '')) {
    return false;
  }
  const canBeSubject = isAmbiguousVerb(verb) && !PARTICLES.has(nextWord) && !PREPOSITIONS.has(nextWord);
  return !hasPredicate(words, canBeSubject ? isLikelyPredicate : isCertainPredicate);
}
