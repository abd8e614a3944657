import { GENERATION_TIMEOUTS } from '@social-story/core/api/limits.ts';
import { createAiAdapters } from './adapters/ai-provider.ts';
import { DiskMediaStorage } from './adapters/disk-media-storage.ts';
import { SmtpMailer } from './adapters/smtp-mailer.ts';
import { buildApp } from './app.ts';
import { loadEnvironment, readConfig } from './config.ts';
import { connectDatabase, migrateDatabase } from './db/connect-database.ts';
import { startWorkers } from './jobs/workers.ts';
import { drainApp, startListening, waitForShutdownSignal } from './process/lifecycle.ts';
import { exitOnStartupError } from './process/startup-error.ts';

async function runServer(): Promise<void> {
  const config = readConfig(loadEnvironment());
  const pool = await connectDatabase(config.DATABASE_URL);
  await migrateDatabase(pool);

  const app = await buildApp({
    pool,
    clock: { now: () => new Date() },
    secretKey: config.SECRET_KEY,
    publicUrl: config.PUBLIC_URL,
    trustProxy: config.TRUST_PROXY,
    log: { level: 'info' },
    timeouts: GENERATION_TIMEOUTS,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    contactAddress: config.MAIL_FROM,
    mediaStorage: await DiskMediaStorage.openDirectory(config.MEDIA_DIRECTORY),
    receiptVerifiers: {},
    ...(config.ai && createAiAdapters(config.ai)),
  });
  await startWorkers(app.context);
  await startListening(app, config.HOST, config.PORT);

  await waitForShutdownSignal();
  app.log.info('draining requests');
  await drainApp(app);
  await pool.end();
}

await runServer().catch(exitOnStartupError);
