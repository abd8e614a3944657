import { createDevDependencies } from '@social-story/dev-server/dev-dependencies.ts';
import { DiskMediaStorage } from '@social-story/server/adapters/disk-media-storage.ts';
import { buildApp } from '@social-story/server/app.ts';
import type { AppContext, AppDependencies } from '@social-story/server/context.ts';
import { MEDIA_REMOVAL_QUEUE } from '@social-story/server/jobs/job-queue.ts';
import { SCHEDULED_JOBS, startMediaRemovalWorker } from '@social-story/server/jobs/workers.ts';
import { drainApp, startListening } from '@social-story/server/process/lifecycle.ts';
import { onTestFinished } from 'vitest';
import { FakeMailer } from './fake-mailer.ts';
import { TestClock } from './test-clock.ts';
import { openTestStorage, type TestStorage } from './test-storage.ts';

export interface TestServer extends TestStorage {
  /** On a loopback port. */
  url: string;
  context: AppContext;
  clock: TestClock;
  mailer: FakeMailer;
  logLines: string[];
  /** No job runs by itself. This runs the queued jobs, and each scheduled job once. */
  runJobs: () => Promise<void>;
}

export type TestServerOverrides = Partial<AppDependencies> & { clock?: TestClock };

async function runJobs(context: AppContext): Promise<void> {
  await startMediaRemovalWorker(context);
  await context.jobQueue.drain();
  await context.jobQueue.offWork(MEDIA_REMOVAL_QUEUE);
  for (const { runJob } of SCHEDULED_JOBS) {
    await runJob(context);
  }
}

/** Call it inside a test; it closes when the test ends. Two servers in one test are replicas. */
export async function createTestServer(overrides: TestServerOverrides = {}): Promise<TestServer> {
  const storage = await openTestStorage();
  const clock = overrides.clock ?? new TestClock();
  const mailer = new FakeMailer();
  const logLines: string[] = [];
  const app = await buildApp({
    ...createDevDependencies(clock),
    pool: storage.pool,
    mailer,
    mediaStorage: await DiskMediaStorage.openDirectory(storage.mediaDirectory),
    trustProxy: ['loopback'],
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    ...overrides,
  });
  const url = await startListening(app, '127.0.0.1', 0);
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await drainApp(app);
  });
  return { ...storage, url, context: app.context, clock, mailer, logLines, runJobs: () => runJobs(app.context) };
}
