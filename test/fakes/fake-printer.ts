import { TEMPORARY_DIRECTORY, type FilePath, type FileSystem } from '@social-story/mobile/platform/file-system.ts';
import type { FontWeight, Printer, PrintJob } from '@social-story/mobile/platform/printer.ts';

export class FakePrinter implements Printer {
  isFailing = false;
  /** Every job that was rendered, by `createPdf` or `print`. */
  readonly renderedJobs: PrintJob[] = [];
  readonly printedJobs: PrintJob[] = [];
  readonly #fileSystem: FileSystem;

  constructor(fileSystem: FileSystem) {
    this.#fileSystem = fileSystem;
  }

  /** The file holds `job.html`. */
  async createPdf(job: PrintJob): Promise<FilePath> {
    if (this.isFailing) {
      throw new Error(`cannot render ${job.fileName}: isFailing is set`);
    }
    const path: FilePath = `${TEMPORARY_DIRECTORY}/${job.fileName}`;
    await this.#fileSystem.writeBytes(path, Buffer.from(job.html));
    this.renderedJobs.push(job);
    return path;
  }

  async print(job: PrintJob): Promise<void> {
    await this.createPdf(job);
    this.printedJobs.push(job);
  }

  async loadFontBase64(weight: FontWeight): Promise<string> {
    return btoa(`font-${weight}`);
  }
}
