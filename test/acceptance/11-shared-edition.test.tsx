import { randomUUID } from 'node:crypto';
import { MediaStore } from '@social-story/mobile/storage/media-store.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../app/create-test-device.ts';
import { launchApp, renderApp } from '../app/render-app.tsx';
import { fillField, navigateBack, pressButton, pressControl } from '../app/user-actions.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';

const JPEG_BYTES = Buffer.from('ffd8ffe000104a46', 'hex');
const M4A_BYTES = Buffer.from('\0\0\0\x18ftypM4A ');

/** The owner invites an editor to a story with a photo and narration, and the editor accepts on a second device. */
async function acceptEditorInvite(): Promise<{
  storyId: string;
  ownerDevice: FakeServices;
  editorDevice: FakeServices;
}> {
  const image = { source: 'photo', id: randomUUID(), width: 4, height: 3 } as const;
  const narration = { id: randomUUID(), durationMs: 900 };
  const story = createTestStory({ pages: [createTestPage(['Then we go home.'], { image, narration })] });
  const ownerDevice = await createTestDevice({ stories: [story], account: {} });
  const media = new MediaStore(ownerDevice.fileSystem);
  await ownerDevice.fileSystem.writeBytes(media.getPath(story.id, `${image.id}.jpg`), JPEG_BYTES);
  await ownerDevice.fileSystem.writeBytes(media.getPath(story.id, `${narration.id}.m4a`), M4A_BYTES);

  await launchApp(ownerDevice, `/story/${story.id}/share`);
  await pressButton(/^Invite a viewer or editor/);
  await fillField('Their name', 'Grandma');
  await pressControl('radio', /^Editor/);
  await pressButton('Create invitation');
  await pressButton('Send link');

  const { services: editorDevice } = await renderApp({ url: '/invite', account: {} });
  await fillField('Invitation code', ownerDevice.shareSheet.sharedTexts.join());
  await pressButton('Join story');
  await screen.findByText('Then we go home.');
  return { storyId: story.id, ownerDevice, editorDevice };
}

test("the owner sees an editor's change after sync", async () => {
  const { storyId, ownerDevice } = await acceptEditorInvite();

  await pressButton(/^Then we go home\./);
  await fillField('Sentence', 'Then we go to the park.');
  await pressButton('Done');
  await navigateBack();
  await pressControl('radio', 'Shared with me');
  await screen.findByText('Synced');
  await launchApp(ownerDevice, `/story/${storyId}`);

  expect(await screen.findByText('Then we go to the park.')).toBeOnTheScreen();
});

test('the editor receives the picture and the narration', async () => {
  const { ownerDevice, editorDevice } = await acceptEditorInvite();

  await waitFor(() => expect(editorDevice.fileSystem.files.size).toBe(2));

  expect(editorDevice.fileSystem.files).toEqual(ownerDevice.fileSystem.files);
});
