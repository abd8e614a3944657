import { createTestServer } from '@social-story/test/server/create-test-server.ts';
import { uploadPhoto } from '@social-story/test/server/media-requests.ts';
import { createInvite, createStoryFixture } from '@social-story/test/server/sync-requests.ts';
import { dumpDatabase } from '@social-story/test/server/test-storage.ts';
import { expect, test, vi } from 'vitest';
import { MEDIA_REMOVAL_QUEUE } from './job-queue.ts';
import { startWorkers } from './workers.ts';

test('schedules each periodic job', async () => {
  const { context } = await createTestServer();

  await startWorkers(context);

  const schedules = await context.jobQueue.getSchedules();
  expect(schedules.map(({ name }) => name).toSorted()).toEqual([
    'delete-expired-rows',
    'refresh-ended-subscriptions',
    'remove-unused-media',
  ]);
});

test('a worker runs a periodic job when it is enqueued', async () => {
  const fixture = await createStoryFixture();
  const { context, clock } = fixture.server;
  await createInvite(fixture, 'viewer', 'Grandma');
  clock.advanceTime({ days: 8 });
  await startWorkers(context);

  await context.jobQueue.send('delete-expired-rows');
  await context.jobQueue.drain('delete-expired-rows');

  expect(await dumpDatabase(fixture.server)).not.toContain('Grandma');
});

test('a media removal that fails is kept for a retry', async () => {
  const { server, owner, story } = await createStoryFixture();
  await uploadPhoto(owner, story.id);
  await owner.delete(`/stories/${story.id}`);
  vi.spyOn(server.context.mediaStorage, 'removePath').mockRejectedValue(new Error('EIO'));

  await server.runJobs();

  expect(await server.context.jobQueue.findJobs(MEDIA_REMOVAL_QUEUE)).toMatchObject([{ state: 'retry' }]);
});
