import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import type { SyncNotice } from '../../storage/sync-store.ts';
import type { RejectionReason } from '../../sync/sync-status.ts';

const NOTICE_MESSAGES: Record<SyncNotice['kind'], string> = {
  revoked: 'is no longer shared with you.',
  editsRejected: 'is now read-only for you, so your last changes were not saved.',
  editsKept: 'was deleted on another device. It had changes here, so this copy was kept.',
};

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  invalid: "couldn't sync. It is still on this device, and updating the app may help.",
  unreadable: "couldn't be downloaded. Updating the app may help.",
  too_large: `is too long to sync. The limit is ${STORY_LIMITS.documentBytes / 1e6} MB of text, so remove some pages.`,
  story_limit_reached: `couldn't sync. An account can sync up to ${API_LIMITS.syncedStoryCount} stories.`,
  not_found: 'has stopped syncing. It is still on this device. Ask its owner for a new invitation.',
  media_rejected: `has a picture or narration that couldn't be uploaded. The file may be damaged, or the owner's ${API_LIMITS.mediaBytesPerAccount / 1e9} GB may be full.`,
};

export function formatNotice({ title, kind }: SyncNotice): string {
  return `“${title}” ${NOTICE_MESSAGES[kind]}`;
}

export function formatRejection(reason: RejectionReason, title: string | undefined): string {
  const subject = title === undefined ? 'A story' : `“${title}”`;
  return `${subject} ${REJECTION_MESSAGES[reason]}`;
}
