import type { ParsedStoryText } from '@social-story/core/export/parse-story-text.ts';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { createDraftPages } from '@social-story/core/story/create-draft-pages.ts';
import { createStory } from '@social-story/core/story/create-story.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import type { Dependencies } from './dependencies.ts';

export function createStoryFromText(
  { services, stores }: Dependencies,
  parsedText: ParsedStoryText,
  { title, readerName }: { title: string; readerName: string },
): Story {
  const pages = createDraftPages({ pages: parsedText.pages, readerName, language: 'en' }, services);
  const story = createStory({ title, answers: { ...createEmptyAnswers(), readerName }, pages }, services);
  stores.stories.addStory(story);
  return story;
}
