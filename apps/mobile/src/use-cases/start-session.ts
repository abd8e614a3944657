import type { Session } from '@social-story/core/api/auth.ts';
import { API_QUERY_KEY } from '../api/query-client.ts';
import type { Dependencies } from './dependencies.ts';

export async function startSession({ stores, queryClient }: Dependencies, session: Session): Promise<void> {
  await queryClient.resetQueries({ queryKey: [API_QUERY_KEY] });
  await stores.session.startSession(session);
  stores.settings.update({ hasCompletedOnboarding: true });
  await stores.storage.flush();
}
