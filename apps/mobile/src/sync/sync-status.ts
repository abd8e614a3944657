import type { Story } from '@social-story/core/story/story-schema.ts';
import { action, makeObservable, observable, observableRef } from 'mobx';
import type { TransferDirection } from '../api/media.ts';

/** Why a story, or one of its files, cannot sync. An immediate retry would fail in the same way. */
export type RejectionReason =
  'invalid' | 'too_large' | 'story_limit_reached' | 'not_found' | 'media_rejected' | 'unreadable';

interface Rejection {
  reason: RejectionReason;
  /** The local document at the time. */
  story: Story | undefined;
  retryAtMs: number;
}

export interface MediaProgress {
  direction: TransferDirection;
  completedCount: number;
  totalCount: number;
}

/** What the screens show about the engine. None of it is persisted. */
export class SyncStatus {
  /** The failure of the last run. */
  error: Error | null = null;
  mediaProgress: MediaProgress | null = null;
  /** By story id. */
  readonly rejections = observable.map<string, Rejection>(undefined, { deep: false });

  constructor() {
    makeObservable(this, {
      error: observableRef,
      mediaProgress: observableRef,
      setError: action,
      setMediaProgress: action,
      setRejection: action,
      removeRejection: action,
      clearRejections: action,
    });
  }

  setError(error: Error | null): void {
    this.error = error;
  }

  setMediaProgress(mediaProgress: MediaProgress | null): void {
    this.mediaProgress = mediaProgress;
  }

  setRejection(storyId: string, rejection: Rejection): void {
    this.rejections.set(storyId, rejection);
  }

  removeRejection(storyId: string): void {
    this.rejections.delete(storyId);
  }

  clearRejections(): void {
    this.rejections.clear();
  }
}
