import { randomInt } from 'node:crypto';
import type { OwnTemplate } from '@social-story/core/api/templates.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { buildTemplateContent } from '@social-story/core/templates/template-content.ts';
import { sendPublication } from '@social-story/mobile/api/templates.ts';
import { updateAccount } from '@social-story/mobile/use-cases/account.ts';
import { loadDependencies, type Dependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { range } from 'es-toolkit';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { createTestDevice } from './create-test-device.ts';

/** A search term that no other test's template contains. It has no vowel or digit, so it passes the text check. */
export function createKeyword(): string {
  return range(12)
    .map(() => 'bmrvz'.charAt(randomInt(5)))
    .join('');
}

export interface PublishedTemplate {
  authorDevice: FakeServices;
  author: Dependencies;
  story: Story;
  template: OwnTemplate;
}

export function publishStory({ api }: Dependencies, story: Story): Promise<OwnTemplate> {
  return sendPublication(api, { storyId: story.id, ...buildTemplateContent(story, '') });
}

/** Publishes a story from a new account. */
export async function publishFromNewAccount(storyFields: Partial<Story> = {}): Promise<PublishedTemplate> {
  const story = createTestStory(storyFields);
  const authorDevice = await createTestDevice({ stories: [story], account: {} });
  const author = await loadDependencies(authorDevice);
  await updateAccount(author, { contentRulesAccepted: true });
  await author.stores.storage.close();
  return { authorDevice, author, story, template: await publishStory(author, story) };
}
