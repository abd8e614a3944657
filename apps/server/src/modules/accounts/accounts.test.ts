import { createTestServer } from '@social-story/test/server/create-test-server.ts';
import { dentistDraftRequest } from '@social-story/test/server/generation-fixtures.ts';
import { createSignedInClient, SignedInClient } from '@social-story/test/server/test-client.ts';
import { expect, test } from 'vitest';

test('a new account has neither consent nor sync', async () => {
  const client = await createSignedInClient(await createTestServer());

  expect(await client.getAccount()).toMatchObject({ cloudConsent: false, consentAt: null, syncEnabled: false });
});

test('records the time of consent', async () => {
  const client = await createSignedInClient(await createTestServer());

  const response = await client.patch('/account', { cloudConsent: true });

  expect(response.body).toMatchObject({ cloudConsent: true, consentAt: '2027-01-04T09:00:00.000Z' });
});

test('withdraws consent', async () => {
  const client = await createSignedInClient(await createTestServer(), { cloudConsent: true });

  await client.patch('/account', { cloudConsent: false });

  expect(await client.getAccount()).toMatchObject({ cloudConsent: false, consentAt: null });
});

test('a change of AI provider requires consent again', async () => {
  const { session } = await createSignedInClient(await createTestServer(), { cloudConsent: true });

  const client = new SignedInClient(await createTestServer({ aiProviderName: 'Other AI' }), session);

  expect(await client.getAccount()).toMatchObject({ cloudConsent: false, aiProviderName: 'Other AI' });
  expect((await client.post('/draft', dentistDraftRequest)).status).toBe(403);
});

test('refuses consent when the server has no AI provider', async () => {
  const client = await createSignedInClient(await createTestServer({ aiProviderName: undefined }));

  const response = await client.patch('/account', { cloudConsent: true });

  expect(response).toMatchObject({ status: 503, body: { code: 'feature_not_configured' } });
});

test.each([{}, { syncEnabled: true }])('the update %j keeps the consent', async (update) => {
  const client = await createSignedInClient(await createTestServer(), { cloudConsent: true });

  const response = await client.patch('/account', update);

  expect(response.body).toMatchObject({ ...update, cloudConsent: true });
});

test.each([{ storyCredits: 99 }, { plan: 'plus' }, { isBanned: false }])('rejects the update %j', async (update) => {
  const client = await createSignedInClient(await createTestServer());

  expect((await client.patch('/account', update)).status).toBe(400);
});
