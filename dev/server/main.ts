import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { readPort } from '@social-story/server/config.ts';
import { waitForShutdownSignal } from '@social-story/server/process/lifecycle.ts';
import { exitOnStartupError } from '@social-story/server/process/startup-error.ts';
import { getDevDatabaseName } from './databases.ts';
import { startDevServer } from './start-dev-server.ts';

function findLocalNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

async function runDevServer(): Promise<void> {
  const port = readPort(process.env, 'PORT') ?? 3000;
  const publicUrl = `http://${findLocalNetworkAddress() ?? 'localhost'}:${port}`;
  const server = await startDevServer({
    databaseName: getDevDatabaseName(),
    dataDirectory: join(import.meta.dirname, '../../.dev-data'),
    // All interfaces, so that a phone on the same network can connect.
    host: '0.0.0.0',
    port,
    mailInboxPort: readPort(process.env, 'MAIL_INBOX_PORT') ?? 1080,
    overrides: { publicUrl },
  });

  server.mailInbox.addMessageListener((recipient, subject) => console.log(`Email to ${recipient}: ${subject}`));
  console.log(`API:        ${server.url} (from a phone: ${publicUrl})`);
  console.log(`Mail inbox: ${server.mailInbox.url} (sign-in codes are also printed here)`);

  await waitForShutdownSignal();
  await server.close();
}

await runDevServer().catch(exitOnStartupError);
