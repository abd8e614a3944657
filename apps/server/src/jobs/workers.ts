import type { AppContext } from '../context.ts';
import { deleteExpiredCredentials } from '../modules/auth/queries.ts';
import { refreshEndedSubscriptions } from '../modules/billing/service.ts';
import { deleteExpiredInvites } from '../modules/editions/queries.ts';
import { deleteExpiredGenerations } from '../modules/generation/queries.ts';
import { removeUnusedMedia } from '../modules/media/remove-unused-media.ts';
import { MEDIA_REMOVAL_QUEUE, type MediaRemovalJob } from './job-queue.ts';

const MEDIA_REMOVAL_BATCH_SIZE = 100;

async function deleteExpiredRows({ db, clock }: AppContext): Promise<void> {
  await deleteExpiredGenerations(db, clock.now());
  await deleteExpiredCredentials(db, clock.now());
  await deleteExpiredInvites(db, clock.now());
}

export const SCHEDULED_JOBS = [
  { name: 'delete-expired-rows', cron: '*/5 * * * *', runJob: deleteExpiredRows },
  { name: 'refresh-ended-subscriptions', cron: '* * * * *', runJob: refreshEndedSubscriptions },
  { name: 'remove-unused-media', cron: '0 3 * * *', runJob: removeUnusedMedia },
];

export async function startMediaRemovalWorker({ jobQueue, mediaStorage }: AppContext): Promise<void> {
  await jobQueue.work<MediaRemovalJob>(MEDIA_REMOVAL_QUEUE, { batchSize: MEDIA_REMOVAL_BATCH_SIZE }, async (jobs) => {
    for (const job of jobs) {
      await mediaStorage.removePath(job.data.directoryKey);
      // pg-boss retains a completed job, and directoryKey can hold the id of a deleted account.
      await jobQueue.deleteJob(MEDIA_REMOVAL_QUEUE, job.id);
    }
  });
}

/** Every replica runs the workers. pg-boss gives each job to one of them. */
export async function startWorkers(context: AppContext): Promise<void> {
  const { jobQueue, logger } = context;
  await startMediaRemovalWorker(context);
  for (const { name, cron, runJob } of SCHEDULED_JOBS) {
    await jobQueue.createQueue(name, { policy: 'exclusive' });
    await jobQueue.schedule(name, cron);
    // The next scheduled run is the retry.
    await jobQueue.work(name, () =>
      runJob(context).catch((error: unknown) => logger.error({ err: error, jobName: name }, 'job failed')),
    );
  }
}
