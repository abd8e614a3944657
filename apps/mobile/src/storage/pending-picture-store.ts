import { pictureRequestSchema } from '@social-story/core/api/generation.ts';
import type { GeneratedImage } from '@social-story/core/pictures/story-pictures.ts';
import { observable } from 'mobx';
import { z } from 'zod';
import { PersistedMap } from './persisted-map.ts';
import { PersistedValue } from './persisted-value.ts';
import type { RecordStorage } from './record-storage.ts';

const pageTargetSchema = z.object({ storyId: z.uuid(), pageId: z.uuid() });
export type PageTarget = z.infer<typeof pageTargetSchema>;

const pendingPictureSchema = pageTargetSchema.extend({
  /** Also the id of the picture's file. */
  idempotencyKey: z.uuid(),
  accountId: z.uuid(),
  request: pictureRequestSchema,
  requestedAt: z.iso.datetime(),
  /** The page's picture file at `requestedAt`. */
  replacedImageId: z.uuid().nullable(),
});
export type PendingPicture = z.infer<typeof pendingPictureSchema>;

const photoTargetSchema = pageTargetSchema.extend({ purpose: z.enum(['page', 'cutout', 'background']) });
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

interface ActiveRequest {
  result: Promise<GeneratedImage | null>;
  controller: AbortController;
}

/** The pictures that were asked for and are not in their story yet. */
export class PendingPictureStore {
  /** By idempotency key. */
  readonly generations: PersistedMap<PendingPicture>;
  /** The generations whose request or download is in flight, by idempotency key. */
  readonly activeRequests = observable.map<string, ActiveRequest>(undefined, { deep: false });
  /** Set while the photo picker is open, because Android may destroy the app behind it. */
  readonly photoTarget: PersistedValue<PhotoTarget | null>;

  constructor(storage: RecordStorage) {
    this.generations = new PersistedMap(storage, 'pending-picture/', pendingPictureSchema);
    this.photoTarget = new PersistedValue(storage, 'pending-photo', photoTargetSchema.nullable(), null);
  }

  async load(): Promise<void> {
    await Promise.all([this.generations.load(), this.photoTarget.load()]);
  }

  listStoryGenerations(storyId: string): PendingPicture[] {
    return this.generations.list().filter((pending) => pending.storyId === storyId);
  }

  listAccountGenerations(accountId: string | undefined): PendingPicture[] {
    return this.generations.list().filter((pending) => pending.accountId === accountId);
  }
}
