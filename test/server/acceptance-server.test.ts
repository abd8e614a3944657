import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { startProcess, type TestProcess } from './start-process.ts';
import { TestClient } from './test-client.ts';
import { waitUntil } from './wait-until.ts';

async function startAcceptanceServer(): Promise<TestProcess & { url: string; mailInboxUrl: string }> {
  const serverProcess = startProcess('test/server/acceptance-server.ts', { DATABASE_URL: process.env.DATABASE_URL });
  onTestFinished(async () => {
    serverProcess.child.kill('SIGTERM');
    await serverProcess.waitForExit();
  });
  const [addresses] = await once(serverProcess.child, 'message');
  return { ...serverProcess, ...addresses };
}

test('sends a sign-in code over SMTP to its inbox', async () => {
  const server = await startAcceptanceServer();
  const client = new TestClient(server);
  const inbox = new TestClient({ url: server.mailInboxUrl });
  const findCode = async (): Promise<string | undefined> =>
    (await inbox.get('/api/email')).bytes.toString().match(/(\d{6}) is your code/)?.[1];

  await client.post('/auth/request', { email: 'parent@example.com' });
  await waitUntil(async () => (await findCode()) !== undefined);

  const response = await client.post('/auth/verify', { email: 'parent@example.com', code: await findCode() });
  expect(response.status).toBe(200);
});

test('lets a page of another origin read an error and embed a public response', async () => {
  const client = new TestClient(await startAcceptanceServer());
  const origin = 'http://localhost:8081';

  const responses = [await client.get('/account', { origin }), await client.get('/health', { origin })];

  expect(responses.map(({ headers }) => Object.fromEntries(headers))).toMatchObject([
    { 'access-control-allow-origin': '*', 'access-control-expose-headers': 'ETag, Retry-After' },
    { 'cross-origin-resource-policy': 'cross-origin' },
  ]);
});

test('exits when its parent disconnects', async () => {
  const server = await startAcceptanceServer();

  server.child.disconnect();

  expect(await server.waitForExit()).toBe(0);
  expect(server.output.stderr).toBe('');
});
