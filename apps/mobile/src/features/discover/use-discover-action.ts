import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useErrorToast } from '../../components/use-error-toast.ts';
import { useToast } from '../../components/use-toast.ts';
import { TEMPLATE_ERROR_MESSAGES } from './template-messages.ts';

interface DiscoverAction {
  sendRequest: () => Promise<void>;
  successMessage: string;
}

/** Sends a request, and shows its success or failure as a toast. */
export function useDiscoverAction(): UseMutationResult<void, Error, DiscoverAction> {
  const showToast = useToast();
  const showError = useErrorToast(TEMPLATE_ERROR_MESSAGES);
  return useMutation({
    mutationFn: ({ sendRequest }) => sendRequest(),
    onSuccess: (_result, { successMessage }) => showToast({ message: successMessage }),
    onError: showError,
  });
}
