import { compact } from 'es-toolkit';
import { formatMissingMediaByStory } from '../../components/archive-messages.ts';
import { formatStoryCount } from '../../components/format-text.ts';
import type { RestoreResult } from '../../use-cases/restore-backup.ts';

export const UNREADABLE_FILE_MESSAGE =
  "The file couldn't be read. Check that it has finished downloading and that this device has free space.";

export function listRestoreWarnings({ corruptStoryCount, missingHistoryCount, missingMedia }: RestoreResult): string[] {
  return compact([
    corruptStoryCount > 0 &&
      `Part of the backup is damaged, so ${formatStoryCount(corruptStoryCount)} couldn't be restored.`,
    missingHistoryCount > 0 &&
      `The readings and reminders of ${formatStoryCount(missingHistoryCount)} are missing or damaged.`,
    missingMedia.length > 0 && `Missing or damaged in the backup:\n${formatMissingMediaByStory(missingMedia)}`,
  ]);
}
