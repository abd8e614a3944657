import { setSentenceText } from '@social-story/core/story/edit-sentences.ts';
import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { renderStudio } from '@social-story/test/app/render-studio.ts';
import { createSharedStory, runOnDevice } from '@social-story/test/app/shared-story.ts';
import { fillField, pressButton } from '@social-story/test/app/user-actions.ts';
import {
  createTestPage,
  createTestStory,
  getSentenceLocation,
  listPageTexts,
} from '@social-story/test/fakes/create-test-story.ts';
import { act, screen } from '@testing-library/react-native';

const winner = createTestPage(['Winner.']);
const pages = [winner, createTestPage(['Copy.'], { conflictOfPageId: winner.id }), createTestPage(['Last.'])];

test.each([
  ['Keep the one above', ['Winner.', 'Last.']],
  ['Keep this one', ['Copy.', 'Last.']],
  ['Keep both', ['Winner.', 'Copy.', 'Last.']],
])('"%s" leaves %j', async (label, expected) => {
  const { getStory } = await renderStudio({ pages });

  await pressButton(`${label}, page 1`);

  expect(listPageTexts(getStory())?.flat()).toEqual(expected);
  expect(screen.queryByText('Another version of page 1')).toBeNull();
});

test('the top of Studio names the page that has a conflict', async () => {
  await renderStudio({ pages });

  expect(screen.getByText('Choose a version of page 1 below.')).toBeOnTheScreen();
});

test('a page moves past a page and its conflict copy in one step', async () => {
  const { getStory } = await renderStudio({ pages });

  await pressButton('Options for page 2');
  await pressButton('Move page up');

  expect(listPageTexts(getStory())?.flat()).toEqual(['Last.', 'Winner.', 'Copy.']);
});

test('a sentence does not move into a conflict copy', async () => {
  const { getStory } = await renderStudio({ pages });

  await pressButton(/^Last\./);
  await pressButton('Sentence options');
  await pressButton('Move sentence up');

  expect(listPageTexts(getStory())).toEqual([['Winner.', 'Last.'], ['Copy.'], []]);
});

test('the reorder screen skips conflict copies', async () => {
  const story = createTestStory({ pages });

  await renderApp({ url: `/story/${story.id}/reorder`, stories: [story] });

  expect(screen.getByText('2. Last.')).toBeOnTheScreen();
});

test('the Library marks a story with a conflict', async () => {
  await renderApp({ stories: [createTestStory({ pages })] });

  expect(await screen.findByText('Choose a version')).toBeOnTheScreen();
});

test('a viewer sees no conflict copy', async () => {
  const { story, memberDevice } = await createSharedStory('viewer', createTestStory({ pages }));

  await launchApp(memberDevice, `/story/${story.id}`);

  expect(await screen.findByText('Winner.')).toBeOnTheScreen();
  expect(screen.queryByText('Copy.')).toBeNull();
});

test('typing continues in the same input through a pull that changes its sentence', async () => {
  const { story, ownerDevice, memberDevice } = await createSharedStory('editor', createTestStory({ pages: [winner] }));
  const { syncEngine } = await launchApp(ownerDevice, `/story/${story.id}`);
  await pressButton(/^Winner\./);
  await fillField('Sentence', 'We wa');
  const input = screen.getByLabelText('Sentence');

  await act(async () => {
    await runOnDevice(memberDevice, ({ stores }) =>
      stores.stories.editStory(story.id, (current) =>
        setSentenceText(current, getSentenceLocation(winner, 0), 'Editor.'),
      ),
    );
    await syncEngine.runSync();
  });

  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue('We wa');
});
