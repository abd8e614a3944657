import type { FilePath } from './file-system.ts';

export interface PrintJob {
  /** Self-contained: it can load data URIs only. */
  html: string;
  /** In points. */
  pageSize: { width: number; height: number };
  /** One path segment that ends in `.pdf`. */
  fileName: string;
}

export type FontWeight = 400 | 500 | 600 | 700;

/** Jobs are rendered one at a time, and one that stalls is rejected after a timeout. */
export interface Printer {
  /** Resolves with a temporary file named `job.fileName`. */
  createPdf(job: PrintJob): Promise<FilePath>;
  /** Opens the system's print dialog. Resolves on cancel too, so never announce success. */
  print(job: PrintJob): Promise<void>;
  /** The app's TrueType font, for a `data:font/ttf;base64,` URI. */
  loadFontBase64(weight: FontWeight): Promise<string>;
}
