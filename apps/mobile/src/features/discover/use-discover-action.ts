import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage } from '../../components/error-message.ts';
import { useToast } from '../../components/use-toast.ts';
import { TEMPLATE_ERROR_MESSAGES } from './template-messages.ts';

interface DiscoverAction {
  sendRequest: () => Promise<void>;
  successMessage: string;
}

/** Sends a request, and shows its success or failure as a toast. */
export function useDiscoverAction(): UseMutationResult<void, Error, DiscoverAction> {
  const showToast = useToast();
  return useMutation({
    mutationFn: ({ sendRequest }) => sendRequest(),
    onSuccess: (_result, { successMessage }) => showToast({ message: successMessage }),
    onError: (error) => showToast({ tone: 'warning', message: getErrorMessage(error, TEMPLATE_ERROR_MESSAGES) }),
  });
}
