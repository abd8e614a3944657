import { RATE_LIMITS, type RateLimitName } from '@social-story/core/api/limits.ts';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../http/api-error.ts';
import { createKeyedHash } from './hashes.ts';

/**
 * Counts events per `subject`: an account id, email address or IP address, stored as a keyed hash.
 * It takes its own connection from the pool, so do not call it inside a transaction.
 */
export class RateLimiter {
  readonly #pool: Pool;
  readonly #secretKey: string;
  readonly #limiters = new Map<RateLimitName, RateLimiterPostgres>();

  constructor(pool: Pool, secretKey: string) {
    this.#pool = pool;
    this.#secretKey = secretKey;
  }

  /** Counts one event, and throws RateLimitError if it exceeds the limit. */
  async consumePoint(name: RateLimitName, subject: string): Promise<void> {
    try {
      await this.#getLimiter(name).consume(this.#getKey(subject));
    } catch (error) {
      throw error instanceof RateLimiterRes ? new RateLimitError(name, error.msBeforeNext) : error;
    }
  }

  /** Reverts `consumePoint`. Limits on failures count first and refund on success, so parallel guesses count too. */
  async refundPoint(name: RateLimitName, subject: string): Promise<void> {
    await this.#getLimiter(name).reward(this.#getKey(subject));
  }

  /** Counts one event that has already happened, whatever the limit. */
  async recordPoint(name: RateLimitName, subject: string): Promise<void> {
    await this.#getLimiter(name).penalty(this.#getKey(subject));
  }

  /** Throws RateLimitError if the limit is reached. Counts nothing. */
  async requireRemainingPoints(name: RateLimitName, subject: string): Promise<void> {
    const usage = await this.#getLimiter(name).get(this.#getKey(subject));
    if (usage?.remainingPoints === 0) {
      throw new RateLimitError(name, usage.msBeforeNext);
    }
  }

  #getKey(subject: string): string {
    return createKeyedHash(this.#secretKey, 'rate-limit', subject);
  }

  #getLimiter(name: RateLimitName): RateLimiterPostgres {
    const limiter =
      this.#limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.#pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: RATE_LIMITS[name].count,
        duration: RATE_LIMITS[name].windowSeconds,
      });
    this.#limiters.set(name, limiter);
    return limiter;
  }
}
