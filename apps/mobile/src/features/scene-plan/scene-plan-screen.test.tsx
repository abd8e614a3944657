import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import type { SceneElement, Story } from '@social-story/core/story/story-schema.ts';
import { renderApp } from '@social-story/test/app/render-app.tsx';
import { fillField, pressButton, pressControl } from '@social-story/test/app/user-actions.ts';
import { createTestStory, testEditContext } from '@social-story/test/fakes/create-test-story.ts';
import { screen } from '@testing-library/react-native';

function createTeddy(): SceneElement {
  return { id: testEditContext.createUuid(), kind: 'object', name: 'Teddy', description: 'Brown' };
}

/** Returns the function that reads the stored story. */
async function openScenePlan(sceneElements: SceneElement[] = []): Promise<() => Story | undefined> {
  const answers = { ...createEmptyAnswers(), place: 'The clinic', people: ['Mom'] };
  const story = createTestStory({ answers, sceneElements });
  const { stores } = await renderApp({ url: `/story/${story.id}/scene-plan`, stories: [story] });
  return () => stores.stories.findStory(story.id);
}

test('only an accepted suggestion is stored', async () => {
  const getStory = await openScenePlan();

  await pressButton('Add Mom');

  expect(getStory()?.sceneElements).toMatchObject([{ kind: 'character', name: 'Mom' }]);
});

test('a typed element is saved without a Save button', async () => {
  const getStory = await openScenePlan();

  await pressButton('Add a setting');
  await fillField('Name of setting 1', 'Classroom');
  await fillField('Description of setting 1', 'Blue walls');

  expect(getStory()?.sceneElements).toMatchObject([{ kind: 'setting', name: 'Classroom', description: 'Blue walls' }]);
});

test.each([
  ['Soft watercolor', 'watercolor'],
  ['Flat', 'flat'],
  ['Line art', 'line-art'],
])('the style "%s" is stored as %s', async (label, sceneStyle) => {
  const getStory = await openScenePlan();

  await pressControl('radio', label);

  expect(getStory()?.sceneStyle).toBe(sceneStyle);
});

test('a description past 200 characters shows the limit', async () => {
  await openScenePlan([createTeddy()]);

  await fillField('Description of object 1', 'd'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 characters/);
});

test('a 13th element shows the limit', async () => {
  await openScenePlan(Array.from({ length: 12 }, createTeddy));

  await pressButton('Add Mom');

  expect(screen.getByText('A scene plan can have up to 12 items.')).toBeOnTheScreen();
});

test('an element can be removed', async () => {
  const getStory = await openScenePlan([createTeddy()]);

  await pressButton('Remove object 1');

  expect(getStory()?.sceneElements).toEqual([]);
});
