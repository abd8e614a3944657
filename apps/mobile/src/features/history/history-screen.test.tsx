import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { createTestReading } from '@social-story/test/app/create-reading-device.ts';
import { finishStory, renderStoryScreen } from '@social-story/test/app/reader-actions.ts';
import { renderApp } from '@social-story/test/app/render-app.tsx';
import { openTab, pressButton } from '@social-story/test/app/user-actions.ts';
import { createFakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

/** On Wednesday, January 6, with one reading at 10:15 on each of `januaryDays`. */
async function renderStoryHistory(januaryDays: number[]): Promise<void> {
  const story = createTestStory();
  const services = createFakeServices();
  services.clock.setNow(new Date(2027, 0, 6, 12));
  const readings = januaryDays.map((day) => createTestReading(story.id, new Date(2027, 0, day, 10, 15)));
  await renderStoryScreen('history', { services, story, readings });
}

test('the Library shows the last read date after a reading', async () => {
  await renderStoryScreen('read');

  await finishStory();
  await pressButton('Close');

  expect(await screen.findByText('Read today')).toBeOnTheScreen();
});

test.each(STARTER_STORIES.slice(0, 1))('the starter "$title" has history once it is read', async ({ id, title }) => {
  await renderApp({ url: `/story/${id}/read` });
  await finishStory();
  await pressButton('Close');

  await openTab('History');
  await pressButton(`${title}, Read today`);

  expect(await screen.findByText('Read 1 time')).toBeOnTheScreen();
});

test('the empty History tab leads to the Library', async () => {
  await renderApp({ url: '/history' });

  await pressButton('Choose a story');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('lists a reading with its pages and activities', async () => {
  await renderStoryHistory([6]);

  expect(screen.getByText('3 pages · 1 activity')).toBeOnTheScreen();
});

test('shows readings beyond the latest three on request', async () => {
  await renderStoryHistory([5, 1, 6, 4]);
  expect(screen.queryByText('Fri, Jan 1, 10:15 AM')).not.toBeOnTheScreen();

  await pressButton(/^Show earlier readings/);

  expect(screen.getByText('Fri, Jan 1, 10:15 AM')).toBeOnTheScreen();
});

test('charts the readings per week', async () => {
  await renderStoryHistory([1, 5, 6]);

  expect(screen.getByRole('img', { name: 'Week of Dec 28: 1 reading' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'This week: 2 readings' })).toBeOnTheScreen();
});

test('deletes a reading, and restores it on Undo', async () => {
  await renderStoryHistory([5, 6]);

  await pressButton('Delete reading: Yesterday, 10:15 AM');
  expect(screen.queryByText('Yesterday, 10:15 AM')).not.toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('Yesterday, 10:15 AM')).toBeOnTheScreen();
});

test('offers to turn the history on while it is off', async () => {
  const { stores } = await renderStoryScreen('history', { settings: { isHistoryEnabled: false } });

  await pressButton('Turn on');

  expect(stores.readerSettings.get().isHistoryEnabled).toBe(true);
});
