import { expect, test } from 'vitest';
import { createTestServer } from './create-test-server.ts';
import { dentistDraftRequest } from './generation-fixtures.ts';
import { createJpegBytes, getMediaUrl, putBytes } from './media-requests.ts';
import { createStoryFixture } from './sync-requests.ts';
import { countStatuses, createSignedInClient, runInParallel, SignedInClient, TestClient } from './test-client.ts';

test('20 simultaneous drafts on two replicas use exactly 3 credits', async () => {
  const firstClient = await createSignedInClient(await createTestServer(), { cloudConsent: true });
  const secondClient = new SignedInClient(await createTestServer(), firstClient.session);

  const responses = await runInParallel(20, (index) =>
    (index % 2 === 0 ? firstClient : secondClient).post('/draft', dentistDraftRequest),
  );

  expect(countStatuses(responses)).toEqual({ 200: 3, 402: 17 });
});

test('two replicas share a rate limit', async () => {
  const firstClient = new TestClient(await createTestServer());
  const secondClient = new TestClient(await createTestServer());

  await runInParallel(10, () => firstClient.post('/auth/request', { email: 'parent@example.com' }));

  expect((await secondClient.post('/auth/request', { email: 'parent@example.com' })).status).toBe(429);
});

test("a replica accepts the other's signed URL, and the other serves the file", async () => {
  const { owner, story } = await createStoryFixture();
  const secondClient = new TestClient(await createTestServer());

  await putBytes(secondClient, await getMediaUrl(owner, 'upload', story.id));

  expect((await owner.get(await getMediaUrl(owner, 'download', story.id))).bytes).toEqual(createJpegBytes());
});
