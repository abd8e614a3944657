import { randomUUID } from 'node:crypto';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { createSyncMetadata, packRecord, storyRecordSchema, type StoryRecord } from './story-record.ts';

const unchangedPage = createTestPage(['Unchanged.']);
const editedPage = createTestPage(['Old.']);
const base = createTestStory({ pages: [unchangedPage, editedPage, createTestPage(['Deleted.'])] });
const local = { ...base, pages: [createTestPage(['New.'], { id: editedPage.id }), unchangedPage] };
const record: StoryRecord = {
  local,
  sync: {
    ...createSyncMetadata(randomUUID()),
    base,
    baseVersion: randomUUID(),
    pendingPush: { version: randomUUID(), story: local },
  },
};

test('a record is read back as it was stored', () => {
  expect(storyRecordSchema.parse(JSON.parse(JSON.stringify(packRecord(record))))).toEqual(record);
});

test('a page that the three documents share is stored once', () => {
  expect(JSON.stringify(packRecord(record)).match(/Unchanged/g)).toHaveLength(1);
});
