import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { dropNextResponse, interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import { openPictureTab } from '@social-story/test/app/picture-actions.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, screen } from '@testing-library/react-native';

const story = createTestStory({
  answers: { ...createEmptyAnswers(), readerName: 'Sam' },
  sceneStyle: 'flat',
  pages: [createTestPage(['Sam sits down.'])],
});
const studioUrl = `/story/${story.id}`;

async function openGenerateTab(cloudConsent = true): Promise<FakeServices> {
  const { services } = await renderApp({ url: studioUrl, stories: [story], account: { cloudConsent } });
  await openPictureTab('Generate');
  return services;
}

async function generateWithDroppedResponse(): Promise<FakeServices> {
  const services = await openGenerateTab();
  dropNextResponse(services, '/picture');
  await pressButton('Generate');
  await screen.findByText(/won't use a second credit/);
  return services;
}

/** Returns the function that sends the delayed request. */
function delayNextRequest(services: FakeServices): () => void {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  interceptNextRequest(services, '/picture', (sendRequest) => promise.then(sendRequest));
  return () => resolve(undefined);
}

function listPictureRequestBodies(services: FakeServices): unknown[] {
  return services.requests.filter(({ path }) => path === '/picture').map(({ body }) => body);
}

test('the request holds only the prompt that was shown and the style', async () => {
  const prompt = 'Scene: [name] sits down.\nStyle: flat shapes with solid colors';
  const services = await openGenerateTab();
  expect(screen.getByText(prompt)).toBeOnTheScreen();

  await pressButton('Generate');
  await screen.findByRole('button', { name: 'Use this picture' });

  expect(listPictureRequestBodies(services)).toEqual([{ prompt, style: 'flat' }]);
});

test('a generated picture lowers the balance that is shown', async () => {
  await openGenerateTab();

  await pressButton('Generate');
  await pressButton('Make another');

  expect(await screen.findByText('Uses 1 picture credit. You have 9 left.')).toBeOnTheScreen();
});

test('a generated picture offers a report', async () => {
  await openGenerateTab();

  await pressButton('Generate');

  expect(await screen.findByRole('button', { name: 'Report this picture' })).toBeOnTheScreen();
});

test('nothing is sent when consent is withheld', async () => {
  const services = await openGenerateTab(false);

  await pressButton('Generate');
  await pressButton('Not now');

  expect(listPictureRequestBodies(services)).toEqual([]);
});

test('offline, Generate shows the offline message', async () => {
  const services = await openGenerateTab();
  await act(() => services.network.setOnline(false));

  await pressButton('Generate');

  expect(screen.getByRole('alert')).toHaveTextContent(/^You're offline/);
});

test('a failed generation says that no credit was used', async () => {
  const services = await openGenerateTab();
  const body = JSON.stringify({ code: 'generation_failed', message: 'no credit used' });
  interceptNextRequest(services, '/picture', async () => new Response(body, { status: 503 }));

  await pressButton('Generate');

  expect(await screen.findByText("Couldn't finish – no credit used")).toBeOnTheScreen();
});

test('Cancel returns to Generate with the same balance', async () => {
  delayNextRequest(await openGenerateTab());
  await pressButton('Generate');

  await pressButton('Cancel');

  expect(await screen.findByText('Uses 1 picture credit. You have 10 left.')).toBeOnTheScreen();
});

test('a picture arrives after its screen was closed and opened again', async () => {
  const sendDelayedRequest = delayNextRequest(await openGenerateTab());
  await pressButton('Generate');
  await navigateBack();
  await pressButton('Picture for page 1');
  await screen.findByText('Making your picture…');

  sendDelayedRequest();

  expect(await screen.findByRole('button', { name: 'Remove picture' })).toBeOnTheScreen();
});

test('after a restart, the page offers to retry a picture that did not arrive', async () => {
  await launchApp(await generateWithDroppedResponse(), studioUrl);

  await pressButton('Picture for page 1');
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Use this picture' })).toBeEnabled();
});

test('a later launch adds a picture that did not arrive', async () => {
  const services = await generateWithDroppedResponse();
  services.clock.advance(3_600_000);

  const { stores } = await launchApp(services);

  expect(await screen.findByText('Added 1 picture that you generated earlier.')).toBeOnTheScreen();
  expect(stores.stories.findStory(story.id)?.pages[0]?.image?.source).toBe('generated');
});
