import { createEmptyAnswers } from '../story/answers-schema.ts';
import { createPage, createStory, type EditContext } from '../story/create-story.ts';
import type { Page } from '../story/page-schema.ts';
import type { Story } from '../story/story-schema.ts';
import type { StarterDefinition } from './starter-definition.ts';
import { STARTER_DEFINITIONS } from './starter-definitions.ts';

const CREATED_AT = new Date('2026-01-01T00:00:00.000Z');
const ID_COUNTER_LENGTH = 12;

/** Page and sentence ids are `storyId` with a counter as the last group, so they are the same on every launch. */
function createDeterministicContext(storyId: string): EditContext {
  let idCount = 0;
  return {
    clock: { now: () => CREATED_AT },
    createUuid: () => {
      idCount += 1;
      return storyId.slice(0, -ID_COUNTER_LENGTH) + String(idCount).padStart(ID_COUNTER_LENGTH, '0');
    },
  };
}

function createStarterStory(definition: StarterDefinition): Story {
  const { id, title, situation, ageBand, activity } = definition;
  const context = createDeterministicContext(id);
  const pages = definition.pages.map(({ sentences, symbolIds, tint }, pageIndex): Page => {
    const sentenceContents = sentences.map(([type, text]) => ({ type, text }));
    return {
      ...createPage(sentenceContents, context),
      image: { source: 'symbol', symbolIds, tint },
      activity: pageIndex === definition.pages.length - 1 ? activity : null,
    };
  });
  const answers = { ...createEmptyAnswers(), ageBand };
  return createStory({ id, title, situation, answers, pages, status: 'ready' }, context);
}

export const STARTER_STORIES: Story[] = STARTER_DEFINITIONS.map(createStarterStory);

export function findStarterStory(storyId: string): Story | undefined {
  return STARTER_STORIES.find(({ id }) => id === storyId);
}
