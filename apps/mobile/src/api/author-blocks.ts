import { authorBlockListSchema, type AuthorBlock } from '@social-story/core/api/templates.ts';
import type { ApiClient } from './api-client.ts';
import { API_QUERY_KEY } from './query-client.ts';

export const AUTHOR_BLOCKS_QUERY_KEY = [API_QUERY_KEY, 'author-blocks'];

export async function fetchAuthorBlocks(api: ApiClient, signal: AbortSignal): Promise<AuthorBlock[]> {
  return (await api.requestJson({ method: 'GET', path: '/blocked-authors', signal }, authorBlockListSchema)).blocks;
}

export async function createAuthorBlock(api: ApiClient, templateId: string): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/blocked-authors', body: { templateId } });
}

export async function deleteAuthorBlock(api: ApiClient, blockId: string): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/blocked-authors/${blockId}` });
}
