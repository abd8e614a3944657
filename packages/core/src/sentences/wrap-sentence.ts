import { STORY_LIMITS } from '../story/limits.ts';

/** In order of preference. A text is broken after the match. */
const BREAK_PATTERNS = [
  /[.!?]["”]?\s|[。！？]/g,
  /[,;:،]["”]?\s|\s[–—-]\s|[，、；：—]/g,
  /\s(?=(?:and|but|or|so|because|then|when|while|until) )/gi,
  /\s/g,
];

// Hermes has no Intl.Segmenter. This covers flags, combining marks, skin tones, tag sequences and joined emoji,
// and keeps the reader name placeholder whole.
const GRAPHEME =
  /\[name\]|[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}]|\u200d[^]){0,15}/gu;
const MAX_GRAPHEME_LENGTH = 48;

function findLastMatchEnd(text: string, pattern: RegExp, maxIndex: number): number {
  const endIndexes = [...text.matchAll(pattern)].map((match) => match.index + match[0].length);
  return endIndexes.findLast((endIndex) => endIndex <= maxIndex) ?? 0;
}

function findBreakIndex(text: string, maxLength: number): number {
  const start = text.slice(0, maxLength + MAX_GRAPHEME_LENGTH);
  for (const pattern of BREAK_PATTERNS) {
    const breakIndex = findLastMatchEnd(start, pattern, maxLength);
    if (breakIndex > maxLength / 2) {
      return breakIndex;
    }
  }
  return findLastMatchEnd(start, GRAPHEME, maxLength);
}

/** Breaks `text` into pieces of at most `maxLength` code units. Only the whitespace at a break is removed. */
export function wrapText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) {
    return [text];
  }
  const pieces: string[] = [];
  let remainder = text.trim();
  while (remainder.length > maxLength) {
    const breakIndex = findBreakIndex(remainder, maxLength);
    pieces.push(remainder.slice(0, breakIndex).trimEnd());
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return [...pieces, remainder];
}

/** Breaks a sentence that exceeds `STORY_LIMITS.sentenceLength`, at a clause or word boundary where there is one. */
export function wrapSentence(text: string): string[] {
  return wrapText(text, STORY_LIMITS.sentenceLength);
}
