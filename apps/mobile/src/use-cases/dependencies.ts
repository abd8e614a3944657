import type { QueryClient } from '@tanstack/react-query';
import { ApiClient } from '../api/api-client.ts';
import { createQueryClient } from '../api/query-client.ts';
import type { Services } from '../platform/services.ts';
import { loadStores, type Stores } from '../storage/load-stores.ts';

/** The first argument of every use case. */
export interface Dependencies {
  services: Services;
  stores: Stores;
  api: ApiClient;
  queryClient: QueryClient;
}

export async function loadDependencies(services: Services): Promise<Dependencies> {
  const stores = await loadStores(services);
  const api = new ApiClient({ services, session: stores.session, deviceStatus: stores.deviceStatus });
  return { services, stores, api, queryClient: createQueryClient() };
}
