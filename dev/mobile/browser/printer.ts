import { getFontUri } from '@social-story/mobile/platform/native/get-font-uri.ts';
import type { Printer } from '@social-story/mobile/platform/printer.ts';
import { encodeBase64 } from './encode-base64.ts';
import type { BrowserFileSystem } from './file-system.ts';

export function createBrowserPrinter(fileSystem: BrowserFileSystem): Printer {
  return {
    // A page cannot write a PDF, so the file is the HTML from which a phone would render it.
    createPdf: ({ html, fileName }) =>
      fileSystem.writeTemporaryFile(`${fileName}.html`, new Blob([html], { type: 'text/html' })),

    async print({ html }) {
      const frame = document.createElement('iframe');
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    },

    async loadFontBase64(weight) {
      const response = await fetch(await getFontUri(weight));
      return encodeBase64(await response.blob());
    },
  };
}
