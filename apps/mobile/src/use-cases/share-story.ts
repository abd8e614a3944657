import type { MissingMedia } from '@social-story/core/export/archive/missing-media.ts';
import type { PrintLayout } from '@social-story/core/export/print/print-layout.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { createPrintJob } from './create-print-job.ts';
import type { Dependencies } from './dependencies.ts';
import { exportStoryFile } from './export-archive.ts';

export type ShareTarget = { kind: 'pdf' | 'printer'; layout: PrintLayout } | { kind: 'storyFile' };

/** Opens the share sheet or the print dialog. Resolves, when that closes, with what the export had to leave out. */
export async function shareStory(
  dependencies: Dependencies,
  story: Story,
  target: ShareTarget,
  signal: AbortSignal,
): Promise<MissingMedia[]> {
  const { printer, shareSheet } = dependencies.services;
  if (target.kind === 'storyFile') {
    const { path, missingMedia } = await exportStoryFile(dependencies, story, signal);
    await shareSheet.shareFile(path, 'application/zip');
    return missingMedia;
  }
  const { job, missingMedia } = await createPrintJob(dependencies, story, target.layout, signal);
  if (target.kind === 'printer') {
    await printer.print(job);
  } else {
    const path = await printer.createPdf(job);
    signal.throwIfAborted();
    await shareSheet.shareFile(path, 'application/pdf');
  }
  return missingMedia;
}
