import type { Stores } from '../../storage/load-stores.ts';
import { listLibraryEntries, sortEntries, type LibraryEntry } from '../library/library-entries.ts';

export interface HistoryEntry extends LibraryEntry {
  reminderCount: number;
}

/** Most recently read first. A starter or an archived story is listed only if it has a reading or a reminder. */
export function listHistoryEntries(stores: Stores): HistoryEntry[] {
  return sortEntries(listLibraryEntries(stores), 'read')
    .map((entry) => ({ ...entry, reminderCount: stores.reminders.listItems(entry.story.id).length }))
    .filter(
      ({ section, lastReadAt, reminderCount }) =>
        section === 'mine' || section === 'shared' || lastReadAt !== undefined || reminderCount > 0,
    );
}
