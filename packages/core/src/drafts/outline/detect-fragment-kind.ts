import { getMainClause, isImperative, isPluralNoun, isStatement } from '../../sentences/clauses.ts';
import { DEGREE_ADVERBS, FEELING } from '../../sentences/feeling-words.ts';
import { DETERMINERS, PREPOSITIONS } from '../../sentences/function-words.ts';
import { normalizeSentence } from '../../sentences/normalize-sentence.ts';
import { isAmbiguousVerb, isGerund } from '../../sentences/verbs.ts';
import { createWordSet, joinAlternatives } from '../../sentences/words.ts';
import { isKnownNoun, isModifier } from './nouns.ts';

export type FragmentKind =
  | 'statement' // "the chair tips back"
  | 'action' // "sit in the chair"
  | 'condition' // "when it is loud"
  | 'location' // "at school"
  | 'feeling' // "scared of needles"
  | 'quality' // "too loud"
  | 'noun' // "the noise", "waiting in line"
  | 'unknown';

const QUALITY = joinAlternatives(
  'loud, noisy, bright, busy, crowded, dark, cold, hot, itchy, smelly, scary, boring, long',
);
const QUALITY_OPENING = new RegExp(`^${DEGREE_ADVERBS}${QUALITY}(?:$|,| and | in )`);
const FEELING_OPENING = new RegExp(
  `^${DEGREE_ADVERBS}(?!calm|cross)${FEELING}(?:$|,| (?:of|about|by|when|if|and|or|in|at|that|to|with|around)\\b)`,
);
const NAME_OPENING = /^(?:Mom|Mum|Dad|Gran|Nana|Dr\b|Mrs?\b|Ms\b|\S+['’]s )/;
/** The verb of "singing helps", but not of "knowing what is next". */
const GERUND_PREDICATE =
  /^(?:(?!(?:what|that|who|how|when|if|where|while|it|s?he|i) )\S+ ){1,8}(?:is|can|may|will|helps|hurts|makes|feels|works|calms)\b/;
const COMPOUND_HEADS = createWordSet('class lesson lessons time practice day date party corner chart card');

function isNounPhrase(words: string[]): boolean {
  const endIndex = words.findIndex((word) => PREPOSITIONS.has(word) || word === 'and');
  const headNoun = (endIndex === -1 ? words.at(-1) : words[endIndex - 1]) ?? '';
  return DETERMINERS.has(words[0] ?? '') || isKnownNoun(headNoun) || isPluralNoun(headNoun) || isGerund(headNoun);
}

/** Whether a word that can be a verb is a noun here: "shower", "swim class", "hand dryers", "big hugs". */
function isCompoundNoun([firstWord = '', ...otherWords]: string[]): boolean {
  const [secondWord] = otherWords;
  if (secondWord === undefined) {
    return isKnownNoun(firstWord);
  }
  const isModified = isModifier(firstWord) && (isKnownNoun(secondWord) || isPluralNoun(secondWord));
  const endsPhrase = otherWords.length === 1 || PREPOSITIONS.has(otherWords[1] ?? '');
  return endsPhrase && (isModified || (isAmbiguousVerb(firstWord) && COMPOUND_HEADS.has(secondWord)));
}

function detectIntroductionKind(sentence: string, firstWord: string): FragmentKind {
  const mainClause = getMainClause(sentence);
  if (isStatement(mainClause) && !sentence.startsWith(`${firstWord} ${mainClause}`)) {
    return 'statement';
  }
  return PREPOSITIONS.has(firstWord) ? 'location' : 'condition';
}

export function detectFragmentKind(text: string): FragmentKind {
  const sentence = normalizeSentence(text);
  const words = sentence.replaceAll(',', '').split(' ');
  const [firstWord = '', secondWord = ''] = words;
  if (['when', 'if', 'while'].includes(firstWord) || PREPOSITIONS.has(firstWord)) {
    return detectIntroductionKind(sentence, firstWord);
  }
  if (FEELING_OPENING.test(sentence)) {
    return 'feeling';
  }
  if (QUALITY_OPENING.test(sentence)) {
    return 'quality';
  }
  if (isCompoundNoun(words) || /^(?:drop off|pick up)(?:$| at| from| time)/.test(sentence)) {
    return 'noun';
  }
  if (isImperative(sentence)) {
    return 'action';
  }
  if (isGerund(firstWord === 'not' ? secondWord : firstWord)) {
    return GERUND_PREDICATE.test(sentence) ? 'statement' : 'noun';
  }
  if (isStatement(sentence.replace(/^(?:sometimes|usually|maybe|today|now|\S+ and) /, ''))) {
    return 'statement';
  }
  return NAME_OPENING.test(text) || isNounPhrase(words) ? 'noun' : 'unknown';
}
