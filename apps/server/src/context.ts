import type { Store } from '@social-story/core/api/billing.ts';
import { GENERATION_TIMEOUTS } from '@social-story/core/api/limits.ts';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Database } from './db/database.ts';
import type { LogOptions } from './http/logging.ts';
import type { Mailer } from './modules/auth/mailer.ts';
import type { ReceiptVerifier } from './modules/billing/receipt-verifier.ts';
import type { DraftWriter, PictureMaker } from './modules/generation/providers.ts';
import type { MediaStorage } from './modules/media/media-storage.ts';
import type { PushQueries } from './modules/stories/push-queries.ts';
import type { RateLimiter } from './security/rate-limiter.ts';

export interface Clock {
  now: () => Date;
}

interface Timeouts {
  draftMs: number;
  pictureMs: number;
  storeMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = { ...GENERATION_TIMEOUTS, storeMs: 8000 };

/** What an entry point passes to `buildApp`. A feature whose adapter is absent responds 503. */
export interface AppDependencies {
  /** Connected to a migrated database. The entry point ends it. */
  pool: Pool;
  clock: Clock;
  secretKey: string;
  /** Without a trailing slash. */
  publicUrl: string;
  /** The addresses of the proxies whose X-Forwarded-For header is trusted. */
  trustProxy?: string[];
  log: LogOptions;
  timeouts: Timeouts;
  mailer: Mailer;
  /** Shown on the terms and privacy pages. */
  contactAddress: string;
  mediaStorage: MediaStorage;
  aiProviderName?: string;
  draftWriter?: DraftWriter;
  pictureMaker?: PictureMaker;
  receiptVerifiers: Partial<Record<Store, ReceiptVerifier>>;
}

/** The first parameter of a service function. */
export interface AppContext extends AppDependencies {
  db: Database;
  pushQueries: PushQueries;
  logger: FastifyBaseLogger;
  rateLimiter: RateLimiter;
  jobQueue: PgBoss;
}
