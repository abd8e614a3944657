import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './api-error.ts';

const MAX_QUERY_RETRIES = 2;

/** The first element of the key of every server query. Such queries are reset when the account changes. */
export const API_QUERY_KEY = 'api';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && hasErrorCode(error, 'unreachable', 'timeout', 'service_unavailable'),
      },
      // By default an offline mutation pauses and runs later, which could spend a credit unexpectedly.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
