import { randomUUID } from 'node:crypto';
import { createPage, createStory, type EditContext } from '@social-story/core/story/create-story.ts';
import type { SentenceLocation } from '@social-story/core/story/edit-sentences.ts';
import type { Page } from '@social-story/core/story/page-schema.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';

export const testEditContext: EditContext = {
  clock: { now: () => new Date('2027-01-04T09:00:00.000Z') },
  createUuid: () => randomUUID(),
};

/** A page of descriptive sentences. */
export function createTestPage(sentenceTexts: string[], overrides: Partial<Page> = {}): Page {
  const sentences = sentenceTexts.map((text) => ({ text, type: 'descriptive' as const }));
  return { ...createPage(sentences, testEditContext), ...overrides };
}

export function createTestStory(overrides: Partial<Story> = {}): Story {
  const pages = [
    createTestPage(['Tomorrow I will visit the dentist.', 'Mom will come with me.']),
    createTestPage(['The dentist counts my teeth.']),
    createTestPage(['Then we go home.']),
  ];
  return createStory(
    { title: 'Going to the dentist', situation: 'A dental checkup', pages, ...overrides },
    testEditContext,
  );
}

export function listPageTexts(story: Story | undefined): string[][] | undefined {
  return story?.pages.map((page) => page.sentences.map(({ text }) => text));
}

export function getSentenceLocation(page: Page, sentenceIndex: number): SentenceLocation {
  const sentence = page.sentences[sentenceIndex];
  if (!sentence) {
    throw new Error(`sentenceIndex ${sentenceIndex} is out of range (sentenceCount ${page.sentences.length})`);
  }
  return { pageId: page.id, sentenceId: sentence.id };
}
