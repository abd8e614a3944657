import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { expect, test } from 'vitest';
import { createEmptyAnswers } from '../story/answers-schema.ts';
import type { Story } from '../story/story-schema.ts';
import { loadSymbolCatalog } from '../symbols/load-symbol-catalog.ts';
import { suggestPageSymbols } from './suggest-page-symbols.ts';

const catalog = await loadSymbolCatalog();

function suggestSymbols(sentenceTexts: string[], storyFields: Partial<Story> = {}): string[] {
  return suggestPageSymbols(createTestStory(storyFields), createTestPage(sentenceTexts), catalog);
}

test("the page's text ranks above the story's topic", () => {
  expect(suggestSymbols(['I hold my teddy.'])[0]).toBe('teddy-bear');
});

test("a page without text gets the story's topic", () => {
  expect(suggestSymbols([])[0]).toBe('tooth');
});

test('readerName suggests no symbol', () => {
  const answers = { ...createEmptyAnswers(), readerName: 'Tiger' };

  expect(suggestSymbols(['Tiger sits down.'], { answers })).not.toContain('tiger');
});

test('text in another language is not read as English', () => {
  expect(suggestSymbols(['Me duele el pie.'], { language: 'es' })).not.toContain('pie');
});

test('every common symbol is in the catalog', () => {
  expect(suggestSymbols([], { language: 'es' }).filter((symbolId) => !catalog.getSvg(symbolId))).toEqual([]);
});
