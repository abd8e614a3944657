import { screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../app/render-app.tsx';
import { answerQuestions, pressButton, pressControl } from '../app/user-actions.ts';

async function openWriterChoice(): Promise<RenderedApp> {
  const app = await renderApp({ url: '/new-story', account: { cloudConsent: false } });
  await answerQuestions();
  return app;
}

test('"Not now" makes no network call', async () => {
  const { services } = await openWriterChoice();
  services.requests.length = 0;

  await pressControl('radio', /^Cloud writer/);
  await pressButton('Not now');

  expect(services.requests).toEqual([]);
});

test('"Not now" stays on the writer choice and creates no draft', async () => {
  const { stores } = await openWriterChoice();

  await pressControl('radio', /^Cloud writer/);
  await pressButton('Not now');

  expect(screen.getByText('Choose a writer')).toBeOnTheScreen();
  expect(stores.stories.listRecords()).toEqual([]);
});
