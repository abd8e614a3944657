import { randomUUID } from 'node:crypto';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { renderApp } from '@social-story/test/app/render-app.tsx';
import { createSolidImage, RED } from '@social-story/test/app/test-images.ts';
import { pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

const IMAGE_BYTES = Buffer.from(createSolidImage(RED, 4, 4).encodeToBytes());

const imageFile = { id: randomUUID(), width: 4, height: 4 };
const generatedPage = createTestPage(['Sam waits.'], {
  image: { ...imageFile, source: 'generated', prompt: 'Sam in a chair' },
});
const photoPage = createTestPage(['We go home.'], { image: { ...imageFile, source: 'photo' } });
const story = createTestStory({
  title: "Sam's visit",
  writer: 'cloud',
  answers: { ...createEmptyAnswers(), readerName: 'Sam', hard: 'loud noise' },
  pages: [generatedPage, photoPage],
});

/** Returns the body of the request. */
async function sendReport(services: FakeServices): Promise<unknown> {
  await pressControl('radio', 'Unsafe or harmful');
  await pressButton('Send report');
  await screen.findByText('Report sent. Thank you.');
  return services.requests.find(({ path }) => path === '/generation-reports')?.body;
}

test('a draft report sends the masked text that it shows', async () => {
  const text = "[name]'s visit\n\nA dental checkup\n\n[name] waits.\n\nWe go home.";
  const { services } = await renderApp({ url: `/story/${story.id}/report`, stories: [story], account: {} });
  await screen.findByText(text);

  expect(await sendReport(services)).toEqual({ kind: 'draft', reason: 'unsafe', text });
});

test('a picture report sends the picture and the masked prompt that it shows', async () => {
  const url = `/story/${story.id}/report?pageId=${generatedPage.id}`;
  const { services, stores } = await renderApp({ url, stories: [story], account: {} });
  await services.fileSystem.writeBytes(stores.media.getPath(story.id, `${imageFile.id}.jpg`), IMAGE_BYTES);
  await screen.findByText('[name] in a chair');

  expect(await sendReport(services)).toEqual({
    kind: 'picture',
    reason: 'unsafe',
    text: '[name] in a chair',
    imageBase64: IMAGE_BYTES.toString('base64'),
  });
});

test('a picture whose file is missing is reported by its prompt', async () => {
  const url = `/story/${story.id}/report?pageId=${generatedPage.id}`;
  const { services } = await renderApp({ url, stories: [story], account: {} });

  expect(await sendReport(services)).toEqual({ kind: 'picture', reason: 'unsafe', text: '[name] in a chair' });
});

test('a photo cannot be reported', async () => {
  await renderApp({ url: `/story/${story.id}/report?pageId=${photoPage.id}`, stories: [story] });

  expect(await screen.findByText("This isn't here")).toBeOnTheScreen();
});
