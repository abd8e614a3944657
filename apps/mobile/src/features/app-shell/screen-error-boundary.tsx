import { useCanDismiss, useRouter, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailureScreen } from './failure-screen.tsx';

export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const router = useRouter();
  const canDismiss = useCanDismiss();
  if (canDismiss) {
    return <FailureScreen actionLabel="Go back" onPress={() => router.back()} />;
  }
  return <FailureScreen actionLabel="Try again" onPress={() => void retry()} />;
}
