import { findBaseForm, isBaseVerb } from '../../sentences/verbs.ts';
import { capitalizeText, joinAlternatives } from '../../sentences/words.ts';
import { findDeterminer } from './nouns.ts';
import { isCommonWord, isFunctionWord } from './word-classes.ts';

/** A family word used as a name: "mom", but not "my mom". */
const FAMILY_NAME = new RegExp(
  `(?<!(?:\\b(?:my|his|her|our|their|your|the|a|new|step)|['’]s)[ -](?:\\w+ (?:and|or) )?)\\b${joinAlternatives(`
    mom, mommy, mum, mummy, mama, dad, daddy, papa, grandma, grandpa, granny, grandad, nana
  `)}\\b`,
  'g',
);
/** A person with a final "s", and the next word: "dads hand". */
const PERSON_BEFORE_WORD = /\b(mom|mum|dad|grandma|grandpa|nana|dentist|doctor|teacher|friend)s(?= (\w+))/gi;
/** Someone's home without its apostrophe: "at nanas". */
const FAMILY_HOME = /(?<=\b(?:at|to) )(mom|mum|dad|grandma|grandpa|nana)s$/i;
/** A title and the next word: "dr. lee", "with aunt jo". "I miss school" has no title. */
const TITLED_NAME = /\b((?:dr|mrs?|ms)\b\.?|(?<=^|, |and |with )(?:miss|aunt|auntie|uncle|coach|nurse)\b) ?(\p{L}+)/giu;
const WEEKDAY = /\b(?:mon|tues|wednes|thurs|fri|satur|sun)day/g;
/** In text without a lower-case letter, tells Caps Lock ("FIRE DRILL") from an acronym ("MRI"). */
const CAPITALIZED_WORDS = /[A-Z]{5}|[A-Z]{2} [A-Z]{2}|^(?:MOM|MUM|DAD)$/;
/** "its too loud", but not "its tail". */
const ITS_AS_VERB = /\b(it)s(?= (?:too|so|very|really|just|only|an?|the|my|not|loud|time|over|done|ok|okay)\b)/gi;
/** The second word has a capital too: "Park Road", but not "Call Mom". */
const NAME_OPENING = /^\S+ (?!I\b|Mom|Mum|Dad|Grand|Dr|Mr|Ms)[A-Z]/;

/** "Dads hand" is a possessive, but "friends play" is a plural. */
function restorePossessive(match: string, person: string, nextWord: string): string {
  const noun = nextWord.toLowerCase();
  const isPossession = ['hand', 'lap'].includes(noun) || (findDeterminer(noun) !== undefined && !isBaseVerb(noun));
  return isPossession ? `${person}'s` : match;
}

function capitalizeTitledName(match: string, title: string, name: string): string {
  const isVerb = findBaseForm(name) !== null || /^(?:[Nn]urse|[Cc]oach) [a-z]+s$/.test(match);
  return isFunctionWord(name) || isVerb ? match : `${capitalizeText(title)} ${capitalizeText(name)}`;
}

/** Repairs quick typing: "mom & dr. lee" becomes "Mom and Dr. Lee". */
export function tidyFragment(fragment: string): string {
  const isAllCapitals = /^[^\p{Ll}]*$/u.test(fragment) && CAPITALIZED_WORDS.test(fragment);
  return (isAllCapitals ? fragment.toLowerCase() : fragment)
    .replace(/ [&+] /g, ' and ')
    .replace(/\bw\/ /gi, 'with ')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(/\b(do|does|did|is|ca|wo|has)nt\b/gi, "$1n't")
    .replace(/(?<=^| )im(?= )/gi, "I'm")
    .replace(/(?<=^| )i(?=[ '’]|$)/g, 'I')
    .replace(ITS_AS_VERB, '$1 is')
    .replace(/\bipad\b/gi, 'iPad')
    .replace(/\b(?:ymca|mri|eeg|ekg|tsa)\b/gi, (acronym) => acronym.toUpperCase())
    .replace(PERSON_BEFORE_WORD, restorePossessive)
    .replace(FAMILY_HOME, "$1's")
    .replace(WEEKDAY, capitalizeText)
    .replace(FAMILY_NAME, capitalizeText)
    .replace(TITLED_NAME, capitalizeTitledName);
}

/** Undoes the keyboard's automatic capital, for use in mid-sentence. A word that may be a name keeps it. */
export function lowercaseOpening(fragment: string): string {
  const word = /^[A-Z][a-z-]*\b/.exec(fragment)?.[0].toLowerCase() ?? '';
  const isLowercase = word !== 'i' && (isFunctionWord(word) || (isCommonWord(word) && !NAME_OPENING.test(fragment)));
  return isLowercase ? word + fragment.slice(word.length) : fragment;
}
