import { createDevDependencies } from '@social-story/dev-server/dev-dependencies.ts';
import { startUnavailableServer } from './start-mock-server.ts';
import { startProcess, type TestProcess } from './start-process.ts';
import type { TestStorage } from './test-storage.ts';
import { waitUntil } from './wait-until.ts';

/** Runs `npm start`'s entry point on `storage`, with the secret key of `createTestServer`. Its SMTP server is down. */
export async function startProductionProcess(
  storage: TestStorage,
  variables: NodeJS.ProcessEnv = {},
): Promise<TestProcess> {
  const smtpServer = await startUnavailableServer();
  const { secretKey, publicUrl, contactAddress } = createDevDependencies();
  return startProcess('apps/server/src/main.ts', {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    PORT: '0',
    PUBLIC_URL: publicUrl,
    SECRET_KEY: secretKey,
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.port}`,
    MAIL_FROM: contactAddress,
    ...variables,
  });
}

export async function startProductionServer(
  storage: TestStorage,
  variables?: NodeJS.ProcessEnv,
): Promise<TestProcess & { url: string }> {
  const serverProcess = await startProductionProcess(storage, variables);
  const findUrl = (): string | undefined => serverProcess.output.stdout.match(/listening at ([^"]+)"/)?.[1];
  await waitUntil(() => findUrl() !== undefined || serverProcess.child.exitCode !== null);
  const url = findUrl();
  if (url === undefined) {
    throw new Error(`the server exited: ${serverProcess.output.stderr}`);
  }
  return { ...serverProcess, url };
}
