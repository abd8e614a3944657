import { launchApp, renderApp } from '@social-story/test/app/render-app.tsx';
import { answerQuestions, fillField, navigateBack, pressButton } from '@social-story/test/app/user-actions.ts';
import { screen } from '@testing-library/react-native';

test.each([
  [' a ', 'Describe the situation in 3 or more characters.'],
  ['a'.repeat(121), 'Use up to 120 characters. This has 121.'],
])('an invalid situation stays in its field with an error (%#)', async (situation, expected) => {
  await renderApp({ url: '/new-story' });
  await fillField('Situation', situation);

  await pressButton('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('the answers survive going back', async () => {
  await renderApp({ url: '/new-story' });
  await answerQuestions();

  await navigateBack();
  await navigateBack();
  await navigateBack();
  await pressButton('Next');

  expect(screen.getByLabelText('Where is it?')).toHaveDisplayValue('Park Road Dental');
});

test('the answers survive a restart', async () => {
  const { services } = await renderApp({ url: '/new-story' });
  await fillField('Situation', 'Moving house');

  await launchApp(services, '/new-story');

  expect(await screen.findByLabelText('Situation')).toHaveDisplayValue('Moving house');
});

test('clearing the answers can be undone', async () => {
  await renderApp({ url: '/new-story' });
  await fillField('Situation', 'Moving house');
  await pressButton('Clear all answers');

  await pressButton('Undo');

  expect(screen.getByLabelText('Situation')).toHaveDisplayValue('Moving house');
});

test('the starter that matches the situation is offered', async () => {
  await renderApp({ url: '/new-story' });

  await fillField('Situation', 'dentist tomorrow');

  expect(screen.getByText('A starter story is ready: “Going to the dentist”')).toBeOnTheScreen();
});

test('a ninth step cannot be added', async () => {
  await renderApp({ url: '/new-story/events' });

  for (let stepCount = 1; stepCount < 8; stepCount++) {
    await pressButton('Add a step');
  }

  expect(screen.queryByRole('button', { name: 'Add a step' })).toBeNull();
});

test('a step can be moved', async () => {
  const { stores } = await renderApp({ url: '/new-story/events' });
  await fillField('Step 1', 'We go home');
  await pressButton('Add a step');
  await fillField('Step 2', 'We wait');

  await pressButton('Options for step 2');
  await pressButton('Move up');

  expect(stores.newStoryForm.get().steps).toEqual(['We wait', 'We go home']);
});

test('a suggestion is appended to the typed answer', async () => {
  await renderApp({ url: '/new-story/feelings' });
  await fillField('What helps?', 'my teddy');

  await pressButton('Headphones');

  expect(screen.getByLabelText('What helps?')).toHaveDisplayValue('my teddy, Headphones');
});
