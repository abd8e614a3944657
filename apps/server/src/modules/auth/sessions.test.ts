import { createTestServer } from '@social-story/test/server/create-test-server.ts';
import { createSignedInClient, TestClient } from '@social-story/test/server/test-client.ts';
import { dumpDatabase } from '@social-story/test/server/test-storage.ts';
import { expect, test } from 'vitest';

test.each(['', 'Bearer', 'Bearer unknown', 'Basic abc'])('responds 401 to Authorization %j', async (authorization) => {
  const client = new TestClient(await createTestServer());

  const response = await client.get('/account', { authorization });

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

test('stores no session token', async () => {
  const server = await createTestServer();

  const client = await createSignedInClient(server);

  expect(await dumpDatabase(server)).not.toContain(client.session.token);
});

test('sign-out revokes that session and no other', async () => {
  const server = await createTestServer();
  const firstDevice = await createSignedInClient(server, { email: 'parent@example.com' });
  const secondDevice = await createSignedInClient(server, { email: 'parent@example.com' });

  await firstDevice.delete('/auth/session');

  expect((await firstDevice.get('/account')).status).toBe(401);
  expect((await secondDevice.get('/account')).status).toBe(200);
});

test('a session expires after 180 days without use', async () => {
  const server = await createTestServer();
  const client = await createSignedInClient(server);

  server.clock.advanceTime({ days: 181 });

  expect((await client.get('/account')).status).toBe(401);
});

test('using a session renews it', async () => {
  const server = await createTestServer();
  const client = await createSignedInClient(server);
  server.clock.advanceTime({ days: 100 });
  await client.get('/account');

  server.clock.advanceTime({ days: 100 });

  expect((await client.get('/account')).status).toBe(200);
});

test('a job deletes expired sessions and codes', async () => {
  const server = await createTestServer();
  const client = await createSignedInClient(server);
  await client.post('/auth/request', { email: 'other@example.com' });
  server.clock.advanceTime({ days: 181 });

  await server.runJobs();

  expect(await dumpDatabase(server)).not.toMatch(/^public\.(sessions|email_codes) /m);
});
