import type { SentenceContent } from '../story/create-story.ts';

const MIN_BALANCED_RATIO = 2;

export interface SentenceRatio {
  /** Descriptive, perspective and affirmative sentences. */
  describingCount: number;
  directingCount: number;
  /** Infinity when `directingCount` is 0. */
  ratio: number;
  isBalanced: boolean;
}

/** Empty sentences are not counted. */
export function getSentenceRatio(sentences: SentenceContent[]): SentenceRatio {
  return getPagesRatio([{ sentences }]);
}

export function getPagesRatio(pages: { sentences: SentenceContent[] }[]): SentenceRatio {
  let describingCount = 0;
  let directingCount = 0;
  for (const page of pages) {
    for (const { text, type } of page.sentences) {
      if (text === '') {
        continue;
      }
      if (type === 'directive') {
        directingCount++;
      } else {
        describingCount++;
      }
    }
  }
  const ratio = directingCount === 0 ? Infinity : describingCount / directingCount;
  return { describingCount, directingCount, ratio, isBalanced: ratio >= MIN_BALANCED_RATIO };
}
