import { randomUUID } from 'node:crypto';
import { createEmptyAnswers } from '@social-story/core/story/answers-schema.ts';
import { screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../app/render-app.tsx';
import { createKeyword } from '../app/publish-template.ts';
import { acceptRulesAndPublish, searchTemplates } from '../app/template-actions.ts';
import { pressButton } from '../app/user-actions.ts';
import { createTestPage, createTestStory } from '../fakes/create-test-story.ts';

async function publishStoryWithPhoto(sentence: string): Promise<{ app: RenderedApp; keyword: string }> {
  const keyword = createKeyword();
  const story = createTestStory({
    title: `Sam visits ${keyword}`,
    situation: "Sam's checkup",
    answers: { ...createEmptyAnswers(), readerName: 'Sam' },
    pages: [createTestPage([sentence], { image: { source: 'photo', id: randomUUID(), width: 4, height: 3 } })],
  });
  const app = await renderApp({ url: `/story/${story.id}/share`, stories: [story], account: {} });
  await pressButton(/^Publish as a template/);
  await acceptRulesAndPublish();
  return { app, keyword };
}

test('the device sends only text, with the name removed', async () => {
  const { app, keyword } = await publishStoryWithPhoto('My name is Sam.');
  await screen.findByText('Published');

  expect(app.services.requests.find(({ method, path }) => method === 'POST' && path === '/templates')?.body).toEqual({
    storyId: expect.any(String),
    title: `[name] visits ${keyword}`,
    situation: "[name]'s checkup",
    language: 'en',
    pages: [{ sentences: [{ text: 'My name is [name].', type: 'descriptive' }] }],
  });
});

test('another account reads the template in Discover without the name', async () => {
  const { keyword } = await publishStoryWithPhoto('My name is Sam.');
  await screen.findByText('Published');
  await renderApp({ url: '/discover', account: {} });

  await searchTemplates(keyword, [`[name] visits ${keyword}`]);
  await pressButton(/^Preview/);

  expect(await screen.findByText('My name is [name].')).toBeOnTheScreen();
  expect(screen.queryByText(/Sam/)).toBeNull();
});

test('a text that fails the check is rejected with the reason and the sentence', async () => {
  await publishStoryWithPhoto('Sam can call 415-555-0123.');

  expect(await screen.findByText('Not published')).toBeOnTheScreen();
  expect(screen.getByText('“[name] can call 415-555-0123.”')).toBeOnTheScreen();
  expect(screen.getByText('Remove the phone number, email or address.')).toBeOnTheScreen();
});
