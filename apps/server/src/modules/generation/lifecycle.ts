import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Cancellation } from '@social-story/core/api/generation.ts';
import { API_LIMITS } from '@social-story/core/api/limits.ts';
import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { AppContext } from '../../context.ts';
import { runTransaction } from '../../db/database.ts';
import type { CreditType, GenerationRow } from '../../db/tables/generations.ts';
import { ApiError, RateLimitError } from '../../http/api-error.ts';
import { createKeyedHash } from '../../security/hashes.ts';
import { lockAccount } from '../accounts/queries.ts';
import { lockOwnAccount } from '../accounts/service.ts';
import { chargeCredit, requireAvailableCredit } from '../credits/service.ts';
import {
  deleteRunningGeneration,
  EMPTY_RESULT,
  findGenerationState,
  findUnexpiredGeneration,
  storeGenerationResult,
  upsertGeneration,
  type GenerationKey,
  type GenerationResult,
} from './queries.ts';

const CANCELLATION_POLL_INTERVAL_MS = 500;
/** The time to store a result that arrived just before the timeout. */
const DEADLINE_MARGIN_MS = 5000;

interface GenerationTask {
  key: GenerationKey;
  creditType: CreditType;
  requestBody: unknown;
  timeoutMs: number;
  callProvider: (signal: AbortSignal) => Promise<GenerationResult>;
}

function requireRepeatable(generation: GenerationRow, requestHash: string): void {
  if (generation.state === 'cancelled') {
    throw new ApiError('generation_cancelled', 'the generation was cancelled; no credit used');
  }
  if (generation.requestHash !== requestHash) {
    throw new ApiError('idempotency_key_reused', 'Idempotency-Key was used with a different body');
  }
  if (generation.state === 'running') {
    throw new ApiError('generation_running', 'the generation with this Idempotency-Key is still running');
  }
}

/** Returns the succeeded generation with the task's key, or else a new running one that reserves a credit. */
function reserveGeneration(context: AppContext, task: GenerationTask): Promise<GenerationRow> {
  const { key, creditType } = task;
  const requestHash = createKeyedHash(context.secretKey, creditType, task.requestBody);
  return runTransaction(context.pool, async (transaction) => {
    const account = await lockOwnAccount(context, transaction, key.accountId);
    const now = context.clock.now();
    const existing = await findUnexpiredGeneration(transaction, key, now);
    if (existing) {
      requireRepeatable(existing, requestHash);
      return existing;
    }
    if (!account.cloudConsent) {
      throw new ApiError('consent_required', 'cloudConsent is false');
    }
    await requireAvailableCredit(transaction, account, creditType, now);

    const generation: GenerationRow = {
      ...key,
      ...EMPTY_RESULT,
      id: randomUUID(),
      state: 'running',
      creditType,
      requestHash,
      expiresAt: addMilliseconds(now, task.timeoutMs + DEADLINE_MARGIN_MS),
    };
    await upsertGeneration(transaction, generation);
    return generation;
  });
}

/** Rejects when `signal` aborts or the generation stops running. It polls: a cancel may reach another replica. */
async function watchGeneration(context: AppContext, generationId: string, signal: AbortSignal): Promise<never> {
  for (;;) {
    await delay(CANCELLATION_POLL_INTERVAL_MS, undefined, { signal });
    const state = await findGenerationState(context.db, generationId);
    if (state !== 'running') {
      throw new Error(`state of generationId ${generationId} is ${state}`);
    }
  }
}

async function callProvider(
  context: AppContext,
  task: GenerationTask,
  generationId: string,
): Promise<GenerationResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), task.timeoutMs);
  try {
    return await Promise.race([
      task.callProvider(controller.signal),
      watchGeneration(context, generationId, controller.signal),
    ]);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

function completeGeneration(
  context: AppContext,
  task: GenerationTask,
  generationId: string,
  result: GenerationResult,
): Promise<void> {
  return runTransaction(context.pool, async (transaction) => {
    await lockAccount(transaction, task.key.accountId);
    const now = context.clock.now();
    const expiresAt = addHours(now, API_LIMITS.generationResultTtlHours);
    if (!(await storeGenerationResult(transaction, generationId, { ...result, expiresAt }, now))) {
      throw new Error(`generationId ${generationId} is cancelled or past its deadline`);
    }
    await chargeCredit(transaction, task.key.accountId, task.creditType, now);
  });
}

/** Releases the reserved credit and the key. Returns the error to respond with. */
async function failGeneration(context: AppContext, generationId: string, cause: unknown): Promise<ApiError> {
  await deleteRunningGeneration(context.db, generationId);
  if (cause instanceof RateLimitError) {
    return cause;
  }
  const state = await findGenerationState(context.db, generationId);
  if (state === 'cancelled') {
    return new ApiError('generation_cancelled', 'the generation was cancelled; no credit used');
  }
  if (state === 'succeeded') {
    // The connection dropped after the commit.
    return new ApiError('service_unavailable', 'repeat the request with the same Idempotency-Key', { cause });
  }
  return new ApiError('generation_failed', 'the provider gave no valid result in time; no credit used', { cause });
}

/** Charges one credit if, and only if, it stores a result. A repeated key returns that result. */
export async function runGeneration(context: AppContext, task: GenerationTask): Promise<GenerationResult> {
  const generation = await reserveGeneration(context, task);
  if (generation.state === 'succeeded') {
    return generation;
  }
  try {
    await context.rateLimiter.requireRemainingPoints('cancelledGenerations', task.key.accountId);
    await context.rateLimiter.consumePoint('startedGenerations', task.key.accountId);
    const result = await callProvider(context, task, generation.id);
    await completeGeneration(context, task, generation.id, result);
    return result;
  } catch (error) {
    throw await failGeneration(context, generation.id, error);
  }
}

/** An unknown key is recorded as cancelled too, because a cancel can overtake its request. */
export async function cancelGeneration(context: AppContext, key: GenerationKey): Promise<Cancellation> {
  const { db, pool, clock, rateLimiter } = context;
  // Refusing to cancel a running generation would charge for it, so the limit refuses new generations instead.
  if (!(await findUnexpiredGeneration(db, key, clock.now()))) {
    await rateLimiter.requireRemainingPoints('cancelledGenerations', key.accountId);
  }
  const previousState = await runTransaction(pool, async (transaction) => {
    await lockOwnAccount(context, transaction, key.accountId);
    const existing = await findUnexpiredGeneration(transaction, key, clock.now());
    if (existing?.state !== 'succeeded') {
      await upsertGeneration(transaction, {
        ...key,
        ...EMPTY_RESULT,
        id: existing?.id ?? randomUUID(),
        state: 'cancelled',
        creditType: null,
        requestHash: null,
        expiresAt: addHours(clock.now(), API_LIMITS.generationResultTtlHours),
      });
    }
    return existing?.state;
  });
  if (previousState === 'succeeded') {
    return { state: 'succeeded' };
  }
  if (previousState !== 'cancelled') {
    await rateLimiter.recordPoint('cancelledGenerations', key.accountId);
  }
  return { state: 'cancelled' };
}
