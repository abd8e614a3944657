import { delay } from 'es-toolkit';
import { z } from 'zod';
import type { ApiClient, ApiRequest } from './api-client.ts';
import { hasErrorCode } from './api-error.ts';

const POLL_INTERVAL_MS = 1500;
/** Longer than the server's own deadlines, so that its verdict arrives first. */
export const GENERATION_TIMEOUT_MS = 100_000;

export interface GenerationRequest {
  path: '/draft' | '/picture';
  body: unknown;
  idempotencyKey: string;
  signal?: AbortSignal;
}

/** Starts a generation, or waits for the result of the one that `idempotencyKey` already started. */
export async function requestGeneration<Result>(
  api: ApiClient,
  { idempotencyKey, ...options }: GenerationRequest,
  resultSchema: z.ZodType<Result>,
): Promise<Result> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const request: ApiRequest = { ...options, method: 'POST', headers, timeoutMs: GENERATION_TIMEOUT_MS };
  // The loop ends by the generation's deadline, after which the server no longer reports it as running.
  while (true) {
    try {
      return await api.requestJson(request, resultSchema);
    } catch (error) {
      if (!hasErrorCode(error, 'generation_running')) {
        throw error;
      }
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** True if the server said that the generation has no result and used no credit, so its key can be discarded. */
export function isUnchargedFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    'generation_failed',
    'generation_cancelled',
    'consent_required',
    'no_credits',
    'rate_limited',
    'feature_not_configured',
    'invalid_request',
    'idempotency_key_reused',
  );
}

export async function cancelGeneration(api: ApiClient, idempotencyKey: string): Promise<'cancelled' | 'succeeded'> {
  const { state } = await api.requestJson(
    { method: 'POST', path: `/generations/${idempotencyKey}/cancel` },
    z.object({ state: z.enum(['cancelled', 'succeeded']) }),
  );
  return state;
}

/** Best effort: the server purges a result after 24 hours. */
export async function deleteGenerationResult(api: ApiClient, idempotencyKey: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/generations/${idempotencyKey}` }).catch(() => undefined);
}
