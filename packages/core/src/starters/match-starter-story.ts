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
  'sleep over',
];

/** Keywords that also occur in other situations: "waiting at the dentist" is about the dentist. */
const WEAK_KEYWORDS = new Set([
  'angry',
  'check up',
  'checkup',
  'crowded',
  'dr',
  'loud',
  'mad',
  'noise',
  'noisy',
  'wait',
]);
const WEAK_KEYWORD_SCORE = 0.4;

interface KeywordTarget {
  storyId: string;
  score: number;
}

/** A keyword scores its word count. An unrelated phrase has no target. */
function createKeywordIndex(): TermIndex<KeywordTarget | null> {
  const index = new TermIndex<KeywordTarget | null>();
  for (const { id, keywords } of STARTER_DEFINITIONS) {
    for (const keyword of keywords) {
      const score = WEAK_KEYWORDS.has(keyword) ? WEAK_KEYWORD_SCORE : keyword.split(' ').length;
      index.addTerm(keyword, { storyId: id, score });
    }
  }
  for (const phrase of UNRELATED_PHRASES) {
    index.addTerm(phrase, null);
  }
  return index;
}

/** The starter whose keywords score highest in `situation`. A tie goes to the earlier mention. */
export function matchStarterStory(situation: string): Story | undefined {
  const scoresByStoryId = new Map<string, number>();
  for (const { value: target } of createKeywordIndex().findMatches(situation)) {
    if (target) {
      scoresByStoryId.set(target.storyId, (scoresByStoryId.get(target.storyId) ?? 0) + target.score);
    }
  }
  const [bestStoryId] = [...scoresByStoryId].sort(([, first], [, second]) => second - first).map(([id]) => id);
  return bestStoryId === undefined ? undefined : findStarterStory(bestStoryId);
}
