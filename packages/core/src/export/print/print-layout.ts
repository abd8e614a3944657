import type { Size } from './paper-size.ts';

export type PrintLayout = 'pages' | 'cards';

/** In points. A panel is what one story page is printed on: a whole sheet, or a card. */
export interface LayoutMetrics {
  panelsPerSheet: number;
  panelSize: Size;
  /** On a card, the blank edge inside the cut line. */
  panelPadding: number;
  /** For a page's text, largest first. */
  fontSizes: number[];
  titleFontSizes: number[];
  numberFontSize: number;
}

/** Wider than the unprintable edge of home printers. */
export const SHEET_MARGIN = 30;
/** Leaves each card its own border when a sheet is cut after laminating. */
export const CARD_GAP = 20;
/** In em. */
export const LINE_HEIGHT = 1.3;
export const PARAGRAPH_GAP = 0.4;

export function getLayoutMetrics(layout: PrintLayout, paperSize: Size): LayoutMetrics {
  const width = paperSize.width - 2 * SHEET_MARGIN;
  const height = paperSize.height - 2 * SHEET_MARGIN;
  if (layout === 'pages') {
    return {
      panelsPerSheet: 1,
      panelSize: { width, height },
      panelPadding: 24,
      fontSizes: [28, 24, 21, 18],
      titleFontSizes: [44, 36, 28],
      numberFontSize: 12,
    };
  }
  return {
    panelsPerSheet: 4,
    panelSize: { width: (width - CARD_GAP) / 2, height: (height - CARD_GAP) / 2 },
    panelPadding: 18,
    fontSizes: [14, 12.5, 11],
    titleFontSizes: [22, 18, 14],
    numberFontSize: 10,
  };
}
