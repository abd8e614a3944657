import { createMediaStory } from '@social-story/test/fakes/create-media-story.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import type { Page } from '../../story/page-schema.ts';
import { listPanels, type Panel } from './list-panels.ts';
import { getPaperSize } from './paper-size.ts';
import { getLayoutMetrics } from './print-layout.ts';

const CARD_METRICS = getLayoutMetrics('cards', getPaperSize('GB'));

function listPagePanels(...pages: Page[]): Panel[] {
  return listPanels(createTestStory({ pages }), CARD_METRICS).filter(({ kind }) => kind === 'page');
}

test('lists the cover, the pages and then the activities', () => {
  const panels = listPanels(createMediaStory().story, CARD_METRICS);

  expect(panels.map(({ kind, paragraphs, picture }) => [kind, ...paragraphs, picture?.source])).toEqual([
    ['cover', 'Going to the dentist', 'photo'],
    ['page', 'This is my dentist.', 'photo'],
    ['page', 'The chair moves.', 'generated'],
    ['page', 'My teddy comes too.', 'cutout'],
    ['page', 'Then we go to the café.', 'symbol'],
    ['activity', 'Find the dentist.', 'photo'],
    ['activity', 'What moves?', 'symbol'],
    ['activity', 'I breathe slowly.', 'breath'],
  ]);
});

test('shows the chosen picture on the cover', () => {
  const { story } = createMediaStory();

  const [cover] = listPanels({ ...story, coverPageId: story.pages[3]?.id ?? null }, CARD_METRICS);

  expect(cover?.picture).toMatchObject({ symbolIds: ['tooth'] });
});

test('omits a conflict copy', () => {
  const page = createTestPage(['Newer.']);

  const panels = listPagePanels(page, createTestPage(['Older.'], { conflictOfPageId: page.id }));

  expect(panels.map(({ paragraphs }) => paragraphs)).toEqual([['Newer.']]);
});

test.each([
  ['no content', null],
  ['only narration', { id: crypto.randomUUID(), durationMs: 1000 }],
])('omits a page with %s', (_name, narration) => {
  expect(listPagePanels(createTestPage(['One.']), createTestPage([' '], { narration }))).toHaveLength(1);
});

test('uses smaller text for a longer page', () => {
  const sentence = 'The dentist counts my teeth with a small mirror.';

  const panels = listPagePanels(createTestPage([sentence]), createTestPage(range(5).map(() => sentence)));

  expect(panels.map(({ fontSize }) => fontSize)).toEqual([14, 11]);
});

test('continues a page that is too long for the smallest text', () => {
  const sentences = range(3).map((index) => `${index} ${'word '.repeat(47)}.`);

  const panels = listPagePanels(createTestPage(sentences));

  expect(panels.map(({ paragraphs }) => paragraphs)).toEqual(sentences.map((sentence) => [sentence]));
});
