import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { compact, orderBy, uniqBy } from 'es-toolkit';
import type { Stores } from '../../storage/load-stores.ts';
import type { Settings } from '../../storage/settings.ts';
import type { StoryRecord } from '../../storage/story-record.ts';
import { getSyncState, type SyncState } from '../../sync/sync-state.ts';

export type LibrarySection = 'mine' | 'shared' | 'starters' | 'archived';

export interface LibraryEntry {
  story: Story;
  section: LibrarySection;
  lastReadAt: string | undefined;
  /** Absent for a starter story, and for a local story while signed out, when every story is local. */
  syncState?: SyncState;
}

export function listLibraryEntries(stores: Stores): LibraryEntry[] {
  const { stories, readings, sync } = stores;

  function getSection(story: Story): LibrarySection {
    if (stories.getRole(story.id) !== 'owner') {
      return 'shared';
    }
    return story.status === 'archived' ? 'archived' : 'mine';
  }

  function createEntry(story: Story, section: LibrarySection): LibraryEntry {
    const finishTimes = readings.listItems(story.id).map(({ finishedAt }) => finishedAt);
    return { story, section, lastReadAt: finishTimes.sort().at(-1) };
  }

  function createRecordEntry(record: StoryRecord): LibraryEntry {
    const entry = createEntry(record.local, getSection(record.local));
    const syncState = getSyncState(stores, record);
    return syncState === 'local' && sync.accountId === undefined ? entry : { ...entry, syncState };
  }

  return [
    ...stories.listRecords().map(createRecordEntry),
    ...STARTER_STORIES.map((story) => createEntry(story, 'starters')),
  ];
}

/** Removes the differences that a search ignores: letter case, accents and the kind of apostrophe. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

function getSearchText({ title, situation, answers, pages }: Story): string {
  const sentenceTexts = pages.flatMap((page) => page.sentences.map(({ text }) => text));
  return foldText([title, situation, answers.readerName, ...sentenceTexts].join('\n'));
}

/** Keeps the entries whose title, situation, reader name or text contains every word of `query`. */
export function searchEntries(entries: LibraryEntry[], query: string): LibraryEntry[] {
  const words = compact(foldText(query).split(/\s+/));
  if (words.length === 0) {
    return entries;
  }
  return entries.filter(({ story }) => {
    const searchText = getSearchText(story);
    return words.every((word) => searchText.includes(word));
  });
}

export function filterEntriesBySection(entries: LibraryEntry[], section: LibrarySection): LibraryEntry[] {
  return entries.filter((entry) => entry.section === section);
}

export function filterEntriesByReader(entries: LibraryEntry[], readerName: string | null): LibraryEntry[] {
  if (readerName === null) {
    return entries;
  }
  return entries.filter(({ story }) => foldText(story.answers.readerName) === foldText(readerName));
}

export function sortEntries(entries: LibraryEntry[], sortOrder: Settings['librarySortOrder']): LibraryEntry[] {
  switch (sortOrder) {
    case 'edited':
      return orderBy(entries, [({ story }) => story.updatedAt], ['desc']);
    case 'read':
      return orderBy(entries, [({ lastReadAt }) => lastReadAt ?? '', ({ story }) => story.updatedAt], ['desc']);
    case 'title': {
      const collator = new Intl.Collator();
      return [...entries].sort((left, right) => collator.compare(left.story.title, right.story.title));
    }
  }
}

/** The distinct reader names, most recently edited first. */
export function listReaderNames(entries: LibraryEntry[]): string[] {
  const readerNames = sortEntries(entries, 'edited').map(({ story }) => story.answers.readerName);
  return uniqBy(compact(readerNames), foldText);
}
