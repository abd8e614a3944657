/** Offsets into the result of `joinSpokenLines`. `end` is exclusive. */
export interface WordRange {
  start: number;
  end: number;
}

interface LineSegments {
  before: string;
  word: string;
  after: string;
}

const LINE_SEPARATOR = '\n';

export function joinSpokenLines(lines: string[]): string {
  return lines.join(LINE_SEPARATOR);
}

/** Splits each line around the part that `wordRange` covers. `word` is empty in every other line. */
export function splitLinesAtWord(lines: string[], wordRange: WordRange | null): LineSegments[] {
  const { start, end } = wordRange ?? { start: 0, end: 0 };
  const segments: LineSegments[] = [];
  let lineOffset = 0;
  for (const line of lines) {
    const wordStart = Math.max(start - lineOffset, 0);
    const wordEnd = Math.max(end - lineOffset, wordStart);
    segments.push({
      before: line.slice(0, wordStart),
      word: line.slice(wordStart, wordEnd),
      after: line.slice(wordEnd),
    });
    lineOffset += line.length + LINE_SEPARATOR.length;
  }
  return segments;
}
