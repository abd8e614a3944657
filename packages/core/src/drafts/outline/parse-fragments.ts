import { getMainClause, isImperative, isPluralNoun, isStatement } from '../../sentences/clauses.ts';
import { DEGREE_ADVERBS, FEELING } from '../../sentences/feeling-words.ts';
import { rewriteInFirstPerson } from '../../sentences/first-person.ts';
import { DETERMINERS, PREPOSITIONS } from '../../sentences/function-words.ts';
import { normalizeSentence } from '../../sentences/normalize-sentence.ts';
import { splitSentences } from '../../sentences/split-sentences.ts';
import { findBaseForm, isAuxiliary, isBaseVerb, isGerund } from '../../sentences/verbs.ts';
import { collapseWhitespace } from '../../sentences/words.ts';
import { HARD_SUGGESTIONS, HELP_SUGGESTIONS } from '../answer-suggestions.ts';
import { isKnownNoun, isModifier } from './nouns.ts';
import { softenCommands } from './soften-commands.ts';
import { insertDeterminers, lowercaseOpening, tidyFragment } from './tidy-fragment.ts';

export type FragmentKind =
  | 'statement' // "the chair tips back"
  | 'action' // "sit in the chair"
  | 'condition' // "when it is loud"
  | 'location' // "at school"
  | 'feeling' // "scared of needles"
  | 'quality' // "too loud"
  | 'noun' // "the noise", "waiting in line"
  | 'unknown';

/** Part of an answer, cased for use in mid-sentence and without a final period. */
export interface Fragment {
  kind: FragmentKind;
  text: string;
}

