import { createTestServer } from '@social-story/test/server/create-test-server.ts';
import { listRoutes } from '@social-story/test/server/list-routes.ts';
import { createDeviceClient, TestClient } from '@social-story/test/server/test-client.ts';
import { expect, test, vi } from 'vitest';

test('only these routes respond without a session', async () => {
  const server = await createTestServer();
  const client = new TestClient(server);

  const publicRouteNames = [];
  for (const { name, method, path } of await listRoutes(server)) {
    if ((await client.request(method, path)).status !== 401) {
      publicRouteNames.push(name);
    }
  }

  expect(publicRouteNames.toSorted()).toEqual([
    'GET /delete-account',
    'GET /generations/{key}/picture',
    'GET /health',
    'GET /invites/{code}',
    'GET /openapi.json',
    'GET /privacy',
    'GET /stories/{id}/media/{fileName}',
    'GET /terms',
    'POST /auth/device',
    'POST /auth/request',
    'POST /auth/verify',
    'POST /confirm-deletion',
    'POST /delete-account',
    'POST /webhooks/app-store',
    'POST /webhooks/play',
    'PUT /stories/{id}/media/{fileName}',
  ]);
});

test('GET /health responds 503 while the database does not respond', async () => {
  const server = await createTestServer();
  const client = new TestClient(server);
  const query = vi.spyOn(server.pool, 'query').mockRejectedValue(new Error('connect ECONNREFUSED'));

  const response = await client.get('/health');
  query.mockRestore();

  expect([response, await client.get('/health')]).toMatchObject([{ status: 503 }, { status: 200 }]);
});

test.each([
  { path: '/unknown', status: 404, code: 'not_found' },
  { path: '/invites/%', status: 400, code: 'invalid_request' },
])('GET $path gives the error $code', async ({ path, status, code }) => {
  const client = new TestClient(await createTestServer());

  expect(await client.get(path)).toMatchObject({ status, body: { code, message: expect.any(String) } });
});

test.each([
  { method: 'DELETE', path: '/auth/session', status: 204 },
  { method: 'POST', path: '/generations/key-1/cancel', status: 200 },
  { method: 'POST', path: '/sync/pull', status: 400 },
])('$method $path with a JSON content type and no body gives $status', async ({ method, path, status }) => {
  const client = await createDeviceClient(await createTestServer());

  const response = await client.request(method, path, undefined, { 'content-type': 'application/json' });

  expect(response.status).toBe(status);
});

test('forbids caching a response', async () => {
  const client = await createDeviceClient(await createTestServer());

  expect((await client.get('/sync/manifest')).headers.get('cache-control')).toBe('no-store');
});

test.each([
  { path: '/terms', text: 'Plus adds 30 stories' },
  { path: '/privacy', text: 'Example AI' },
  { path: '/delete-account', text: 'Send me a code' },
])('the page $path contains "$text"', async ({ path, text }) => {
  const client = new TestClient(await createTestServer());

  expect((await client.get(path)).body).toContain(text);
});
