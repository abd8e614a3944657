// Android prints with JavaScript disabled, so text cannot be measured in the document. Its height is estimated here.
import { sumBy } from 'es-toolkit';
import type { Size } from './paper-size.ts';
import { LINE_HEIGHT, PARAGRAPH_GAP } from './print-layout.ts';

/** In em. A character is this wide, plus the `extraWidth` of each pattern that it matches. */
const BASE_CHARACTER_WIDTH = 0.52;
const WIDE_CHARACTERS = [
  { pattern: /\p{Lu}/gu, extraWidth: 0.15 },
  { pattern: /[mwжмфшщыю@%]/giu, extraWidth: 0.3 },
  // From Tamil on: the scripts of South India and East Asia, and symbols.
  { pattern: /[\u0b80-\u1dff\u2000-\u{10ffff}]/gu, extraWidth: 0.5 },
  { pattern: /\p{Extended_Pictographic}/gu, extraWidth: 0.25 },
];
/** The share of a line that is filled before a word wraps. */
const LINE_FILL_RATIO = 0.88;

export interface TextBlock {
  paragraphs: string[];
  fontSize: number;
}

function estimateWidthEm(text: string): number {
  const extraWidth = sumBy(WIDE_CHARACTERS, (wide) => (text.match(wide.pattern)?.length ?? 0) * wide.extraWidth);
  return [...text].length * BASE_CHARACTER_WIDTH + extraWidth;
}

function fitsInBox({ paragraphs, fontSize }: TextBlock, box: Size): boolean {
  const lineWidthEm = (box.width * LINE_FILL_RATIO) / fontSize;
  const lineCount = sumBy(paragraphs, (paragraph) => Math.ceil(estimateWidthEm(paragraph) / lineWidthEm));
  return fontSize * (lineCount * LINE_HEIGHT + (paragraphs.length - 1) * PARAGRAPH_GAP) <= box.height;
}

/** One block at the largest of `fontSizes` that fits `box`, or else several blocks at the smallest. */
export function fitText(paragraphs: string[], fontSizes: number[], box: Size): TextBlock[] {
  const fittingSize = fontSizes.find((fontSize) => fitsInBox({ paragraphs, fontSize }, box));
  if (fittingSize !== undefined) {
    return [{ paragraphs, fontSize: fittingSize }];
  }
  const fontSize = Math.min(...fontSizes);
  const blocks: TextBlock[] = [];
  for (const paragraph of paragraphs) {
    const lastBlock = blocks.at(-1);
    if (lastBlock && fitsInBox({ paragraphs: [...lastBlock.paragraphs, paragraph], fontSize }, box)) {
      lastBlock.paragraphs.push(paragraph);
    } else {
      blocks.push({ paragraphs: [paragraph], fontSize });
    }
  }
  return blocks;
}
