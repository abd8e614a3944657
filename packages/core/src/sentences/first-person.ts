import { PREPOSITIONS, SUBORDINATORS } from './function-words.ts';
import { maskQuotations } from './quotations.ts';
import { findBaseForm, isAuxiliary, isBaseVerb } from './verbs.ts';
import { capitalizeText, createWordSet } from './words.ts';

const SECOND_PERSON = /\b(?<!thank[ -])you(?: are\b| were\b|['’]?(?:re|ll|ve|d)|rself|rs?)?\b/gi;
const FIRST_PERSON_FORMS: Record<string, string> = {
  your: 'my',
  yours: 'mine',
  yourself: 'myself',
  'you are': 'I am',
  'you were': 'I was',
  youre: 'I am',
  youll: 'I will',
  youve: 'I have',
  youd: 'I’d',
};
const CLAUSE_OPENERS = createWordSet(`
  and but or then now soon first next last later today tomorrow sometimes maybe that before after as day time
`);
/** A question, a second speaker, or a verb that would no longer agree with its subject. */
const UNSAFE_CONTEXT =
  /\?|\b(?:I|me|my|we|us|yourselves|you (?:all|both|two|guys|and|(?:\w+ are|aren|weren))|of you|and you are)\b/i;

/** Chooses between the subject and the object form of a bare "you". Returns null where either could be meant. */
function choosePronoun(textBefore: string, textAfter: string): string | null {
  const previousWord = /(\w+) $/.exec(textBefore.slice(-20))?.[1]?.toLowerCase();
  const nextWord = /^ (\w+)/.exec(textAfter)?.[1]?.toLowerCase();
  if (nextWord === undefined) {
    return 'me';
  }
  if (previousWord === undefined || SUBORDINATORS.has(previousWord) || CLAUSE_OPENERS.has(previousWord)) {
    return 'I';
  }
  if (PREPOSITIONS.has(previousWord)) {
    return 'me';
  }
  if (isAuxiliary(nextWord) || /^(?:know|think|say|hope|mean)s?$/.test(previousWord)) {
    return /^(?:help|let|make)s?$/.test(previousWord) ? 'me' : 'I';
  }
  return isBaseVerb(previousWord) || findBaseForm(previousWord) ? 'me' : null;
}

/** Rewrites "You wash your hands" as "I wash my hands", outside quotations. Returns null where that is not safe. */
export function rewriteInFirstPerson(text: string): string | null {
  const narration = maskQuotations(text);
  if (UNSAFE_CONTEXT.test(narration)) {
    return null;
  }
  let rewrite = '';
  let copiedLength = 0;
  for (const match of narration.matchAll(SECOND_PERSON)) {
    const endIndex = match.index + match[0].length;
    const form = match[0].toLowerCase().replace(/['’]/, '');
    const pronoun = FIRST_PERSON_FORMS[form] ?? choosePronoun(text.slice(0, match.index), text.slice(endIndex));
    if (pronoun === null) {
      return null;
    }
    rewrite += text.slice(copiedLength, match.index) + (match.index === 0 ? capitalizeText(pronoun) : pronoun);
    copiedLength = endIndex;
  }
  return rewrite + text.slice(copiedLength);
}
