import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabaseIfMissing, getDatabaseUrl } from '@social-story/dev-server/databases.ts';
import { createFakeReceipt } from '@social-story/dev-server/fake-receipt.ts';
import { connectDatabase, migrateDatabase } from '@social-story/server/db/connect-database.ts';
import { expect, inject, onTestFinished, test } from 'vitest';
import { dentistDraftRequest } from './generation-fixtures.ts';
import { createCertificateChain, createIdentity } from './signed-tokens.ts';
import { startMockServer, startUnavailableServer } from './start-mock-server.ts';
import { startProcess, type TestProcess } from './start-process.ts';
import { startProductionProcess, startProductionServer } from './start-production-server.ts';
import { createDeviceClient, runInParallel, TestClient } from './test-client.ts';
import { openTestStorage } from './test-storage.ts';

async function readFailure({ output, waitForExit }: TestProcess): Promise<[number | null, ...string[]]> {
  return [await waitForExit(), ...output.stderr.trimEnd().split('\n')];
}

/** The global teardown drops it. */
async function createEmptyDatabase(nameSuffix: string): Promise<string> {
  const databaseName = `${inject('templateDatabaseName')}_${nameSuffix}`;
  await createDatabaseIfMissing(databaseName);
  return getDatabaseUrl(databaseName);
}

async function createUnreachableDatabaseUrl(): Promise<string> {
  return `postgres://user@127.0.0.1:${(await startUnavailableServer()).port}/stories`;
}

test('an unreachable database gives one line that names DATABASE_URL', async () => {
  const serverProcess = await startProductionProcess(await openTestStorage(), {
    DATABASE_URL: await createUnreachableDatabaseUrl(),
  });

  expect(await readFailure(serverProcess)).toEqual([1, expect.stringContaining('set DATABASE_URL')]);
});

test('an unreachable database gives the same line in the dev entry', async () => {
  const serverProcess = startProcess('dev/server/main.ts', { DATABASE_URL: await createUnreachableDatabaseUrl() });

  expect(await readFailure(serverProcess)).toEqual([1, expect.stringContaining('set DATABASE_URL')]);
});

test('a database that cannot be migrated gives one line that names DATABASE_URL', async () => {
  const serverProcess = await startProductionProcess(await openTestStorage(), {
    PGOPTIONS: '-c default_transaction_read_only=on',
  });

  expect(await readFailure(serverProcess)).toEqual([1, expect.stringMatching(/read-only.*DATABASE_URL/)]);
});

test('a port in use gives one line that names PORT', async () => {
  const { port } = await startMockServer();

  const serverProcess = await startProductionProcess(await openTestStorage(), { PORT: String(port) });

  expect(await readFailure(serverProcess)).toEqual([1, expect.stringContaining('Set PORT')]);
});

test('simultaneous migrations of an empty database all succeed', async () => {
  const pool = await connectDatabase(await createEmptyDatabase('migrations'));
  onTestFinished(() => pool.end());

  await expect(runInParallel(3, () => migrateDatabase(pool))).resolves.toHaveLength(3);
});

test('two replicas start together on an empty database', async () => {
  const storage = { ...(await openTestStorage()), databaseUrl: await createEmptyDatabase('replicas') };

  const replicas = await runInParallel(2, () => startProductionServer(storage));

  const responses = await Promise.all(replicas.map((replica) => new TestClient(replica).get('/health')));
  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
});

test("the production server has no fake writer and does not accept the fake's receipt", async () => {
  const client = await createDeviceClient(await startProductionServer(await openTestStorage()));
  const receipt = createFakeReceipt({ accountId: client.accountId, purchasedAt: new Date() });

  const responses = [
    await client.post('/draft', dentistDraftRequest),
    await client.post('/purchases', { store: 'app-store', receipt }),
    await client.post('/purchases', { store: 'play', receipt }),
  ];

  expect(responses).toMatchObject(Array(3).fill({ status: 503, body: { code: 'feature_not_configured' } }));
});

test("the production server with App Store credentials rejects the fake's receipt", async () => {
  const storage = await openTestStorage();
  const keyPath = join(storage.mediaDirectory, 'key.p8');
  const certificatePath = join(storage.mediaDirectory, 'root.cer');
  await mkdir(storage.mediaDirectory);
  await writeFile(keyPath, createIdentity('API key').privateKey);
  await writeFile(certificatePath, createCertificateChain().rootCertificate);
  const server = await startProductionServer(storage, {
    APP_STORE_BUNDLE_ID: 'com.example.stories',
    APP_STORE_APP_ID: '123',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_PRIVATE_KEY_FILE: keyPath,
    APP_STORE_ROOT_CERTIFICATE_FILES: certificatePath,
  });
  const client = await createDeviceClient(server);
  const receipt = createFakeReceipt({ accountId: client.accountId, purchasedAt: new Date() });

  // The receipt fails the local signature check, so the store is not contacted.
  const response = await client.post('/purchases', { store: 'app-store', receipt });

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_receipt' } });
});
