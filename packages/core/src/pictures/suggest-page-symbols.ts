import { uniq } from 'es-toolkit';
import type { Page } from '../story/page-schema.ts';
import { maskReaderName } from '../story/reader-name.ts';
import { listSentenceTexts } from '../story/story-content.ts';
import { hasWritingRules } from '../story/story-language.ts';
import type { Story } from '../story/story-schema.ts';
import type { SymbolCatalog } from '../symbols/symbol-catalog.ts';

const SUGGESTION_COUNT = 12;
const COMMON_SYMBOL_IDS = [
  'child',
  'boy',
  'girl',
  'woman',
  'man',
  'slightly-smiling-face',
  'worried-face',
  'thumbs-up',
  'house',
  'school',
  'red-heart',
  'star',
];

/** Symbol ids without a skin tone: those of the page's text, then of the story's topic, then common ones. */
export function suggestPageSymbols(story: Story, page: Page, catalog: SymbolCatalog): string[] {
  if (!hasWritingRules(story.language)) {
    return COMMON_SYMBOL_IDS;
  }
  const matchedIds = [listSentenceTexts(page), [story.title, story.situation]].flatMap((lines) =>
    catalog.suggest(maskReaderName(lines.join('\n'), story.answers.readerName), 'default'),
  );
  return uniq([...matchedIds, ...COMMON_SYMBOL_IDS]).slice(0, SUGGESTION_COUNT);
}
