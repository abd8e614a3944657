import { INITIAL_CREDITS } from '@social-story/core/api/limits.ts';
import { loadDependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../app/create-test-device.ts';
import { openPictureTab } from '../app/picture-actions.ts';
import { launchApp } from '../app/render-app.tsx';
import { pressButton } from '../app/user-actions.ts';
import type { FakeServices } from '../fakes/create-fake-services.ts';
import { createTestStory } from '../fakes/create-test-story.ts';

async function exhaustPictureCredits(services: FakeServices): Promise<void> {
  const { api } = await loadDependencies(services);
  for (let requestIndex = 0; requestIndex < INITIAL_CREDITS.pictureCredits; requestIndex += 1) {
    await api.sendRequest({ method: 'POST', path: '/picture', body: { prompt: 'A park', style: 'flat' } });
  }
  services.requests.length = 0;
}

test('at 0 picture credits, Generate opens the Paywall and sends no request', async () => {
  const story = createTestStory();
  const services = await createTestDevice({ stories: [story], account: { cloudConsent: true } });
  await exhaustPictureCredits(services);
  const { stores } = await launchApp(services, `/story/${story.id}`);
  await waitFor(() => expect(stores.session.account).toMatchObject({ plan: 'free', pictureCredits: 0 }));
  await openPictureTab('Generate');

  await pressButton('Generate');

  expect(await screen.findByText('More stories with Plus')).toBeOnTheScreen();
  expect(services.requests.map(({ path }) => path)).not.toContain('/picture');
});
