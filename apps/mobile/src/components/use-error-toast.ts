import { getErrorMessage, type ApiErrorMessages } from './error-message.ts';
import { useToast } from './use-toast.ts';

/** For a failure that has no place for an `ErrorBanner`, such as that of a menu item or a switch. */
export function useErrorToast(messages?: ApiErrorMessages): (error: Error) => void {
  const showToast = useToast();
  return (error) => void showToast({ tone: 'warning', message: getErrorMessage(error, messages) });
}
