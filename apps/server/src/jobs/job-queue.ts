import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Database } from '../db/database.ts';

export const MEDIA_REMOVAL_QUEUE = 'remove-media';

export interface MediaRemovalJob {
  directoryKey: string;
}

export async function openJobQueue(pool: Pool, logger: Pick<FastifyBaseLogger, 'error'>): Promise<PgBoss> {
  const jobQueue = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  await jobQueue.start();
  await jobQueue.createQueue(MEDIA_REMOVAL_QUEUE, {
    retryLimit: 300,
    retryDelay: 10,
    retryBackoff: true,
    retryDelayMax: 3600,
  });
  return jobQueue;
}

/** The job exists only if `transaction` commits. */
export async function enqueueMediaRemoval(
  jobQueue: PgBoss,
  transaction: Database,
  directoryKey: string,
): Promise<void> {
  const job: MediaRemovalJob = { directoryKey };
  await jobQueue.send(MEDIA_REMOVAL_QUEUE, job, { db: fromDrizzle(transaction, sql) });
}
