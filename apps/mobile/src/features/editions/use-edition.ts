import type { Edition } from '@social-story/core/api/editions.ts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchEdition, getEditionQueryKey } from '../../api/editions.ts';
import { useAppContext } from '../../app-context.ts';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { refreshEdition } from '../../sync/editions.ts';

/** The members and invitations of an own story. Disabled until the server has the story. Call it in an observer. */
export function useEdition(storyId: string): UseQueryResult<Edition> {
  const { api, stores } = useAppContext();
  return useQuery({
    queryKey: getEditionQueryKey(storyId),
    queryFn: ({ signal }) => fetchEdition(api, storyId, signal),
    enabled: Boolean(stores.stories.findRecord(storyId)?.sync?.baseVersion),
  });
}

/** Sends a request that changes the edition, reloads the edition, and shows a failure as a toast. */
export function useEditionChange(storyId: string): UseMutationResult<void, Error, () => Promise<void>> {
  const app = useAppContext();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSuccess: () => refreshEdition(app, storyId),
    onError: showError,
  });
}
