import { LIGHT_COLORS } from '@social-story/mobile/components/theme.ts';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { renderApp } from '../app/render-app.tsx';
import { fillField, pressButton } from '../app/user-actions.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';

/** Opens a draft of 9 descriptive sentences and makes the first `sentenceCount` of them commands. */
async function replaceSentences(sentenceCount: number): Promise<void> {
  const story = createTestStory({ pages: range(9).map((pageIndex) => createTestPage([`This is room ${pageIndex}.`])) });
  await renderApp({ url: `/story/${story.id}`, stories: [story] });
  for (const pageIndex of range(sentenceCount)) {
    await pressButton(`This is room ${pageIndex}., Descriptive`);
    await fillField('Sentence', 'I must sit still.');
  }
  await pressButton('Done');
}

test('each "I must sit still." is tagged directive', async () => {
  await replaceSentences(4);

  expect(screen.getAllByRole('button', { name: /^I must sit still\., Directive/ })).toHaveLength(4);
});

test('the meter is not amber at a ratio of exactly 2', async () => {
  await replaceSentences(3);

  expect(screen.getByLabelText('6 describing, 3 directing. 2:1 Good balance')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.accentSoft,
  });
});

test('the meter is amber below a ratio of 2', async () => {
  await replaceSentences(4);

  expect(screen.getByLabelText('5 describing, 4 directing. 1.2:1 Describe more')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.warningSoft,
  });
});
