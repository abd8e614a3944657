import { dropNextResponse, interceptNextRequest } from '@social-story/test/app/intercept-request.ts';
import { createUniqueEmail } from '@social-story/test/app/mail-inbox.ts';
import { renderAnsweredForm } from '@social-story/test/app/render-answered-form.ts';
import { launchApp, type RenderedApp } from '@social-story/test/app/render-app.tsx';
import { completeSignIn, pressButton } from '@social-story/test/app/user-actions.ts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { revokeSession } from '../../api/auth.ts';
import { refreshAccount } from '../../use-cases/account.ts';

function renderConfirmation(email?: string): Promise<RenderedApp> {
  return renderAnsweredForm('/new-story/confirm', { account: { email, cloudConsent: true } });
}

test("shows the answers with the reader's name masked", async () => {
  await renderConfirmation();

  expect(await screen.findByText("[name]'s teddy")).toBeOnTheScreen();
  expect(screen.queryByText(/Sam/)).toBeNull();
});

test('sends the shown fields and no other', async () => {
  const { services } = await renderConfirmation();

  await pressButton('Send and write');

  await screen.findByText(/^AI draft/);
  expect(services.requests.find(({ path }) => path === '/draft')?.body).toEqual({
    answers: {
      situation: 'Going to the dentist',
      people: ['Mom'],
      steps: ['I sit in the big chair'],
      helps: "[name]'s teddy",
    },
    ageBand: '6-8',
  });
});

test('a failed draft says that no credit was used, and Retry sends the same answers', async () => {
  const { services } = await renderConfirmation();
  const failure = JSON.stringify({ code: 'generation_failed', message: 'no credit used' });
  interceptNextRequest(services, '/draft', async () => new Response(failure, { status: 503 }));
  await pressButton('Send and write');
  await screen.findByText("Couldn't finish – no credit used");

  await pressButton('Retry');

  await screen.findByText(/^AI draft/);
  expect(screen.getByText(/I sit in the big chair/)).toBeOnTheScreen();
});

test('an expired session leads to Sign in and back to the same answers', async () => {
  const email = createUniqueEmail();
  const app = await renderConfirmation(email);
  await act(() => refreshAccount(app));
  await act(() => revokeSession(app.api));

  await pressButton('Send and write');
  await completeSignIn(email);

  expect(await screen.findByText("[name]'s teddy")).toBeOnTheScreen();
});

describe('after a restart, the draft whose response was lost', () => {
  async function restartWithLostDraft(): Promise<RenderedApp> {
    const { services } = await renderConfirmation();
    dropNextResponse(services, '/draft');
    await pressButton('Send and write');
    await screen.findByText(/didn't arrive/);
    return launchApp(services);
  }

  test('opens from the Library', async () => {
    await restartWithLostDraft();

    await pressButton('Get draft');

    expect(await screen.findByText(/^AI draft/)).toBeOnTheScreen();
  });

  test('does not open above a screen that the user has moved to', async () => {
    const { services, stores, queryClient } = await restartWithLostDraft();
    const navigation = Promise.withResolvers<null>();
    interceptNextRequest(services, '/draft', (sendRequest) => navigation.promise.then(sendRequest));
    await pressButton('Get draft');
    await pressButton('Import a story');

    navigation.resolve(null);
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));

    expect(stores.stories.listRecords()).toHaveLength(1);
    expect(screen.queryByText(/^AI draft/)).toBeNull();
  });
});
