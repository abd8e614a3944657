import { rewriteInFirstPerson } from '../../sentences/first-person.ts';
import { splitSentences } from '../../sentences/split-sentences.ts';
import { findBaseForm } from '../../sentences/verbs.ts';
import { collapseWhitespace, joinAlternatives } from '../../sentences/words.ts';
import { HARD_SUGGESTIONS, HELP_SUGGESTIONS } from '../answer-suggestions.ts';
import { detectFragmentKind, type FragmentKind } from './detect-fragment-kind.ts';
import { insertDeterminers } from './insert-determiners.ts';
import { softenCommands } from './soften-commands.ts';
import { lowercaseOpening, tidyFragment } from './tidy-fragment.ts';

/** Part of an answer, cased for use in mid-sentence and without a final period. */
export interface Fragment {
  kind: FragmentKind;
  text: string;
}

const MAX_ITEMS_PER_SENTENCE = 3;
/** "n/a", "nothing really", or punctuation alone. */
const NON_ANSWER =
  /^(?:(?:n\/?a|none|nothing|idk|tbd|no idea|not sure|(?:i )?don['’]?t know)(?: really| much| yet)?|[\s\p{P}]*)$/iu;
/** Spares the last period of "8 p.m." The bound keeps the search linear. */
const TRAILING_PUNCTUATION = /(?<!\.\p{L})[ .,;:!]{1,120}$/u;
/** The outline adds its own. */
const SEQUENCE_WORD = new RegExp(
  `^${joinAlternatives(`
    (?:and )?then, and, first(?=,| (?:I|we|you|s?he|the) ), next(?! to| week| time| year), after that, finally, lastly,
    last(?=,), also, step \\d+:
  `)},? (?=\\S)`,
  'i',
);
/** Opens a note about the child that leaves out the subject: "hates the noise". */
const SUBJECTLESS_VERB = new RegExp(
  `^((?:really|sometimes|often|usually|rarely|only) )?(${joinAlternatives(`
    hates?, loves?, likes, dislikes, wants?, needs?, gets, feels, cries, screams, runs, covers, sits, eats, worries,
    struggles, refuses, prefers, has, is, doesn['’]t, does(?= not), don['’]t, can['’]t, cannot, won['’]t, might, may,
    can
  `)})(?= |$)`,
  'i',
);
/** "hides" in "gets angry and hides". */
const SECOND_VERB =
  /(?<= (?:and|or|then) )(?:throws|hits|kicks|bites|cries|screams|yells|runs|hides|covers|gets|wants|refuses)\b/g;
const FIRST_PERSON_VERBS: Record<string, string> = { has: 'have', is: 'am', "doesn't": "don't", 'doesn’t': 'don’t' };
const SUGGESTIONS = new Set([...HARD_SUGGESTIONS, ...HELP_SUGGESTIONS]);
const DEPENDENT_OPENING = /^(?:especially|like|but|so|because|which|e\.g|["“])/i;
const UNFINISHED_ITEM = /^(?:sometimes|usually|often)$|["“(]/i;

function restoreSubject(text: string): string {
  if (/^(?:all )?(?:done|finished)$/i.test(text)) {
    return `I am ${text.toLowerCase()}`;
  }
  const [opening, adverb = '', verb = ''] = SUBJECTLESS_VERB.exec(text.toLowerCase()) ?? [];
  if (opening === undefined || text.endsWith('?')) {
    return text;
  }
  if (/^(?:might|may|can) (?:be|hurt|take|sting|tickle)\b/i.test(text)) {
    return `it ${opening}${text.slice(opening.length)}`;
  }
  const firstPersonVerb = FIRST_PERSON_VERBS[verb] ?? findBaseForm(verb) ?? verb.replace(/s$/, '');
  const remainder = text.slice(opening.length).replace(SECOND_VERB, (word) => findBaseForm(word) ?? word);
  return `I ${adverb}${firstPersonVerb}${remainder}`;
}

function parseFragment(source: string): Fragment {
  const softenedText = softenCommands(tidyFragment(source).replace(SEQUENCE_WORD, ''));
  const text = lowercaseOpening(restoreSubject(rewriteInFirstPerson(softenedText) ?? softenedText));
  const kind = detectFragmentKind(text);
  if (kind === 'action') {
    // With a subject in front, the verb is not taken for a noun.
    return { kind, text: insertDeterminers(`I ${text}`).slice('I '.length) };
  }
  // Text of an unknown kind is shown as typed, since its grammar is not understood.
  return { kind, text: kind === 'unknown' ? text : insertDeterminers(text) };
}

function splitAnswer(answer: string): string[] {
  return splitSentences(answer)
    .map((sentence) => collapseWhitespace(sentence).replace(TRAILING_PUNCTUATION, ''))
    .filter((sentence) => !NON_ANSWER.test(sentence));
}

/** Parses each sentence of an answer. */
export function parseFragments(answer: string): Fragment[] {
  return splitAnswer(answer).map(parseFragment);
}

/** Whether the comma before `part` is inside an item, as in "when it is loud, I hide" or "she likes a, b and c". */
function continuesItem(item: string, part: string, sentence: string): boolean {
  if (SUGGESTIONS.has(part) || SUBJECTLESS_VERB.test(part)) {
    return false;
  }
  if (DEPENDENT_OPENING.test(part) || UNFINISHED_ITEM.test(item)) {
    return true;
  }
  const { kind } = parseFragment(item);
  if (kind === 'condition' || kind === 'location') {
    return parseFragment(part).kind === 'statement';
  }
  return kind === 'statement' && /,.* (?:and|or) /.test(sentence);
}

function splitListItems(sentence: string): string[] {
  const items: string[] = [];
  for (const part of sentence.split(/ ?[,;](?!\d) ?/).filter((text) => text !== '')) {
    const previousItem = items.at(-1);
    if (previousItem !== undefined && continuesItem(previousItem, part, sentence)) {
      items[items.length - 1] = `${previousItem}, ${part}`;
    } else {
      items.push(part);
    }
  }
  return items;
}

export function joinList(items: string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2 || /^or |^\S+(?: \S+)? (?:and|or) /.test(lastItem)) {
    return items.join(', ');
  }
  return `${items.slice(0, -1).join(', ')} and ${lastItem}`;
}

function isThing(kind: FragmentKind): boolean {
  return kind === 'noun' || kind === 'unknown';
}

function canShareSentence(kind: FragmentKind, otherKind: FragmentKind): boolean {
  return (kind === otherKind && kind !== 'statement') || (isThing(kind) && isThing(otherKind));
}

function parseList(sentence: string): Fragment[] {
  const groups: { kind: FragmentKind; texts: string[] }[] = [];
  for (const { kind, text } of splitListItems(sentence).map(parseFragment)) {
    const group = groups.at(-1);
    if (group && canShareSentence(group.kind, kind) && group.texts.length < MAX_ITEMS_PER_SENTENCE) {
      group.texts.push(text);
      group.kind = group.kind === kind ? kind : 'unknown';
    } else {
      groups.push({ kind, texts: [text] });
    }
  }
  return groups.map(({ kind, texts }) => ({ kind, text: joinList(texts) }));
}

/** Parses an answer that may be a comma-separated list. Neighbouring items of one kind become one fragment. */
export function parseListFragments(answer: string): Fragment[] {
  return splitAnswer(answer).flatMap(parseList);
}