const MAX_ITEMS_PER_SENTENCE = 3;
const NON_ANSWER = /^(?:n\/?a|none|nothing|no|idk|tbd|not sure|(?:i )?don['’]?t know|[\s\p{P}]*)\.?$/iu;
const SEQUENCE_WORD =
  /^(?:(?:and )?then|and|first(?! day| time| visit| aid)|next(?! to| week| time| year)|after that|finally|lastly|last(?=,)|also|step \d+)[,:]? (?=\S)/i;
const FEELING_OPENING = new RegExp(
  `^${DEGREE_ADVERBS}(?!calm|cross)${FEELING}(?:$|,| (?:of|about|by|when|if|and|or|in|at|that|to|with)\\b)`,
);
const QUALITY_OPENING = new RegExp(
  `^${DEGREE_ADVERBS}(?:loud|noisy|bright|busy|crowded|dark|cold|hot|itchy|smelly|scary|boring|long)(?:$|,| and | in )`,
);
/** Verbs that open a note about the child, with the subject left out: "hates the noise". */
const SUBJECTLESS_VERB =
  /^(?:(?:really|sometimes|often|usually|rarely) )?(hates?|loves?|likes|dislikes|wants?|needs?|gets|feels|cries|screams|runs|covers|sits|worries|struggles|refuses|prefers|has|is|doesn['’]t|does(?= not)|don['’]t|can['’]t|cannot|won['’]t|might|may|can)(?= |$)/i;
const FIRST_PERSON_VERBS: Record<string, string> = { has: 'have', is: 'am', "doesn't": "don't", 'doesn’t': 'don’t' };
const SUGGESTIONS = new Set([...HARD_SUGGESTIONS, ...HELP_SUGGESTIONS].map((label) => label.toLowerCase()));

function isNounPhrase(words: string[], text: string): boolean {
  const [firstWord = ''] = words;
  const endIndex = words.findIndex((word) => PREPOSITIONS.has(word) || word === 'and');
  const headNoun = (endIndex === -1 ? words.at(-1) : words[endIndex - 1]) ?? '';
  const opensWithName = /^(?:Mom|Mum|Dad|Gran|Nana|Dr\b|Mrs?\b|Ms\b|\S+['’]s )/.test(text);
  return DETERMINERS.has(firstWord) || opensWithName || isKnownNoun(headNoun) || isPluralNoun(headNoun);
}

/** Whether a verb opens a compound noun ("swim class") or stands alone as a noun ("shower"). */
function isCompoundNoun([firstWord = '', secondWord]: string[]): boolean {
  if (secondWord === undefined) {
    return isKnownNoun(firstWord);
  }
  return (
    /^(?:class|lessons?|time|practice|day|date|party|corner|room|music|chart)$/.test(secondWord) && firstWord !== 'play'
  );
}

function detectKind(text: string): FragmentKind {
  const sentence = normalizeSentence(text);
  const words = sentence.replaceAll(',', '').split(' ');
  const [firstWord = '', secondWord = ''] = words;
  if (/^(?:when|if|while) /.test(sentence) || PREPOSITIONS.has(firstWord)) {
    const mainClause = getMainClause(sentence);
    if (isStatement(mainClause) && !sentence.startsWith(`${firstWord} ${mainClause}`)) {
      return 'statement';
    }
    return PREPOSITIONS.has(firstWord) ? 'location' : 'condition';
  }
  if (FEELING_OPENING.test(sentence)) {
    return 'feeling';
  }
  if (QUALITY_OPENING.test(sentence)) {
    return 'quality';
  }
  if (isImperative(sentence) && !isCompoundNoun(words)) {
    return 'action';
  }
  if (isGerund(firstWord === 'not' ? secondWord : firstWord)) {
    return /^[^,]{0,60}?(?<!what|that|who|it|he|she|i) (?:is|can|may|will|helps|hurts|makes|feels)\b/.test(sentence) &&
      isStatement(sentence)
      ? 'statement'
      : 'noun';
  }
  // "Hand dryers" and "big hugs" end in a plural noun; "dad waits" ends in a verb.
  const endsInPluralNoun =
    !words.some(isAuxiliary) &&
    words.length <= 3 &&
    (isModifier(words.at(-2) ?? '') || isBaseVerb(words.at(-2) ?? '')) &&
    !isStatement(words.slice(0, -1).join(' '));
  if (isStatement(sentence.replace(/^(?:sometimes|usually|maybe|today|now|\S+ and) /, '')) && !endsInPluralNoun) {
    return 'statement';
  }
  return isNounPhrase(words, text) ? 'noun' : 'unknown';
}

function restoreSubject(text: string): string {
  const verb = SUBJECTLESS_VERB.exec(text)?.[1]?.toLowerCase();
  if (verb === undefined || text.endsWith('?')) {
    return text;
  }
  const firstPersonVerb = FIRST_PERSON_VERBS[verb] ?? findBaseForm(verb) ?? verb.replace(/s$/, '');
  return text.replace(
    SUBJECTLESS_VERB,
    (opening) => `I ${opening.slice(0, -verb.length).toLowerCase()}${firstPersonVerb}`,
  );
}

function parseFragment(source: string): Fragment {
  const softenedText = softenCommands(tidyFragment(source).replace(SEQUENCE_WORD, ''));
  const text = lowercaseOpening(restoreSubject(rewriteInFirstPerson(softenedText) ?? softenedText));
  const kind = detectKind(text);
  if (kind === 'action') {
    // With a subject in front, the verb is not taken for a noun.
    return { kind, text: insertDeterminers(`I ${text}`).slice('I '.length) };
  }
  return { kind, text: insertDeterminers(text) };
}

function splitAnswer(answer: string): string[] {
  return splitSentences(answer)
    .map((sentence) => collapseWhitespace(sentence).replace(/(?<!\.\p{L})[ .,;:!]+$/u, ''))
    .filter((sentence) => !NON_ANSWER.test(sentence));
}

/** Parses each sentence of an answer. */
export function parseFragments(answer: string): Fragment[] {
  return splitAnswer(answer).map(parseFragment);
}

function splitListItems(sentence: string): string[] {
  const items: string[] = [];
  for (const part of sentence.split(/[,;] |[,;](?=\p{L})/u).filter((text) => text.trim() !== '')) {
    const previousItem = items.at(-1);
    const followsClause =
      previousItem !== undefined && ['statement', 'condition', 'location'].includes(parseFragment(previousItem).kind);
    const isDependent =
      /^(?:especially|like|but|so|because|which|e\.g|["“])/i.test(part) ||
      /^(?:sometimes|usually|often)$|["“]/i.test(previousItem ?? '');
    if (
      previousItem !== undefined &&
      (followsClause || isDependent) &&
      !SUGGESTIONS.has(part.toLowerCase()) &&
      !SUBJECTLESS_VERB.test(part)
    ) {
      items[items.length - 1] = `${previousItem}, ${part}`;
    } else {
      items.push(part.trim());
    }
  }
  return items;
}

export function joinList(items: string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length < 2 || /^or |^\S+(?: \S+)? and /.test(lastItem)) {
    return items.join(', ');
  }
  return `${items.slice(0, -1).join(', ')} and ${lastItem}`;
}

/** Parses an answer that may be a comma-separated list. Neighbouring items of one kind become one fragment. */
export function parseListFragments(answer: string): Fragment[] {
  const groups: { kind: FragmentKind; texts: string[] }[] = [];
  for (const { kind, text } of splitAnswer(answer).flatMap(splitListItems).map(parseFragment)) {
    const group = groups.at(-1);
    if (group?.kind === kind && kind !== 'statement' && group.texts.length < MAX_ITEMS_PER_SENTENCE) {
      group.texts.push(text);
    } else {
      groups.push({ kind, texts: [text] });
    }
  }
  return groups.map(({ kind, texts }) => ({ kind, text: joinList(texts) }));
}
