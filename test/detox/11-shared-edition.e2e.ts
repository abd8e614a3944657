import { by, element } from 'detox';
import { createTestDevice } from '../app/create-test-device.ts';
import { createInvitation } from '../app/shared-story.ts';
import { installApp } from './simulator.ts';
import { expectLabel, fillField, fillMultilineField, tapControls } from './user-actions.ts';

test("the owner sees an editor's change after sync", async () => {
  const { story, ownerDevice, code } = await createInvitation('editor');
  await installApp(await createTestDevice({ account: {} }), { url: '/invite' });
  await fillField('Invitation code', code);
  await tapControls('Join story', /Mom will come with me.*/);

  await fillMultilineField('Sentence', 'Grandma will come with me.');
  await tapControls('Done');
  await element(by.id('BackButton')).tap();
  await tapControls('Shared with me');
  await expectLabel(/.*Synced.*/);
  await installApp(ownerDevice, { url: `/story/${story.id}` });

  await expectLabel(/Grandma will come with me.*/);
});
