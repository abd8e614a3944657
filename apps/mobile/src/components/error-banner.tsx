import type { ReactNode } from 'react';
import { Banner } from './banner.tsx';
import { getErrorMessage, type ApiErrorMessages } from './error-message.ts';

interface ErrorBannerProps {
  error: Error | null;
  messages?: ApiErrorMessages;
  onRetry?: () => void;
}

export function ErrorBanner({ error, messages, onRetry }: ErrorBannerProps): ReactNode {
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(error, messages)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
