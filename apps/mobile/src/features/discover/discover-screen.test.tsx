import { randomUUID } from 'node:crypto';
import { STARTER_STORIES } from '@social-story/core/starters/starter-stories.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import { launchApp, renderApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import {
  createKeyword,
  publishFromNewAccount,
  type PublishedTemplate,
} from '@social-story/test/app/publish-template.ts';
import { listShownTemplateTitles, searchTemplates } from '@social-story/test/app/template-actions.ts';
import { fillField, pressButton } from '@social-story/test/app/user-actions.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { sendWithdrawal } from '../../api/templates.ts';

/** Opens Discover on a new account, with one template by another account listed. */
async function showTemplate(): Promise<RenderedApp & PublishedTemplate> {
  const title = createKeyword();
  const publishedTemplate = await publishFromNewAccount({ title });
  const app = await renderApp({ url: '/discover', account: {} });
  await searchTemplates(title, [title]);
  return { ...app, ...publishedTemplate };
}

test('signed out, it points to the starter stories', async () => {
  await renderApp({ url: '/discover' });
  await screen.findByText(/^Sign in to find and copy templates/);

  await pressButton('See starter stories');

  expect(await screen.findByText(String(STARTER_STORIES[0]?.title))).toBeOnTheScreen();
});

test('offline, it points to the starter stories', async () => {
  const { services } = await renderApp({ url: '/discover', account: {} });

  await act(() => services.network.setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See starter stories' })).toBeOnTheScreen();
});

test('with no templates, it points to the starter stories', async () => {
  const services = await createTestDevice({ account: {} });
  interceptNextRequest(services, '/templates', async () => new Response('{"templates":[],"nextCursor":null}'));

  await launchApp(services, '/discover');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See starter stories' })).toBeOnTheScreen();
});

test.each([
  ['without a match', createKeyword(), 'No templates found'],
  ['past the length limit', 'a'.repeat(121), 'Use up to 120 characters. This has 121.'],
])('a search %s says so', async (_description, query, expectedMessage) => {
  await renderApp({ url: '/discover', account: {} });

  await fillField('Search templates', query);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  await publishFromNewAccount();
  const services = await createTestDevice({ account: {} });
  interceptNextRequest(services, '/templates', async () => new Response('Bad gateway', { status: 502 }));
  await launchApp(services, '/discover');

  await pressButton('Retry');

  await waitFor(() => expect(listShownTemplateTitles()).not.toEqual([]));
});

test('the end of the list loads the page at nextCursor', async () => {
  const { template } = await publishFromNewAccount();
  const firstPage = { templates: [{ ...template, id: randomUUID(), title: 'First page' }], nextCursor: '999999999' };
  const services = await createTestDevice({ account: {} });
  interceptNextRequest(services, '/templates', async () => new Response(JSON.stringify(firstPage)));

  await launchApp(services, '/discover');

  await waitFor(() => expect(listShownTemplateTitles().slice(0, 2)).toEqual(['First page', expect.any(String)]));
});

test('a report sends its reason and removes the template', async () => {
  const { services, template } = await showTemplate();

  await pressButton(`Options for ${template.title}`);
  await pressButton('Report');
  await pressButton('Spam or advertising');

  await screen.findByText('No templates found');
  expect(services.requests).toContainEqual({
    method: 'POST',
    path: `/templates/${template.id}/reports`,
    body: { reason: 'spam' },
  });
});

test('blocking from the preview returns to the list', async () => {
  const { template } = await showTemplate();
  await pressButton(new RegExp(`^Preview ${template.title}`));
  await screen.findByText('Page 3 of 3');

  await pressButton(`Options for ${template.title}`);
  await pressButton('Block author');
  await pressButton('Block');

  expect(await screen.findByText('No templates found')).toBeOnTheScreen();
});

test('the preview of a withdrawn template says so', async () => {
  const { author, template } = await publishFromNewAccount();
  await sendWithdrawal(author.api, template.id);

  await renderApp({ url: `/template/${template.id}`, account: {} });

  expect(await screen.findByText('This template is gone')).toBeOnTheScreen();
});
