import { asyncNoop } from 'es-toolkit';
import { expect, test } from 'vitest';
import { ZipWriter } from './zip-writer.ts';

test('refuses a file that takes the archive past maxBytes', async () => {
  const zip = new ZipWriter(asyncNoop, new Date(), 1000);
  await zip.addFile('first.jpg', new Uint8Array(600));

  await expect(zip.addFile('second.jpg', new Uint8Array(600))).rejects.toMatchObject({ code: 'archive_too_large' });
});
