import { chunk, escape, range } from 'es-toolkit';
import { getTextDirection } from '../../reading/text-direction.ts';
import type { Story } from '../../story/story-schema.ts';
import { buildPrintStyles, type PrintFonts } from './build-print-styles.ts';
import { listPanels, type Panel, type PanelPicture } from './list-panels.ts';
import type { Size } from './paper-size.ts';
import { getLayoutMetrics, type PrintLayout } from './print-layout.ts';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export interface PrintOptions {
  layout: PrintLayout;
  paperSize: Size;
  fonts: PrintFonts;
  /** A JPEG in base64 for each picture file of the story. */
  jpegsByImageId: Map<string, string>;
  getSymbolSvg: (symbolId: string) => string | undefined;
}

function renderPicture(picture: PanelPicture, { jpegsByImageId, getSymbolSvg }: PrintOptions): string {
  if (picture.source === 'breath') {
    const circles = range(1, picture.breathCount + 1).map((breathNumber) => `<span>${breathNumber}</span>`);
    return `<div class="picture breaths mint">${circles.join('')}</div>`;
  }
  if (picture.source === 'symbol') {
    const svgs = picture.symbolIds.map((symbolId) => getSymbolSvg(symbolId) ?? '');
    return `<div class="picture ${picture.tint}"><div class="symbols">${svgs.join('')}</div></div>`;
  }
  const jpeg = jpegsByImageId.get(picture.id);
  if (jpeg === undefined) {
    throw new Error(`imageId ${picture.id} is not in jpegsByImageId`);
  }
  return `<div class="picture"><img alt="" src="data:image/jpeg;base64,${jpeg}"></div>`;
}

function renderText({ kind, paragraphs }: Panel): string {
  const tagName = kind === 'cover' ? 'h1' : 'p';
  const elements = paragraphs.map((text) => `<${tagName} dir="${getTextDirection(text)}">${escape(text)}</${tagName}>`);
  return elements.length > 0 ? `<div class="text">${elements.join('')}</div>` : '';
}

function renderPanel(panel: Panel, numberLabel: string, options: PrintOptions): string {
  const picture = panel.picture ? renderPicture(panel.picture, options) : '';
  return `<article class="panel ${panel.kind}">
    <div class="content" style="font-size: ${panel.fontSize}pt">${picture}${renderText(panel)}</div>
    <footer class="number">${numberLabel}</footer>
  </article>`;
}

/** A self-contained document. Panels are numbered in one sequence from the cover, so shuffled cards can be sorted. */
export function buildPrintHtml(story: Story, options: PrintOptions): string {
  const metrics = getLayoutMetrics(options.layout, options.paperSize);
  const panels = listPanels(story, metrics);
  const articles = panels.map((panel, index) => renderPanel(panel, `${index + 1} / ${panels.length}`, options));
  const sheets = chunk(articles, metrics.panelsPerSheet).map(
    (sheetArticles) => `<section class="sheet">${sheetArticles.join('')}</section>`,
  );
  return `<!doctype html>
<html lang="${escape(story.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escape(story.title)}</title>
<style>${buildPrintStyles(options.paperSize, metrics, options.fonts)}</style>
</head>
<body class="${options.layout}">${sheets.join('')}</body>
</html>`;
}
