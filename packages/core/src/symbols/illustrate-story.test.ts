import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { createEmptyAnswers } from '../story/answers-schema.ts';
import type { Page, SymbolImage } from '../story/page-schema.ts';
import { storySchema, type Story } from '../story/story-schema.ts';
import { illustrateStory } from './illustrate-story.ts';
import { loadSymbolCatalog } from './load-symbol-catalog.ts';
import type { SkinTone } from './skin-tone.ts';

const catalog = await loadSymbolCatalog();

function createPages(texts: string[]): Page[] {
  return texts.map((text) => createTestPage([text]));
}

function createIllustratedPage(symbolId: string): Page {
  return createTestPage(['Hello.'], { image: { source: 'symbol', symbolIds: [symbolId], tint: 'peach' } });
}

/** Illustrates a story that has no topic unless `fields` gives one. */
function createImages(fields: Partial<Story>, skinTone: SkinTone = 'default'): SymbolImage[] {
  const story = illustrateStory(createTestStory({ title: '', situation: '', ...fields }), catalog, skinTone);
  return story.pages.map(({ image }) => image).filter((image) => image?.source === 'symbol');
}

test('returns a valid story', () => {
  const story = illustrateStory(createTestStory(), catalog, 'dark');

  expect(storySchema.parse(story)).toEqual(story);
});

test('shows the two best symbols of a page', () => {
  const [image] = createImages({ pages: createPages(['Today I feel happy with my teddy and my headphones.']) });

  expect(image?.symbolIds).toEqual(['teddy-bear', 'headphone']);
});

test('applies the skin tone', () => {
  const [image] = createImages({ pages: createPages(['Grandma is here.']) }, 'medium-dark');

  expect(image?.symbolIds).toEqual(['old-woman-medium-dark']);
});

test('shows the topic on the first page', () => {
  const [image] = createImages({ title: 'The dentist', pages: createPages(['We go by car.']) });

  expect(image?.symbolIds).toEqual(['tooth', 'automobile']);
});

test('falls back to the topic for a page that mentions nothing', () => {
  const images = createImages({ title: 'The dentist', pages: createPages(['We go by car.', 'That is all.']) });

  expect(images[1]?.symbolIds).toEqual(['tooth']);
});

test.each([
  ['The dentist', 'toothbrush'],
  ['My haircut', 'hair-pick'],
  ['Art class', 'paintbrush'],
])('reads "brush" in the story %j as %s', (title, expectedId) => {
  const images = createImages({ title, pages: createPages(['Here I am.', 'There is a brush.']) });

  expect(images[1]?.symbolIds).toEqual([expectedId]);
});

test('does not illustrate a negated word', () => {
  const [image] = createImages({ pages: createPages(['We walk. We don’t run.']) });

  expect(image?.symbolIds).toEqual(['person-walking']);
});

test('does not read the reader name as a word', () => {
  const answers = { ...createEmptyAnswers(), readerName: 'Bear' };

  const [image] = createImages({ answers, pages: createPages(['Bear has a kite.']) });

  expect(image?.symbolIds).toEqual(['kite']);
});

test('does not read another language as English', () => {
  const [image] = createImages({ language: 'fr', pages: createPages(['Je mange du pain.']) });

  expect(image?.symbolIds).toEqual(['open-book']);
});

test.each(['I see a giraffe.', 'A kite and a balloon.'])(
  'varies the picture of adjacent pages that read %j',
  (text) => {
    const [firstImage, secondImage] = createImages({ pages: createPages([text, text]) });

    expect(new Set(secondImage?.symbolIds)).not.toEqual(new Set(firstImage?.symbolIds));
  },
);

test('avoids the picture of the next page in any skin tone', () => {
  const [image] = createImages({ pages: [createTestPage(['I walk.']), createIllustratedPage('person-walking-dark')] });

  expect(image?.symbolIds).toEqual(['footprints']);
});

test('fills a blank page between the two neutral pictures', () => {
  const pages = [
    createIllustratedPage('speech-balloon'),
    createTestPage(['Zzz qqq.']),
    createIllustratedPage('open-book'),
  ];

  expect(createImages({ pages })[1]?.symbolIds).toEqual(['star']);
});

test('varies the tint', () => {
  const images = createImages({ pages: createPages(['A dog.', 'A cat.', 'A kite.']) });

  expect(images.map(({ tint }) => tint)).toEqual(['sky', 'peach', 'mint']);
});

test('avoids a tint that hides the symbol', () => {
  const images = createImages({ pages: createPages(['A dog.', 'I wave.']) }, 'light');

  expect(images[1]).toMatchObject({ symbolIds: ['waving-hand-light'], tint: 'mint' });
});

test('keeps a page that has an image as the same object', () => {
  const page = createIllustratedPage('tooth');

  expect(illustrateStory(createTestStory({ pages: [page] }), catalog, 'default').pages[0]).toBe(page);
});

test('keeps a conflict copy as the same object', () => {
  const page = createTestPage(['A dog.']);
  const conflictCopy = createTestPage(['A cat.'], { conflictOfPageId: page.id });

  const story = illustrateStory(createTestStory({ pages: [page, conflictCopy] }), catalog, 'default');

  expect(story.pages[1]).toBe(conflictCopy);
});

test('changes nothing but the images of its result', () => {
  const story = createTestStory();

  const result = illustrateStory(story, catalog, 'default');

  expect({ ...result, pages: result.pages.map((page) => ({ ...page, image: null })) }).toEqual(story);
});

test('leaves a page with no words blank', () => {
  expect(createImages({ pages: createPages([' ']) })).toEqual([]);
});
