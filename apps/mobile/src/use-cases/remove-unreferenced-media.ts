import { listMediaFileNames } from '@social-story/core/story/media-files.ts';
import { compact, difference } from 'es-toolkit';
import type { Dependencies } from './dependencies.ts';

/** Runs at start-up only: later, an undo history or an unfinished edit may need a file that no record references. */
export async function removeUnreferencedMedia({ stores }: Dependencies): Promise<void> {
  // The files that an unreadable copy references are unknown.
  const records = stores.stories.listRecords().filter(({ local }) => !stores.stories.hasUnreadableCopy(local.id));
  // One story's failure neither stops the others nor the app; the next start tries again.
  await Promise.allSettled(
    records.map(async ({ local, sync }) => {
      const referencedNames = compact([local, sync?.base, sync?.pendingPush?.story]).flatMap(listMediaFileNames);
      for (const fileName of difference(await stores.media.listFileNames(local.id), referencedNames)) {
        await stores.media.removeFile(local.id, fileName);
      }
    }),
  );
}
