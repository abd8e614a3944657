// Forked by the acceptance tests' global set-up, which receives `{ url, mailInboxUrl }`.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '@social-story/dev-server/databases.ts';
import { startDevServer } from '@social-story/dev-server/start-dev-server.ts';
import { waitForShutdownSignal } from '@social-story/server/process/lifecycle.ts';
import { exitOnStartupError } from '@social-story/server/process/startup-error.ts';

async function runAcceptanceServer(): Promise<void> {
  const shutdownRequest = Promise.race([waitForShutdownSignal(), once(process, 'disconnect')]);
  const databaseName = `social_story_acceptance_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'social-story-acceptance-'));
  try {
    const server = await startDevServer({
      databaseName,
      dataDirectory,
      host: '127.0.0.1',
      port: 0,
      mailInboxPort: 0,
      // Each simulated device sends its own X-Forwarded-For, so the limits per IP address apply per device.
      overrides: { trustProxy: ['loopback'], log: { level: 'error' } },
    });
    process.send?.({ url: server.url, mailInboxUrl: server.mailInbox.url });
    await shutdownRequest;
    await server.close();
  } finally {
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  }
}

await runAcceptanceServer().catch(exitOnStartupError);
// The IPC channel would keep the process alive.
process.exit(0);
