import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../app/create-test-device.ts';
import { finishStory } from '../app/reader-actions.ts';
import { launchApp, type RenderedApp } from '../app/render-app.tsx';
import { answerQuestions, pressButton, pressControl } from '../app/user-actions.ts';
import { createTestStory } from '../fakes/create-test-story.ts';

const story = createTestStory();

async function launchOffline(url: string): Promise<RenderedApp> {
  const services = await createTestDevice({ stories: [story], account: { cloudConsent: true } });
  services.network.setOnline(false);
  return launchApp(services, url);
}

test('a story reads fully offline', async () => {
  await launchOffline(`/story/${story.id}`);

  await pressButton('Read');
  expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow I will visit the dentist.')).toBeOnTheScreen();
  await pressButton('Next page');
  expect(screen.getByText('The dentist counts my teeth.')).toBeOnTheScreen();
  await pressButton('Next page');
  expect(screen.getByText('Then we go home.')).toBeOnTheScreen();
  await pressButton('Finish');
  expect(screen.getByText('The end')).toBeOnTheScreen();
});

test('finishing offline logs a reading that survives a restart', async () => {
  const { services } = await launchOffline(`/story/${story.id}/read`);

  await finishStory();

  const { stores } = await launchApp(services);
  expect(stores.readings.listItems(story.id)).toMatchObject([{ pagesViewed: 3, activitiesDone: 0 }]);
});

test('choosing the Cloud writer offline shows the offline message', async () => {
  await launchOffline('/new-story');
  await answerQuestions();

  await pressControl('radio', /^Cloud writer/);

  expect(await screen.findByText("You're offline – try the on-device writer or write by hand")).toBeOnTheScreen();
});
