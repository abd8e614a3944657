import { getMainClause, isImperative, isPluralNoun, isStatement } from '../../sentences/clauses.ts';
import { DEGREE_ADVERBS, FEELING } from '../../sentences/feeling-words.ts';
import { DETERMINERS, OBJECT_PRONOUNS, PREPOSITIONS, SUBORDINATORS } from '../../sentences/function-words.ts';
import { normalizeSentence } from '../../sentences/normalize-sentence.ts';
import { isAmbiguousVerb, isBaseVerb, isGerund } from '../../sentences/verbs.ts';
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
/** "too loud", but not "loud noises". */
const QUALITY_OPENING = new RegExp(`^${DEGREE_ADVERBS}${QUALITY}(?:$|,| and | in )`);
/** "scared of needles", but not "calm corner" or "happy birthday". */
const FEELING_OPENING = new RegExp(
  `^${DEGREE_ADVERBS}(?!calm|cross)${FEELING}(?:$|,| (?:of|about|by|when|if|and|or|in|at|that|to|with|around)\\b)`,
);
/** A name with no verb after it: "Mom", "Dr. Lee talking", "Sam's house". */
const NAME_PHRASE =
  /^(?:(?:(?:Mom|Mum|Dad|Gran|Nana)\w*|(?:Dr|Mrs?|Ms)\.? \S+)(?:$| (?:and|or|at|in|with|\w+ing)\b)|(?:\S+ )?\S+['’]s )/;
/** Two subjects and the next word: "mom and dad leave". */
const COMPOUND_SUBJECT = /^(?:my |the )?\S+ and (?:my |the )?(?!then |not? |to )\S+ (\w+)/;
/** A name and a verb, listed or not: "Dr. Wu glues on". */
const NAME_WITH_VERB = /^(?:(?:Mom|Mum|Dad|Gran|Nana)\w*|(?:Dr|Mrs?|Ms)\.? \w+) [a-z]+s (?!and |or )/;
/** The word that opens the second part of "pajamas and then brush teeth". */
const SECOND_PART_OPENING = / and (?:then )?(\w+) /;
/** The verb of "singing helps", but not of "knowing what is next". */
const GERUND_PREDICATE =
  /^(?:(?!(?:what|that|who|how|when|if|where|while|it|s?he|i) )\S+ ){1,8}(?:is|can|may|will|helps|hurts|makes|feels|works|calms)\b/;
/** Looks like a command, but names a topic: "drop off at school", "how to share". */
const NOUN_OPENING = /^(?:(?:drop off|pick up)(?:$| at| from| time)|(?:how|what|visit) to |change in )/;
const COMPOUND_HEADS = createWordSet('class lesson lessons time practice day date party corner chart card');

function isCertainVerb(word: string): boolean {
  return isBaseVerb(word) && !isKnownNoun(word) && !isModifier(word);
}

function isObjectOpening(word: string): boolean {
  return DETERMINERS.has(word) || OBJECT_PRONOUNS.has(word);
}

/** The words before the first preposition or conjunction: "the big chair" in "the big chair by the door". */
function listHeadWords(words: string[]): string[] {
  const endIndex = words.findIndex(
    (word) => PREPOSITIONS.has(word) || SUBORDINATORS.has(word) || ['and', 'or', 'that'].includes(word),
  );
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

/** Finds a verb that the word lists lack by its "s" and its object: "the dentist polishes my teeth". */
function hasUnlistedVerb(words: string[]): boolean {
  return listHeadWords(words).some(
    (word, index) =>
      index > 0 &&
      isPluralNoun(word) &&
      !DETERMINERS.has(words[index - 1] ?? '') &&
      /^(?:me|my|us|our|the|an?)$/.test(words[index + 1] ?? ''),
  );
}

function isClause(sentence: string, words: string[]): boolean {
  const [firstWord = ''] = words;
  if (isCertainVerb(COMPOUND_SUBJECT.exec(sentence)?.[1] ?? '')) {
    return true;
  }
  // An adjective marks a noun as "the" does, so "lights" is no verb in "bright lights".
  if (isModifier(firstWord) && !isKnownNoun(firstWord)) {
    return isStatement(sentence.replace(firstWord, 'the'));
  }
  return isStatement(sentence.replace(/^(?:sometimes|usually|maybe|today|now|\S+ and) /, '')) || hasUnlistedVerb(words);
}

/** False where an unlisted verb may hide, as in "polish my teeth" or "the nurse numbs gums". */
function isNounPhrase(words: string[]): boolean {
  const headWords = listHeadWords(words);
  const headNoun = headWords.at(-1) ?? '';
  const innerWords = headWords.slice(1, -1);
  const hasInnerObject = innerWords.some(
    (word, index) => isObjectOpening(word) && !DETERMINERS.has(headWords[index] ?? ''),
  );
  const hasInnerVerb = innerWords.some(isPluralNoun) && !isGerund(headNoun);
  if (hasInnerObject || hasInnerVerb || PREPOSITIONS.has(words.at(-1) ?? '')) {
    return false;
  }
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
  if (isCompoundNoun(words) || NOUN_OPENING.test(sentence)) {
    return 'noun';
  }
  if (isImperative(sentence)) {
    return 'action';
  }
  if (isGerund(firstWord === 'not' ? secondWord : firstWord)) {
    return GERUND_PREDICATE.test(sentence) ? 'statement' : 'noun';
  }
  if (NAME_WITH_VERB.test(text) || isClause(sentence, words)) {
    return 'statement';
  }
  if (isCertainVerb(SECOND_PART_OPENING.exec(sentence)?.[1] ?? '') || firstWord === 'no') {
    return 'unknown';
  }
  return NAME_PHRASE.test(text) || isNounPhrase(words) ? 'noun' : 'unknown';
}
