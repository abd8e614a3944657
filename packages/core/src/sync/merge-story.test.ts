import {
  createTestPage,
  createTestStory,
  listPageTexts,
  testEditContext,
} from '@social-story/test/fakes/create-test-story.ts';
import { describe, expect, test } from 'vitest';
import { createEmptyAnswers } from '../story/answers-schema.ts';
import type { Page } from '../story/page-schema.ts';
import type { SceneElement, Story } from '../story/story-schema.ts';
import { mergeStory } from './merge-story.ts';

const BEFORE_BASE = '2026-12-01T00:00:00.000Z';
const EARLIER = '2027-02-01T00:00:00.000Z';
const LATER = '2027-03-01T00:00:00.000Z';

const pageA = createTestPage(['A']);
const pageB = createTestPage(['B']);
const pageC = createTestPage(['C']);
const pageX = createTestPage(['X']);
const pageY = createTestPage(['Y']);
const narration = { id: testEditContext.createUuid(), durationMs: 900 };
const dentist: SceneElement = { id: testEditContext.createUuid(), kind: 'character', name: 'Dentist', description: '' };
const base = createTestStory({ pages: [pageA, pageB, pageC], sceneElements: [dentist] });

function editText(page: Page, text: string, updatedAt = EARLIER): Page {
  return { ...page, updatedAt, sentences: page.sentences.map((sentence) => ({ ...sentence, text })) };
}

function mergeChanges(local: Partial<Story>, remote: Partial<Story>, ancestor: Story | null = base): Story {
  return mergeStory(ancestor, { ...base, ...local }, structuredClone({ ...base, ...remote }), testEditContext);
}

function joinTexts(story: Story): string | undefined {
  return listPageTexts(story)?.join(' ');
}

describe.each([
  ['local, remote', (first: Partial<Story>, second: Partial<Story>) => mergeChanges(first, second)],
  ['remote, local', (first: Partial<Story>, second: Partial<Story>) => mergeChanges(second, first)],
])('with the sides as %s', (_sides, mergeSides) => {
  test.each([
    [
      'edits of different pages are both taken',
      [editText(pageA, 'A2'), pageB],
      [pageA, editText(pageB, 'B2')],
      'A2 B2',
    ],
    ['a one-sided edit is taken whatever its clock says', [editText(pageA, 'A2', BEFORE_BASE)], [pageA], 'A2'],
    [
      'the newer of two edits wins, and the older follows',
      [editText(pageA, 'old')],
      [editText(pageA, 'new', LATER)],
      'new old',
    ],
    ['the same edit on both sides makes no copy', [editText(pageA, 'A2')], [editText(pageA, 'A2', LATER)], 'A2'],
    ['a deletion is taken', [pageA, pageC], base.pages, 'A C'],
    ['an edit beats a deletion', [pageA, pageC], [pageA, editText(pageB, 'B2'), pageC], 'A B2 C'],
    ['a one-sided reorder is taken', [pageC, pageA, pageB], base.pages, 'C A B'],
    ['added pages follow their predecessor', [pageC, pageA, pageB], [pageA, pageX, pageY, pageB, pageC], 'C A X Y B'],
    ['a page added at the start stays first', [pageC, pageA, pageB], [pageX, ...base.pages], 'X C A B'],
    ['a page added after a deleted one keeps its position', [pageA, pageC], [pageA, pageB, pageX, pageC], 'A X C'],
  ])('%s', (_name, firstPages, secondPages, expected) => {
    expect(joinTexts(mergeSides({ pages: firstPages }, { pages: secondPages }))).toBe(expected);
  });

  test.each<Partial<Page>>([
    { narration },
    { image: { source: 'symbol', symbolIds: ['tooth'], tint: 'sky' } },
    { activity: { type: 'find', prompt: 'Find the chair' } },
  ])('%j merges with a text edit of the same page', (changes) => {
    const { pages } = mergeSides({ pages: [{ ...pageA, ...changes }] }, { pages: [editText(pageA, 'A2')] });

    expect(pages).toMatchObject([{ ...changes, sentences: [{ text: 'A2' }] }]);
  });

  test('a conflict copy has a new id, points to the winner and has the one-sided changes', () => {
    const newerPage = { ...editText(pageA, 'new', LATER), narration };

    const [winner, copy] = mergeSides({ pages: [editText(pageA, 'old')] }, { pages: [newerPage] }).pages;

    expect([winner, copy]).toMatchObject([newerPage, { conflictOfPageId: pageA.id, narration }]);
    expect(copy?.id).not.toBe(pageA.id);
  });

  test('one-sided changes of story fields and answers are all taken', () => {
    const first = { title: 'Checkup', answers: { ...createEmptyAnswers(), readerName: 'Sam' } };
    const second = { language: 'es', answers: { ...createEmptyAnswers(), hard: 'Noise' }, updatedAt: LATER };

    expect(mergeSides(first, second)).toMatchObject({
      title: 'Checkup',
      language: 'es',
      answers: { readerName: 'Sam', hard: 'Noise' },
    });
  });

  test('the newer of two titles wins', () => {
    expect(mergeSides({ title: 'Old', updatedAt: EARLIER }, { title: 'New', updatedAt: LATER }).title).toBe('New');
  });

  test('scene elements merge by id and by field', () => {
    const chair = { ...dentist, id: testEditContext.createUuid(), name: 'Chair' };
    const first = { sceneElements: [{ ...dentist, name: 'Old', description: 'Tall' }, chair], updatedAt: EARLIER };
    const second = { sceneElements: [{ ...dentist, name: 'New' }], updatedAt: LATER };

    expect(mergeSides(first, second).sceneElements).toEqual([{ ...dentist, name: 'New', description: 'Tall' }, chair]);
  });
});

test('the local order wins if both sides reordered', () => {
  expect(joinTexts(mergeChanges({ pages: [pageC, pageB, pageA] }, { pages: [pageB, pageA, pageC] }))).toBe('C B A');
});

test('with no base, no page is deleted and a difference is a conflict', () => {
  const merged = mergeChanges({ pages: [editText(pageA, 'A2'), pageB] }, { pages: [pageC, pageA] }, null);

  expect(joinTexts(merged)).toBe('C A2 A B');
});

test.each([
  [LATER, EARLIER, 'B A'],
  [EARLIER, LATER, 'A B'],
])('with no base, the newer story gives the order (local %s, remote %s)', (localTime, remoteTime, expected) => {
  const local = { pages: [pageB, pageA], updatedAt: localTime };

  expect(joinTexts(mergeChanges(local, { pages: [pageA, pageB], updatedAt: remoteTime }, null))).toBe(expected);
});

test('a local page that the merge does not change keeps its identity', () => {
  const editedPage = editText(pageA, 'A2');

  const { pages } = mergeChanges({ pages: [editedPage, pageB] }, { title: 'Checkup' });

  expect(pages[0]).toBe(editedPage);
  expect(pages[1]).toBe(pageB);
});
