import { limitAsync } from 'es-toolkit';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintResult } from 'expo-print';
import type { FilePath } from '../file-system.ts';
import type { Printer, PrintJob } from '../printer.ts';
import { createTemporaryPath, moveUri, resolveUri } from './file-uris.ts';
import { getErrorCode } from './get-error-code.ts';
import { getFontUri } from './get-font-uri.ts';

const RENDER_TIMEOUT_MS = 90_000;

/** `printToFileAsync` never settles if its WebView crashes. */
function renderWithTimeout({ html, pageSize }: PrintJob): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF rendering exceeded ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    // Without `textZoom`, Android scales the text by the system font size.
    printToFileAsync({ html, width: Math.round(pageSize.width), height: Math.round(pageSize.height), textZoom: 100 })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

async function renderNamedPdf(job: PrintJob): Promise<FilePath> {
  const { uri } = await renderWithTimeout(job);
  const path: FilePath = `${createTemporaryPath('print')}/${job.fileName}`;
  await moveUri(uri, path);
  return path;
}

export function createNativePrinter(): Printer {
  // Concurrent renders hang.
  const createPdf = limitAsync(renderNamedPdf, 1);
  return {
    createPdf,

    // Through a PDF, because printing HTML directly accepts no `textZoom` and could not have a timeout.
    async print(job) {
      const uri = resolveUri(await createPdf(job));
      try {
        await printAsync({ uri });
      } catch (error) {
        // iOS rejects with this code when the user closes the dialog.
        if (getErrorCode(error) !== 'ERR_PRINT_INCOMPLETE') {
          throw error;
        }
      }
    },

    loadFontBase64: async (weight) => new File(await getFontUri(weight)).base64(),
  };
}
