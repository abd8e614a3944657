import { describe, expect, test } from 'vitest';
import { validateDraft } from '../drafts/validate-draft.ts';
import { checkSentence } from '../sentences/check-sentence.ts';
import { classifySentence } from '../sentences/classify-sentence.ts';
import { getSentenceRatio } from '../sentences/sentence-ratio.ts';
import type { PageImage } from '../story/page-schema.ts';
import { getCoverImage, listActivities } from '../story/story-content.ts';
import { storySchema } from '../story/story-schema.ts';
import { loadSymbolCatalog } from '../symbols/load-symbol-catalog.ts';
import { UNSUITABLE_SYMBOL_IDS } from '../symbols/unsuitable-symbols.ts';
import { findStarterStory, STARTER_STORIES } from './starter-stories.ts';

const catalog = await loadSymbolCatalog();

function listSymbolIds(image: PageImage | null): string[] {
  return image?.source === 'symbol' ? image.symbolIds : [];
}

describe.each(STARTER_STORIES)('$title', (story) => {
  const sentences = story.pages.flatMap((page) => page.sentences);
  const symbolIds = story.pages.flatMap((page) => listSymbolIds(page.image));

  test('is a valid story', () => {
    expect(storySchema.parse(story)).toEqual(story);
  });

  test('passes the draft validator', () => {
    expect(validateDraft(story)).toMatchObject({ isValid: true });
  });

  test('has at most 10 pages', () => {
    expect(story.pages.length).toBeLessThanOrEqual(10);
  });

  test('has one activity, on the last page', () => {
    expect(listActivities(story).map(({ page }) => page)).toEqual([story.pages.at(-1)]);
  });

  test('has a ratio of at least 3 by its stored types', () => {
    expect(getSentenceRatio(sentences).ratio).toBeGreaterThanOrEqual(3);
  });

  test('has a ratio of at least 3 by classifySentence', () => {
    const classifiedSentences = sentences.map(({ text }) => ({ text, type: classifySentence(text) }));

    expect(getSentenceRatio(classifiedSentences).ratio).toBeGreaterThanOrEqual(3);
  });

  test('raises no tip', () => {
    expect(sentences.filter(({ text }) => checkSentence(text).length > 0)).toEqual([]);
  });

  test('uses only existing symbols', () => {
    expect(symbolIds.filter((symbolId) => catalog.getSvg(symbolId) === undefined)).toEqual([]);
  });

  test('uses no unsuitable symbol', () => {
    const baseIds = symbolIds.map((symbolId) => catalog.applySkinTone(symbolId, 'default'));

    expect(baseIds.filter((baseId) => UNSUITABLE_SYMBOL_IDS.has(baseId))).toEqual([]);
  });
});

test('there are 36 ready stories', () => {
  expect(STARTER_STORIES.filter(({ status }) => status === 'ready')).toHaveLength(36);
});

test('every cover starts with a different symbol', () => {
  expect(new Set(STARTER_STORIES.map((story) => listSymbolIds(getCoverImage(story))[0])).size).toBe(36);
});

test('story, page and sentence ids are unique', () => {
  const pages = STARTER_STORIES.flatMap((story) => story.pages);
  const ids = [...STARTER_STORIES, ...pages, ...pages.flatMap((page) => page.sentences)].map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

describe('findStarterStory', () => {
  test('finds a story by its fixed id', () => {
    expect(findStarterStory('d6937889-d55d-4974-aa95-a6a412e8d353')?.title).toBe('Going to the dentist');
  });

  test('returns undefined for another id', () => {
    expect(findStarterStory('00000000-0000-4000-8000-000000000000')).toBeUndefined();
  });
});
