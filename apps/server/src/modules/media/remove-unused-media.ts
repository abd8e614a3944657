import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import { lockAccount } from '../accounts/queries.ts';
import { getMediaKey } from './media-keys.ts';
import { deleteUnreferencedMediaRow, listUnreferencedFiles, updateUnreferencedTimes } from './queries.ts';

const STAGED_FILE_TTL_DAYS = 1;

/** Unreferenced files are retained for a time, because an offline device or an undo can reference them again. */
export async function removeUnusedMedia({ db, pool, clock, mediaStorage }: AppContext): Promise<void> {
  const now = clock.now();
  await updateUnreferencedTimes(db, now);
  for (const file of await listUnreferencedFiles(db, subDays(now, API_LIMITS.unreferencedMediaTtlDays))) {
    await runTransaction(pool, async (transaction) => {
      await lockAccount(transaction, file.ownerId);
      if (await deleteUnreferencedMediaRow(transaction, file)) {
        await mediaStorage.removePath(getMediaKey(file));
      }
    });
  }
  await mediaStorage.removeStagedFiles(subDays(now, STAGED_FILE_TTL_DAYS));
}
