import { isPluralNoun } from '../../sentences/clauses.ts';
import { FEELING } from '../../sentences/feeling-words.ts';
import {
  DETERMINERS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../sentences/function-words.ts';
import { findBaseForm, isAuxiliary, isBaseVerb, isGerund } from '../../sentences/verbs.ts';
import { capitalizeText, createWordSet, joinAlternatives } from '../../sentences/words.ts';
import { findDeterminer, isKnownNoun, isModifier } from './nouns.ts';

const FAMILY_NAME = new RegExp(
  `(?<!(?:\\b(?:my|his|her|our|their|your|the|a|new|step)|['’]s)[ -](?:\\w+ (?:and|or) )?)\\b${joinAlternatives(`
    mom, mommy, mum, mummy, mama, dad, daddy, papa, grandma, grandpa, granny, grandad, nana
  `)}\\b`,
  'g',
);
const FAMILY_POSSESSIVE =
  /\b(mom|mum|dad|grandma|grandpa|nana|dentist|doctor|teacher|friend)s(?= (?:house|hand|lap|car|office|phone|room|chair)\b|(?<=\b(?:at|to) (?:mom|mum|dad|grand.a|nana)s)$)/gi;
const TITLED_NAME = /\b((?:dr|mrs?|ms)\b\.?|(?<=^|, |and |with )(?:miss|aunt|auntie|uncle|coach|nurse)\b) ?(\p{L}+)/giu;
/** A determiner would change the meaning of these. */
const FIXED_PHRASE =
  /^(?:(?:shak|hold|join)\w* hands|by (?:bus|car|train|plane|boat|bike|taxi)|on (?:vacation|holiday))$/;
const FEELING_WORD = new RegExp(`^${FEELING}$`);
const OTHER_COMMON_WORDS = createWordSet(`
  and or but not then sometimes maybe too very just only everyone everybody someone somebody something nobody
`);

function isFunctionWord(word: string): boolean {
  const wordSets = [DETERMINERS, PARTICLES, PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS, OTHER_COMMON_WORDS];
  return isAuxiliary(word) || wordSets.some((wordSet) => wordSet.has(word));
}

function isVerbForm(word: string): boolean {
  return isBaseVerb(word) || isGerund(word) || findBaseForm(word) !== null;
}

function capitalizeTitledName(match: string, title: string, name: string): string {
  return isFunctionWord(name) || findBaseForm(name) ? match : `${capitalizeText(title)} ${capitalizeText(name)}`;
}

/** Repairs quick typing: "mom & dr. lee" becomes "Mom and Dr. Lee". */
export function tidyFragment(fragment: string): string {
  const isAllCapitals = /^[^\p{Ll}]*$/u.test(fragment) && /[A-Z]{5}|[A-Z]{2} [A-Z]{2}|^(?:MOM|MUM|DAD)$/.test(fragment);
  return (isAllCapitals ? fragment.toLowerCase() : fragment)
    .replace(/ [&+] /g, ' and ')
    .replace(/\bw\/ /gi, 'with ')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(/\b(do|does|did|is|ca|wo|has)nt\b/gi, "$1n't")
    .replace(/(?<=^| )im(?= )/gi, "I'm")
    .replace(/(?<=^| )i(?=[ '’]|$)/g, 'I')
    .replace(/\b(it)s(?= (?:too|so|very|really|a|not|loud|time|over|done|ok|okay)\b)/gi, '$1 is')
    .replace(/\bipad\b/gi, 'iPad')
    .replace(/\b(?:ymca|mri|eeg|ekg|tsa)\b/gi, (acronym) => acronym.toUpperCase())
    .replace(FAMILY_POSSESSIVE, "$1's")
    .replace(FAMILY_NAME, capitalizeText)
    .replace(TITLED_NAME, capitalizeTitledName);
}

/** Undoes the keyboard's automatic capital, for use in mid-sentence. A word that may be a name keeps it. */
export function lowercaseOpening(fragment: string): string {
  const word = /^[A-Z][a-z-]*\b/.exec(fragment)?.[0].toLowerCase() ?? '';
  const isCommonWord =
    isVerbForm(word) ||
    isModifier(word) ||
    isKnownNoun(word) ||
    isKnownNoun(word.replace(/s$/, '')) ||
    FEELING_WORD.test(word);
  const opensName = /^\S+ (?!I\b|Mom|Mum|Dad|Grand|Dr|Mr|Ms)[A-Z]/.test(fragment);
  const isLowercase = word !== 'i' && (isFunctionWord(word) || (isCommonWord && !opensName));
  return isLowercase ? word + fragment.slice(word.length) : fragment;
}

/** Returns the determiner for the noun phrase that opens `words`, if it needs one and its last word is certain. */
function findMissingDeterminer(words: string[]): string | undefined {
  if (words[0] === 'first' && /^(?:day|time|night|week)$/.test(words[1] ?? '')) {
    return 'my';
  }
  const endIndex = words.findIndex((word) => !isModifier(word) && !isKnownNoun(word));
  const phrase = endIndex === -1 ? words : words.slice(0, endIndex);
  const nextWord = words[phrase.length] ?? ',';
  if (/['’]s$/.test(nextWord)) {
    return findDeterminer(nextWord.slice(0, -2));
  }
  const headNoun = phrase.at(-1) ?? '';
  const isPredicate = findBaseForm(nextWord) !== null && !isModifier(headNoun) && !isKnownNoun(nextWord.slice(0, -1));
  if (!isFunctionWord(nextWord) && !isPredicate && /\w/.test(nextWord) && !/^(?:cut|\w+ed)$/.test(nextWord)) {
    return undefined;
  }
  const isNewThing = phrase[0] === 'new' && isKnownNoun(headNoun);
  if (isNewThing) {
    return isPluralNoun(headNoun) ? undefined : 'a';
  }
  const determiner = findDeterminer(headNoun);
  if (determiner && /^(?:first|favou?rite)$/.test(phrase[0] ?? '')) {
    return 'my';
  }
  return determiner === 'a' && /^[aeiox]/.test(phrase[0] ?? '') ? 'an' : determiner;
}

function canPrecedeNounPhrase(word: string | undefined, previousWord: string): boolean {
  if (word === undefined || PREPOSITIONS.has(word) || ['up', 'off', 'down'].includes(word)) {
    return true;
  }
  if (/^(?:gets|goes|turns|looks|feels|sounds)$/.test(word)) {
    return false;
  }
  if (word === 'and') {
    return isKnownNoun(previousWord) || isPluralNoun(previousWord);
  }
  return (
    isVerbForm(word) && !isModifier(word) && !DETERMINERS.has(previousWord) && (!isKnownNoun(word) || word === 'visit')
  );
}

/** Restores the determiners of note-style text: "dentist counts teeth" becomes "the dentist counts my teeth". */
export function insertDeterminers(fragment: string): string {
  const tokens = fragment.split(/(?=[ ,])/);
  const words = tokens.map((token) => token.trim());
  // "My" would be wrong in "she opens mouth".
  const isThirdPerson = /\b(?:he|she|him|his|her)\b|\[name\]/i.test(fragment);
  return tokens
    .map((token, index) => {
      const opensPhrase = canPrecedeNounPhrase(words[index - 1], words[index - 2] ?? '');
      const isSecondAction = words[index - 1] === 'and' && isBaseVerb(words[index] ?? '');
      const isFixedPhrase = FIXED_PHRASE.test(`${words[index - 1]} ${words[index]}`);
      const determiner =
        opensPhrase && !isSecondAction && !isFixedPhrase ? findMissingDeterminer(words.slice(index)) : undefined;
      return determiner && !(determiner === 'my' && isThirdPerson) ? token.replace(/^ ?/, `$&${determiner} `) : token;
    })
    .join('');
}
