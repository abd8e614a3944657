import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { listReaderNames, searchEntries, sortEntries, type LibraryEntry } from './library-entries.ts';

function createEntry(fields: Partial<Story>, readerName: string, lastReadAt?: string): LibraryEntry {
  const story = createTestStory({
    situation: '',
    pages: [],
    answers: { ...createEmptyAnswers(), readerName },
    ...fields,
  });
  return { story, section: 'mine', lastReadAt };
}

function listTitles(libraryEntries: LibraryEntry[]): string[] {
  return libraryEntries.map(({ story }) => story.title);
}

const entries = [
  createEntry({ title: 'Ava’s party', updatedAt: '2027-01-01T00:00:00.000Z' }, 'zoe', '2027-01-05T00:00:00.000Z'),
  createEntry({ title: 'Café', situation: 'Eating out', updatedAt: '2027-01-02T00:00:00.000Z' }, 'Zoë'),
  createEntry(
    { title: 'bus', pages: [createTestPage(['The driver waves.'])], updatedAt: '2027-01-03T00:00:00.000Z' },
    'Sam',
  ),
];

test.each([
  ['CAFE', ['Café']],
  ["ava's", ['Ava’s party']],
  ['eating', ['Café']],
  [' waves  sam ', ['bus']],
  ['(', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(listTitles(searchEntries(entries, query))).toEqual(expected);
});

test.each([
  ['edited', ['bus', 'Café', 'Ava’s party']],
  ['read', ['Ava’s party', 'bus', 'Café']],
  ['title', ['Ava’s party', 'bus', 'Café']],
] as const)('sort order "%s" gives %j', (sortOrder, expected) => {
  expect(listTitles(sortEntries(entries, sortOrder))).toEqual(expected);
});

test('reader names that differ in letter case or accents are listed once, most recent first', () => {
  expect(listReaderNames(entries)).toEqual(['Sam', 'Zoë']);
});
