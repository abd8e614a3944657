import { capitalizeText } from '../../sentences/words.ts';
import { COMMON_WORD_NAMES } from '../../story/reader-name-words.ts';
import { joinList, parseFragments, type Fragment } from './parse-fragments.ts';
import { completeSentence } from './sentence-frames.ts';
import { isCommonWord, isFunctionWord } from './word-classes.ts';

const READER_ALONE = /^(?:(?:just |only )?(?:me|myself|I)|nobody|no one)$/i;
/** One person, despite the comma: "Dr. Lee, the dentist". */
const NAME_WITH_ROLE = /^((?:Dr|Mrs?|Ms)\.? \S+), ((?:the|my) \w+)$/;
/** A lower-case phrase that ends like a job: "optician" and "dog walker", but not "oliver". */
const JOB = /^(?:[a-z]+ )?[a-z]+(?:ist|cian)$|^[a-z]+ [a-z]{4,}[eo]r$/;

/** "Mom and I" is a list of people, although it ends in a subject. */
function isSentence({ kind, text }: Fragment): boolean {
  return kind === 'statement' && !/(?:^| )I$/.test(text);
}

function listPersons(fragments: Fragment[]): Fragment[] {
  return fragments
    .filter((fragment) => !isSentence(fragment))
    .flatMap(({ text }) => text.replace(NAME_WITH_ROLE, '$1 ($2)').split(/,? and |, /))
    .flatMap(parseFragments);
}

function isEverydayWord(word: string): boolean {
  return isFunctionWord(word) || isCommonWord(word);
}

/** One or two words, none of them an everyday word: "sam", "Grandpa joe". */
function isName({ kind, text }: Fragment): boolean {
  const words = text.split(' ');
  const mayBeName = kind === 'unknown' || /^\p{Lu}/u.test(text);
  return mayBeName && words.length <= 2 && !words.some(isEverydayWord) && !JOB.test(text);
}

function formatPerson(person: Fragment): string {
  const { kind, text } = person;
  if (isName(person)) {
    return text.split(' ').map(capitalizeText).join(' ');
  }
  return kind === 'unknown' && JOB.test(text) ? `the ${text}` : text;
}

/** Capitalizes each word of `steps` that is a name in `people`. */
export function capitalizeNames(steps: string[], people: string[]): string[] {
  const names = listPersons(people.flatMap(parseFragments))
    .filter(isName)
    .map(({ text }) => text.toLowerCase())
    .filter((name) => !isEverydayWord(name) && !COMMON_WORD_NAMES.has(name));
  return steps.map((step) => step.replace(/\p{L}+/gu, (word) => (names.includes(word) ? capitalizeText(word) : word)));
}

export function describePeople(people: string[]): string[] {
  const fragments = people.flatMap(parseFragments);
  const persons = listPersons(fragments);
  const names = persons.filter(({ text }) => !READER_ALONE.test(text)).map(formatPerson);
  // With nobody before it to refer to, "his sister" is the reader's.
  const others = names.map((name, index) => (index === 0 ? name.replace(/^(?:his|her) /, 'my ') : name));
  const subjects = others.length < persons.length ? [...others, 'I'] : others;
  const presence = others.length > 0 ? `${joinList(subjects)} will be there` : 'It will be just me';
  const statements = fragments.filter(isSentence).map(({ text }) => text);
  return [...(persons.length > 0 ? [presence] : []), ...statements].map(completeSentence);
}
