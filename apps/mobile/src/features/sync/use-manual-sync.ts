import { useMutation } from '@tanstack/react-query';
import { useAppContext } from '../../app-context.ts';

export function useManualSync(): { isSyncing: boolean; startSync: () => void } {
  const { syncEngine } = useAppContext();
  const { isPending, mutate } = useMutation({ mutationFn: () => syncEngine.retrySync() });
  return { isSyncing: isPending, startSync: () => mutate() };
}
