import {
  createTestPage,
  createTestStory,
  listPageTexts,
  testEditContext,
} from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { deletePage, movePage } from '../story/edit-pages.ts';
import {
  deletePageKeepingCopies,
  editOrdinaryPages,
  hasConflicts,
  listConflictCopies,
  resolveConflict,
} from './conflicts.ts';
import { mergeStory } from './merge-story.ts';

const winner = createTestPage(['Winner']);
const copy = createTestPage(['Copy'], { conflictOfPageId: winner.id });
const story = createTestStory({ pages: [winner, copy, createTestPage(['Last'])] });
const ids = { winnerId: winner.id, copyId: copy.id };

test.each([
  ['winner', ['Winner', 'Last']],
  ['copy', ['Copy', 'Last']],
  ['both', ['Winner', 'Copy', 'Last']],
] as const)('resolution "%s" leaves %j and no conflict', (resolution, expected) => {
  const resolved = resolveConflict(story, ids, resolution);

  expect([listPageTexts(resolved)?.flat(), hasConflicts(resolved)]).toEqual([expected, false]);
});

test('resolving a conflict again changes nothing', () => {
  const resolved = resolveConflict(story, ids, 'both');

  expect(resolveConflict(resolved, ids, 'winner')).toBe(resolved);
});

test('a copy whose winner is deleted is not a conflict', () => {
  expect(hasConflicts(deletePage(story, winner.id))).toBe(false);
});

test('a copy of a resolved copy stays in conflict with the winner', () => {
  const secondCopy = createTestPage(['Second copy'], { conflictOfPageId: copy.id });

  const resolved = resolveConflict({ ...story, pages: [winner, copy, secondCopy] }, ids, 'winner');

  expect(listConflictCopies(resolved, winner.id)).toMatchObject([{ id: secondCopy.id }]);
});

test.each([
  ['chooses the copy', resolveConflict(story, ids, 'copy')],
  ['deletes the winner', deletePageKeepingCopies(story, winner.id)],
])('a page remains if one device %s while another removes the copy', (_name, local) => {
  const merged = mergeStory(story, local, resolveConflict(story, ids, 'winner'), testEditContext);

  expect(listPageTexts(merged)?.flat()).toEqual(['Copy', 'Last']);
});

test('a copy moves with its page', () => {
  const moved = editOrdinaryPages(story, (current) => movePage(current, winner.id, 1));

  expect(listPageTexts(moved)?.flat()).toEqual(['Last', 'Winner', 'Copy']);
});
