import { z } from 'zod';

const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const API_LIMITS = {
  syncBatchStoryCount: 50,
  /** The UTF-8 size of a whole push request or pull response. */
  syncBatchBytes: 2_000_000,
  syncedStoryCount: 2000,
  mediaBytesPerAccount: 5_000_000_000,
  mediaUrlsPerRequest: 500,
  signedUrlTtlMinutes: 15,
  unreferencedMediaTtlDays: 30,
  generationResultTtlHours: 24,
  idempotencyKeyLength: 255,
  inviteTtlDays: 7,
  memberLabelLength: 40,
  /** Members and pending invitations together. */
  membersPerStory: 50,
  templatesPerPage: 20,
  templateQueryLength: 120,
} as const;

export const rateLimitNameSchema = z.enum([
  'codeRequestsPerEmail',
  'codeRequestsPerIp',
  'wrongCodesPerEmail',
  'newAccountsPerIp',
  'startedGenerations',
  'cancelledGenerations',
  'publications',
  'reports',
  'failedInviteCodes',
  'receiptVerifications',
]);
export type RateLimitName = z.infer<typeof rateLimitNameSchema>;

/** A limit applies per account unless its name says otherwise. */
export const RATE_LIMITS: Record<RateLimitName, { count: number; windowSeconds: number }> = {
  codeRequestsPerEmail: { count: 10, windowSeconds: HOUR_SECONDS },
  codeRequestsPerIp: { count: 100, windowSeconds: HOUR_SECONDS },
  wrongCodesPerEmail: { count: 20, windowSeconds: DAY_SECONDS },
  newAccountsPerIp: { count: 50, windowSeconds: DAY_SECONDS },
  startedGenerations: { count: 100, windowSeconds: HOUR_SECONDS },
  cancelledGenerations: { count: 20, windowSeconds: DAY_SECONDS },
  publications: { count: 20, windowSeconds: DAY_SECONDS },
  reports: { count: 50, windowSeconds: DAY_SECONDS },
  failedInviteCodes: { count: 20, windowSeconds: DAY_SECONDS },
  receiptVerifications: { count: 60, windowSeconds: HOUR_SECONDS },
};

export const ATTEMPTS_PER_CODE = 5;

export const INITIAL_CREDITS = { storyCredits: 3, pictureCredits: 10 } as const;
export const MONTHLY_CREDITS = { storyCredits: 30, pictureCredits: 100 } as const;

export const GENERATION_TIMEOUTS = { draftMs: 60_000, pictureMs: 90_000 } as const;
