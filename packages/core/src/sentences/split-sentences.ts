import { hasListMarker, removeListMarker } from './list-marker.ts';
import { maskQuotations } from './quotations.ts';
import { createWordSet, joinAlternatives } from './words.ts';

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const TERMINATOR = '[.!?…‼⁉。｡！？؟۔।॥።։။។]+|(?<=\\p{sc=Greek})[;\\u037e]';
const CLOSING_MARKS = `(?:["'”’)\\]」』）]|\\s?»|“(?!\\S))*`;
const TRAILING_EMOJI = '(?:\\s?(?:\\p{Extended_Pictographic}[\\p{Emoji_Modifier}\\ufe0f\\u200d]*|[:;]-?[()D](?!\\S)))*';
/** A candidate ending, such as `!” 🎉`. Group 1 is the terminator, and group 2 holds the closing marks. */
const SENTENCE_END = new RegExp(`((?:\\. ){2,3}\\.|${TERMINATOR})(${CLOSING_MARKS})${TRAILING_EMOJI}`, 'gu');
const INLINE_ITEM_NUMBER = /\s\d{1,2}[.)]\s(?=\p{L})/gu;
const CONTEXT_LENGTH = 60;

/** Abbreviations that usually precede a name. */
const TITLES = createWordSet(`
  mr mrs ms mx dr drs prof st mt ft rev fr jr sgt capt lt sr sra srta dra mme mlle hr sig dott dhr mevr ул
`);
/** Abbreviations that do not end a sentence. */
const CONNECTING_ABBREVIATIONS = createWordSet('e.g eg i.e ie vs approx cf incl esp z.b bzw ca p.ej ej');
/** Abbreviations that end a sentence if a capital letter follows. */
const FINAL_ABBREVIATIONS = createWordSet(`
  a.m p.m p.e t.v o.k etc usw ave rd blvd ln dept appt inc co ltd min mins sec secs hrs oz lb lbs tsp tbsp
  jan feb apr aug sep sept oct nov dec mon tue tues thu thur thurs fri
`);
/** Abbreviations that precede a number. */
const NUMBER_LABELS = createWordSet('no nr apt rm pg pp ch vol fig ext mar jun jul');
/** After a title or an initial, these words start a new sentence; any other capitalised word is a name. */
const SENTENCE_OPENERS = createWordSet(`
  I We You He She It They There This That These Those The A An My Our His Her Their Then Next Now First Last Later Soon
  After Afterwards Before When While If Sometimes Today Some Everyone People Mom Mum Dad But And So At In On What Who
`);

const SPEECH_VERB = joinAlternatives(`
  says?, said, (?:ask|shout|call|yell|whisper|answer|cheer|wonder)(?:s|ed)?, repl(?:y|ies|ied), tells? (?:me|us)
`);
/** The speaker after a quotation, as in `"Is it my turn?" I ask.` */
const DIALOGUE_TAG = new RegExp(
  `^\\s(?:(?:Dr|Mrs?|Ms)\\. )?(?:[\\w[\\]]+ ){1,3}${SPEECH_VERB}(?: \\w+ly| (?:to )?(?:the |my )?\\w+)?(?:\\.|$|, [a-z])`,
);
const TIME_QUALIFIER = /^(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|[ECMP][SD]?T|GMT)$/;
/** As in "At 8 a.m. I leave." */
const OPENING_TIME = /(?:^|[.!?] )(?:at|by|around|after|before) [\d:]+ ?[ap]\.m$/i;
const INITIALS = /^(?:\p{L}\.)*[\p{Lu}\p{Ll}]$/u;
/** The text before the period of "am 3. Mai". */
const GERMAN_ORDINAL = /\b(?:(?<!\bi )am|im|vom|zum|zur|der|die|das|den|dem|mein\w*) \d{1,2}$/i;
/** A letter that is a label, not an initial: "Room B". */
const LETTER_LABEL = /\b(?:room|plan|gate|row|class|letter|vitamin|group) \w$/i;

