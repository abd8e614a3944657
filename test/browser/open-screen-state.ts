import type { Page } from '@playwright/test';
import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { copyStory } from '@social-story/core/story/copy-story.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { loadStores } from '@social-story/mobile/storage/load-stores.ts';
import { createTestDevice } from '../app/create-test-device.ts';
import { publishFromNewAccount } from '../app/publish-template.ts';
import { testEditContext } from '../fakes/create-test-story.ts';
import { openPreview } from './open-preview.ts';
import type { ScreenState } from './screen-states.ts';
import { pressControl } from './user-actions.ts';

function createSampleStories(): Story[] {
  const readerNames = ['Sam', 'Maya', 'Leo'];
  return STARTER_STORIES.slice(0, 6).map((starter, storyIndex) => ({
    ...copyStory(starter, testEditContext),
    writer: 'cloud',
    answers: { ...starter.answers, readerName: readerNames[storyIndex % readerNames.length] ?? '' },
  }));
}

/** Opens `state` on a device that has stories, a reading and answered questions. */
export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  const stories = createSampleStories();
  const { story, template } = await publishFromNewAccount(stories[0]);
  const device = await createTestDevice({ stories, account: state.isSignedOut ? undefined : {} });
  const { readings, newStoryForm, storage } = await loadStores(device);
  const finishedAt = device.clock.now().toISOString();
  readings.saveItem({ id: device.createUuid(), storyId: story.id, finishedAt, pagesViewed: 8, activitiesDone: 1 });
  newStoryForm.update({
    situation: 'Getting a haircut',
    readerName: 'Sam',
    steps: ['I sit in the chair'],
    helps: "Sam's teddy",
  });
  await storage.close();

  const url = state.url
    .replace(':story', story.id)
    .replace(':page', String(story.pages[0]?.id))
    .replace(':template', template.id);
  await openPreview(page, { url, device });
  for (const name of state.controlNames ?? []) {
    await pressControl(page, name);
  }
  await page.getByText(state.expectedText).filter({ visible: true }).first().waitFor();
}
