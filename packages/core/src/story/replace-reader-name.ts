import { isEqual } from 'es-toolkit';
import { STORY_LIMITS, StoryLimitError, type StoryLimitName } from './limits.ts';
import type { Page } from './page-schema.ts';
import { maskReaderName, READER_NAME_PLACEHOLDER, unmaskReaderName } from './reader-name.ts';
import type { Story } from './story-schema.ts';

/** Replaces `previousName` with the story's `readerName` in its text and its scene plan. */
export function replaceReaderName(story: Story, previousName: string): Story {
  function replaceInText(text: string, limitName: StoryLimitName): string {
    const replacedText = unmaskReaderName(maskReaderName(text, previousName), story.answers.readerName);
    if (replacedText.length > STORY_LIMITS[limitName]) {
      throw new StoryLimitError(limitName);
    }
    return replacedText;
  }

  function replaceInPage(page: Page): Page {
    const { sentences, activity } = page;
    const replacedPage = {
      ...page,
      sentences: sentences.map((sentence) => ({ ...sentence, text: replaceInText(sentence.text, 'sentenceLength') })),
      activity: activity && { ...activity, prompt: replaceInText(activity.prompt, 'activityPromptLength') },
    };
    return isEqual(replacedPage, page) ? page : replacedPage;
  }

  return {
    ...story,
    title: replaceInText(story.title, 'titleLength'),
    situation: replaceInText(story.situation, 'situationLength'),
    sceneElements: story.sceneElements.map((element) => ({
      ...element,
      name: replaceInText(element.name, 'sceneNameLength'),
      description: replaceInText(element.description, 'sceneDescriptionLength'),
    })),
    pages: story.pages.map(replaceInPage),
  };
}

/**
 * After `readerName` has changed from `previousName`, keeps the text from holding a name that is no longer masked.
 * Returns `story` itself if the name was removed, or only extended, as from "Sam" to "Sam Lee".
 */
export function applyReaderNameChange(story: Story, previousName: string): Story {
  const { readerName } = story.answers;
  const isStillMasked = maskReaderName(previousName, readerName) === READER_NAME_PLACEHOLDER;
  if (previousName === '' || readerName === '' || readerName === previousName || isStillMasked) {
    return story;
  }
  return replaceReaderName(story, previousName);
}
