import {
  manifestSchema,
  pullResponseSchema,
  pushResponseSchema,
  type ManifestEntry,
  type PullEntry,
  type PullResult,
  type PushEntry,
  type PushResult,
} from '@social-story/core/api/sync.ts';
import { z } from 'zod';
import { parseResponse, type ApiClient } from './api-client.ts';

const NOT_MODIFIED_STATUS = 304;
/** Allows for a full batch on a slow connection. */
const BATCH_TIMEOUT_MS = 90_000;

export interface Manifest {
  etag: string | null;
  entries: Map<string, ManifestEntry>;
}

/** A result that fails validation, such as a document of a later `schemaVersion`, does not fail its batch. */
const unreadableResultSchema = z
  .object({ storyId: z.uuid() })
  .transform(({ storyId }) => ({ storyId, status: 'unreadable' as const }));
const pullResultsSchema = z.object({
  results: z.array(pullResponseSchema.shape.results.element.or(unreadableResultSchema)),
});
export type ReceivedPullResult = PullResult | z.infer<typeof unreadableResultSchema>;

/** Returns `previous` if nothing has changed since. */
export async function fetchManifest(api: ApiClient, previous: Manifest | null, signal: AbortSignal): Promise<Manifest> {
  const headers = previous?.etag ? { 'If-None-Match': previous.etag } : undefined;
  const response = await api.sendRequest({ method: 'GET', path: '/sync/manifest', headers, signal });
  if (previous && response.status === NOT_MODIFIED_STATUS) {
    return previous;
  }
  const { stories } = parseResponse(response, manifestSchema);
  return { etag: response.headers.get('ETag'), entries: new Map(stories.map((entry) => [entry.storyId, entry])) };
}

export async function requestPush(api: ApiClient, stories: PushEntry[], signal: AbortSignal): Promise<PushResult[]> {
  const { results } = await api.requestJson(
    { method: 'POST', path: '/sync/push', body: { stories }, signal, timeoutMs: BATCH_TIMEOUT_MS },
    pushResponseSchema,
  );
  return results;
}

export async function requestPull(
  api: ApiClient,
  stories: PullEntry[],
  signal: AbortSignal,
): Promise<ReceivedPullResult[]> {
  const { results } = await api.requestJson(
    { method: 'POST', path: '/sync/pull', body: { stories }, signal, timeoutMs: BATCH_TIMEOUT_MS },
    pullResultsSchema,
  );
  return results;
}

export async function requestStoryDeletion(api: ApiClient, storyId: string, signal: AbortSignal): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/stories/${storyId}`, signal });
}
