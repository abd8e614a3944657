import {
  describeMissingMedia,
  removeMissingMedia,
  type MissingMedia,
} from '@social-story/core/export/archive/missing-media.ts';
import { createFileName } from '@social-story/core/export/file-name.ts';
import { buildPrintHtml } from '@social-story/core/export/print/build-print-html.ts';
import { getPaperSize } from '@social-story/core/export/print/paper-size.ts';
import type { PrintLayout } from '@social-story/core/export/print/print-layout.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import { listOrdinaryPages } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { loadSymbolCatalog } from '@social-story/core/symbols/load-symbol-catalog.ts';
import { uniq } from 'es-toolkit';
import type { PrintJob } from '../platform/printer.ts';
import type { Dependencies } from './dependencies.ts';

/** In pixels: about 150 dpi on a sheet and 225 dpi on a card. Full-size pictures can crash the print WebView. */
const MAX_IMAGE_DIMENSIONS: Record<PrintLayout, number> = { pages: 1024, cards: 700 };

function listImageIds(story: Story): string[] {
  return uniq(listOrdinaryPages(story).flatMap(({ image }) => (image && image.source !== 'symbol' ? [image.id] : [])));
}

/** A picture whose file is missing or corrupt is left out, and listed in `missingMedia`. */
export async function createPrintJob(
  { services, stores }: Dependencies,
  story: Story,
  layout: PrintLayout,
  signal: AbortSignal,
): Promise<{ job: PrintJob; missingMedia: MissingMedia[] }> {
  const { imageResizer, locale, printer } = services;
  const jpegsByImageId = new Map<string, string>();
  const missingFileNames: string[] = [];
  // In sequence, so that only one picture is decoded at a time.
  for (const imageId of listImageIds(story)) {
    const fileName = getMediaFileName('image', imageId);
    const path = stores.media.getPath(story.id, fileName);
    try {
      jpegsByImageId.set(imageId, await imageResizer.resizeToBase64Jpeg(path, MAX_IMAGE_DIMENSIONS[layout]));
    } catch {
      missingFileNames.push(fileName);
    }
    signal.throwIfAborted();
  }
  const catalog = await loadSymbolCatalog();
  const { width, height } = getPaperSize(locale.getRegion());
  const html = buildPrintHtml(removeMissingMedia(story, missingFileNames), {
    layout,
    paperSize: { width, height },
    fonts: { regular: await printer.loadFontBase64(500), bold: await printer.loadFontBase64(700) },
    jpegsByImageId,
    getSymbolSvg: (symbolId) => catalog.getSvg(symbolId),
  });
  return {
    job: { html, pageSize: { width, height }, fileName: createFileName(story.title, 'pdf') },
    missingMedia: describeMissingMedia(story, missingFileNames),
  };
}
