import type { Size } from './paper-size.ts';
import { CARD_GAP, LINE_HEIGHT, PARAGRAPH_GAP, SHEET_MARGIN, type LayoutMetrics } from './print-layout.ts';

/** TrueType fonts in base64. */
export interface PrintFonts {
  regular: string;
  bold: string;
}

function buildFontFace(weight: string, base64: string): string {
  return `@font-face {
    font-family: Story; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64});
  }`;
}

/**
 * iOS scales a document to the paper's width, so the body has exactly that width. A sheet has no bottom padding,
 * because a block as tall as the paper is followed by a blank page.
 */
export function buildPrintStyles(paperSize: Size, metrics: LayoutMetrics, fonts: PrintFonts): string {
  const { panelSize, panelPadding, numberFontSize } = metrics;
  return `
    ${buildFontFace('normal', fonts.regular)}
    ${buildFontFace('bold', fonts.bold)}
    @page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      width: ${paperSize.width}pt; color: #242e2d; font-family: Story, sans-serif; line-height: ${LINE_HEIGHT};
      overflow-wrap: break-word; -webkit-text-size-adjust: none;
    }

    .sheet {
      display: grid; grid-template-columns: ${panelSize.width}pt; gap: ${CARD_GAP}pt;
      padding: ${SHEET_MARGIN}pt ${SHEET_MARGIN}pt 0; break-inside: avoid;
    }
    .sheet + .sheet { break-before: page; }
    .cards .sheet { grid-template-columns: repeat(2, ${panelSize.width}pt); }
    .panel { display: flex; flex-direction: column; height: ${panelSize.height}pt; padding: ${panelPadding}pt; }
    .cards .panel { border: 0.75pt dashed #7e847e; border-radius: 12pt; }

    .content { display: flex; flex: 1; flex-direction: column; justify-content: center; gap: 0.9em; min-height: 0; }
    .cover, .activity { text-align: center; }
    h1 { font-size: 1em; color: #1d6560; }
    p + p { margin-top: ${PARAGRAPH_GAP}em; }
    .number { padding-top: 0.5em; color: #59625f; font-size: ${numberFontSize}pt; line-height: 1; text-align: center; }

    .picture { position: relative; flex: 0 1 58%; min-height: 0; border-radius: ${panelPadding * 0.7}pt; }
    .page .picture + .text, .activity .picture + .text { flex-grow: 1; }
    .cover .picture, .picture:only-child { flex-basis: 72%; }
    .picture img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
    .symbols { position: absolute; top: 16%; left: 8%; display: flex; gap: 2%; width: 84%; height: 68%; }
    .symbols svg { flex: 1; min-width: 0; height: 100%; }
    .breaths { display: flex; flex-wrap: wrap; place-content: center; gap: 0.5em; padding: 0 calc(50% - 7.5em); }
    .breaths span {
      width: 2.5em; border: 0.1em solid #1d6560; border-radius: 50%; background: #fff; color: #1d6560;
      font-weight: bold; line-height: 2.3em;
    }
    .sky { background: #d9e9f2; }
    .mint { background: #dceddb; }
    .peach { background: #fae1d0; }
    .butter { background: #f8ecc4; }
    .lilac { background: #e8e1f4; }
  `;
}
