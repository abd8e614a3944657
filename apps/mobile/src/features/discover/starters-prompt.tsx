import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';

interface StartersPromptProps {
  symbolId: string;
  title: string;
  message: string;
  /** A main action, shown above the link to the starter stories. */
  children?: ReactNode;
}

export function StartersPrompt({ children, ...emptyStateProps }: StartersPromptProps): ReactNode {
  const router = useRouter();
  return (
    <EmptyState {...emptyStateProps}>
      {children}
      <Button
        label="See starter stories"
        variant={children ? 'plain' : 'tonal'}
        onPress={() => router.navigate('/starters')}
      />
    </EmptyState>
  );
}
