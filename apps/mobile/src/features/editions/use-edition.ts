import type { Edition } from '@social-story/core/api/editions.ts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { fetchEdition, getEditionQueryKey } from '../../api/editions.ts';
import { useAppContext } from '../../app-context.ts';
import { getErrorMessage } from '../../components/error-message.ts';
import { useToast } from '../../components/use-toast.ts';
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
  const showToast = useToast();
  return useMutation({
    mutationFn: (sendRequest) => sendRequest(),
    onSuccess: () => refreshEdition(app, storyId),
    onError: (error) => showToast({ tone: 'warning', message: getErrorMessage(error) }),
  });
}
