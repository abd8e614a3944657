import { createAiAdapters } from './adapters/ai-provider.ts';
import { createAppStoreVerifier } from './adapters/app-store-verifier.ts';
import { DiskMediaStorage } from './adapters/disk-media-storage.ts';
import { createPlayVerifier } from './adapters/play-verifier.ts';
import { SmtpMailer } from './adapters/smtp-mailer.ts';
import { buildApp } from './app.ts';
import { loadEnvironment, readConfig } from './config.ts';
import { DEFAULT_TIMEOUTS } from './context.ts';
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
    timeouts: DEFAULT_TIMEOUTS,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    contactAddress: config.MAIL_FROM,
    mediaStorage: await DiskMediaStorage.openDirectory(config.MEDIA_DIRECTORY),
    receiptVerifiers: {
      'app-store': config.appStore && createAppStoreVerifier(config.appStore),
      play: config.play && createPlayVerifier(config.play, config.PUBLIC_URL),
    },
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
