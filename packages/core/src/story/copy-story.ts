import { createEmptyAnswers } from './answers-schema.ts';
import type { EditContext } from './create-story.ts';
import { STORY_LIMITS, StoryLimitError, type StoryLimitName } from './limits.ts';
import type { Page } from './page-schema.ts';
import { maskReaderName, unmaskReaderName } from './reader-name.ts';
import { listOrdinaryPages } from './story-content.ts';
import type { Story } from './story-schema.ts';

/** An independent story with the same content. Page and media ids are scoped to their story, so they are kept. */
export function copyStory(story: Story, context: EditContext): Story {
  const createdAt = context.clock.now().toISOString();
  const status = story.status === 'archived' ? 'draft' : story.status;
  return { ...story, id: context.createUuid(), ownerId: null, status, createdAt, updatedAt: createdAt };
}

/**
 * A copy with `previousName` replaced by `readerName`, and nothing else that is personal to the first reader.
 * Generated pictures are left out with the scene plan, because they and their prompts depict it.
 */
export function copyStoryForReader(
  story: Story,
  { previousName, readerName }: { previousName: string; readerName: string },
  context: EditContext,
): Story {
  function replaceName(text: string, limitName: StoryLimitName): string {
    const replacedText = unmaskReaderName(maskReaderName(text, previousName), readerName);
    if (replacedText.length > STORY_LIMITS[limitName]) {
      throw new StoryLimitError(limitName);
    }
    return replacedText;
  }

  function copyPage(page: Page): Page {
    return {
      ...page,
      sentences: page.sentences.map((sentence) => ({
        ...sentence,
        text: replaceName(sentence.text, 'sentenceLength'),
      })),
      image: page.image?.source === 'symbol' ? page.image : null,
      narration: null,
      activity: page.activity && {
        ...page.activity,
        prompt: replaceName(page.activity.prompt, 'activityPromptLength'),
      },
    };
  }

  return {
    ...copyStory(story, context),
    title: replaceName(story.title, 'titleLength'),
    situation: replaceName(story.situation, 'situationLength'),
    answers: { ...createEmptyAnswers(), readerName, ageBand: story.answers.ageBand },
    sceneElements: [],
    pages: listOrdinaryPages(story).map(copyPage),
  };
}
