import type { ReactNode } from 'react';
import { EmptyState } from '../../components/empty-state.tsx';

export function NoSharedStories(): ReactNode {
  return (
    <EmptyState
      symbolId="people-hugging"
      title="Nothing shared yet"
      message="Stories that another adult invites you to will appear here."
    />
  );
}
