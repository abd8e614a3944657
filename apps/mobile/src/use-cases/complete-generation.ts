import type { z } from 'zod';
import {
  deleteGenerationResult,
  isUnchargedFailure,
  requestGeneration,
  type GenerationRequest,
} from '../api/generations.ts';
import { refreshAccount } from './account.ts';
import type { Dependencies } from './dependencies.ts';

interface PendingGeneration<Result, Saved> {
  request: GenerationRequest;
  resultSchema: z.ZodType<Result>;
  /** Must be idempotent: it runs again for the same result until the stores are on disk. */
  saveResult: (result: Result) => Saved | Promise<Saved>;
  /** Removes the record that holds the idempotency key. */
  removePendingRecord: () => void;
}

/** Receives and saves the result of a generation. Its key is kept for as long as a paid result could be lost. */
export async function completeGeneration<Result, Saved>(
  dependencies: Dependencies,
  { request, resultSchema, saveResult, removePendingRecord }: PendingGeneration<Result, Saved>,
): Promise<Saved> {
  const { api, stores } = dependencies;
  // The key is on disk before the server can charge for it.
  await stores.storage.flushOrThrow();
  let result: Result;
  try {
    result = await requestGeneration(api, request, resultSchema);
  } catch (error) {
    if (isUnchargedFailure(error)) {
      removePendingRecord();
    }
    throw error;
  } finally {
    void refreshAccount(dependencies);
  }
  const saved = await saveResult(result);
  if (await stores.storage.flush()) {
    removePendingRecord();
    await stores.storage.flush();
    void deleteGenerationResult(api, request.idempotencyKey);
  }
  return saved;
}