function isFinalPeriod(textBefore: string, textAfter: string): boolean {
  const word = /[\p{L}\p{M}\p{N}.'’°]*$/u.exec(textBefore)?.[0] ?? '';
  const abbreviation = word.toLowerCase();
  const nextWord = /[\p{L}\p{N}]+\.?/u.exec(textAfter)?.[0] ?? '';
  if (CONNECTING_ABBREVIATIONS.has(abbreviation) || GERMAN_ORDINAL.test(textBefore) || OPENING_TIME.test(textBefore)) {
    return false;
  }
  if (FINAL_ABBREVIATIONS.has(abbreviation)) {
    return /^(?:\p{Lu}|(?:i|we)$)/u.test(nextWord) && !TIME_QUALIFIER.test(nextWord);
  }
  if (abbreviation === 'i' || LETTER_LABEL.test(textBefore)) {
    return true;
  }
  if (TITLES.has(abbreviation) || INITIALS.test(word)) {
    return SENTENCE_OPENERS.has(nextWord) || nextWord === 'i';
  }
  const isNumberLabel = NUMBER_LABELS.has(abbreviation) && /^\d/.test(nextWord);
  const isCounting = /^\d+$/.test(word) && /^\d+\.$/.test(nextWord);
  return !isNumberLabel && !isCounting;
}

/** Tells a forgotten space ("home.It stops") from a number, an address or an abbreviation. */
function isMissingSpace(textBefore: string, textAfter: string): boolean {
  return /(?:^|\s)\p{L}+\p{Ll}$/u.test(textBefore) && /^(?:\p{Lu}\p{Ll}|[IA][\s'’])/u.test(textAfter);
}

function isSentenceEnd(line: string, match: RegExpExecArray): boolean {
  const [ending, terminator = '', closingMarks = ''] = match;
  const endIndex = match.index + ending.length;
  const textBefore = line.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const textAfter = line.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (/[^.!?…]/.test(terminator)) {
    // Japanese continues a sentence after a quotation with the particle と or って.
    return closingMarks === '' || !/^[とっ]/.test(textAfter);
  }
  if (!/^\s/.test(textAfter) && !isMissingSpace(textBefore, textAfter)) {
    return false;
  }
  if (/…|\. ?\./.test(terminator)) {
    return /^\s*["“¿¡]?\p{Lu}/u.test(textAfter);
  }
  if (terminator === '.') {
    return /["”]/.test(closingMarks) || isFinalPeriod(textBefore, textAfter);
  }
  return closingMarks === '' || !(/^\s+\p{Ll}/u.test(textAfter) || DIALOGUE_TAG.test(textAfter));
}

function splitLine(line: string): string[] {
  const unquotedLine = maskQuotations(line);
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of line.matchAll(SENTENCE_END)) {
    const endIndex = match.index + match[0].length;
    const isInsideQuotation = unquotedLine[match.index] === '_' && unquotedLine[endIndex] === '_';
    if (match.index > 0 && !isInsideQuotation && isSentenceEnd(line, match)) {
      sentences.push(line.slice(startIndex, endIndex));
      startIndex = endIndex;
    }
  }
  return [...sentences, line.slice(startIndex)];
}

/** Splits "1. Sit down. 2. Open wide." at each consecutive item number, and removes the markers. */
function splitListItems(line: string): string[] {
  if (!hasListMarker(line)) {
    return [line.trim()];
  }
  const items: string[] = [];
  const firstNumber = parseInt(line, 10);
  let startIndex = 0;
  for (const match of line.matchAll(INLINE_ITEM_NUMBER)) {
    if (parseInt(match[0], 10) === firstNumber + items.length + 1 && /[.!?,;]/.test(line.charAt(match.index - 1))) {
      items.push(line.slice(startIndex, match.index));
      startIndex = match.index;
    }
  }
  return [...items, line.slice(startIndex)].map(removeListMarker);
}

/** Splits text in any language. A line break ends a sentence, list markers are dropped, and a quotation stays whole. */
export function splitSentences(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .flatMap(splitListItems)
    .flatMap(splitLine)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
