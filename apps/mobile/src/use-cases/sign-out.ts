import { revokeSession } from '../api/auth.ts';
import { API_QUERY_KEY } from '../api/query-client.ts';
import type { Dependencies } from './dependencies.ts';

export async function signOut({ api, stores, queryClient }: Dependencies): Promise<void> {
  // Sign-out works offline: the device discards the only copy of the token either way.
  await revokeSession(api).catch(() => undefined);
  await stores.session.endSession();
  await queryClient.resetQueries({ queryKey: [API_QUERY_KEY] });
}
