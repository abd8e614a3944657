import { join } from 'node:path';
import cors from '@fastify/cors';
import { DiskMediaStorage } from '@social-story/server/adapters/disk-media-storage.ts';
import { SmtpMailer } from '@social-story/server/adapters/smtp-mailer.ts';
import { buildApp } from '@social-story/server/app.ts';
import type { AppDependencies } from '@social-story/server/context.ts';
import { startWorkers } from '@social-story/server/jobs/workers.ts';
import { drainApp, startListening } from '@social-story/server/process/lifecycle.ts';
import { openMigratedDatabase } from './databases.ts';
import { createDevDependencies } from './dev-dependencies.ts';
import { startMailInbox, type MailInbox } from './mail-inbox.ts';

const POOL_SIZE = 5;

interface DevServerOptions {
  databaseName: string;
  dataDirectory: string;
  host: string;
  port: number;
  mailInboxPort: number;
  overrides: Partial<AppDependencies>;
}

interface DevServer {
  url: string;
  mailInbox: MailInbox;
  close: () => Promise<void>;
}

/** The production app with a fake AI provider, fake stores, a local mail inbox, and CORS for the browser preview. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const pool = await openMigratedDatabase(options.databaseName, POOL_SIZE);
  const mailInbox = await startMailInbox(options.mailInboxPort, join(options.dataDirectory, 'mail'));
  const dependencies = createDevDependencies();
  const app = await buildApp({
    ...dependencies,
    pool,
    mailer: new SmtpMailer(mailInbox.smtpUrl, dependencies.contactAddress),
    mediaStorage: await DiskMediaStorage.openDirectory(join(options.dataDirectory, 'media')),
    ...options.overrides,
  });

  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });

  await startWorkers(app.context);
  return {
    url: await startListening(app, options.host, options.port),
    mailInbox,
    close: async () => {
      await drainApp(app);
      await mailInbox.close();
      await pool.end();
    },
  };
}
