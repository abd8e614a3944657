import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../app/create-test-device.ts';
import { exhaustPictureCredits } from '../app/exhaust-picture-credits.ts';
import { openPictureTab } from '../app/picture-actions.ts';
import { launchApp } from '../app/render-app.tsx';
import { pressButton } from '../app/user-actions.ts';
import { createTestStory } from '../fakes/create-test-story.ts';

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
