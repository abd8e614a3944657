import { createTestDevice } from '../app/create-test-device.ts';
import { publishFromNewAccount, publishStory } from '../app/publish-template.ts';
import { createTestStory } from '../fakes/create-test-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, expectNoLabel, tapControls } from './user-actions.ts';

test("blocking an author removes all of that author's templates from Discover", async () => {
  const { author } = await publishFromNewAccount({ title: 'Ferry one' });
  await publishStory(author, createTestStory({ title: 'Ferry two' }));
  await installApp(await createTestDevice({ account: {} }), { url: '/discover' });
  await expectLabel('Options for Ferry one');

  await tapControls('Options for Ferry two', 'Block author', 'Block');

  await expectLabel('Author blocked.');
  await expectNoLabel(/Options for Ferry.*/);
});
