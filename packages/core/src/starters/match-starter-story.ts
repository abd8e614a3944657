import type { Story } from '../story/story-schema.ts';
import { TermIndex } from '../symbols/term-index.ts';
import { STARTER_DEFINITIONS } from './starter-definitions.ts';
import { findStarterStory } from './starter-stories.ts';

/** Phrases that contain a starter's keyword but name a situation that no starter covers. */
const UNRELATED_PHRASES = [
  'animal doctor',
  'baby shower',
  'baby sitter',
  'baby tooth',
  'class period',
  'eye doctor',
  'fly kite',
  'free period',
];

/** The value of a keyword is its story's id, and null for an unrelated phrase. */
function createKeywordIndex(): TermIndex<string | null> {
  const index = new TermIndex<string | null>();
  for (const { id, keywords } of STARTER_DEFINITIONS) {
    for (const keyword of keywords) {
      index.addTerm(keyword, id);
    }
  }
  for (const phrase of UNRELATED_PHRASES) {
    index.addTerm(phrase, null);
  }
  return index;
}

/** The starter whose keywords cover the most words of `situation`. A tie goes to the earlier mention. */
export function matchStarterStory(situation: string): Story | undefined {
  const wordCountsByStoryId = new Map<string, number>();
  for (const { value: storyId, wordCount } of createKeywordIndex().findMatches(situation)) {
    if (storyId !== null) {
      wordCountsByStoryId.set(storyId, (wordCountsByStoryId.get(storyId) ?? 0) + wordCount);
    }
  }
  const [bestStoryId] = [...wordCountsByStoryId].sort(([, first], [, second]) => second - first).map(([id]) => id);
  return bestStoryId === undefined ? undefined : findStarterStory(bestStoryId);
}
