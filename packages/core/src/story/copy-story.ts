import { createEmptyAnswers } from './answers-schema.ts';
import type { EditContext } from './create-story.ts';
import { replaceReaderName } from './replace-reader-name.ts';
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
  const copy: Story = {
    ...copyStory(story, context),
    answers: { ...createEmptyAnswers(), readerName, ageBand: story.answers.ageBand },
    sceneElements: [],
    pages: listOrdinaryPages(story).map((page) => ({
      ...page,
      image: page.image?.source === 'symbol' ? page.image : null,
      narration: null,
    })),
  };
  return replaceReaderName(copy, previousName);
}
