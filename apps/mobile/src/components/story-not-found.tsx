import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { Screen } from './screen.tsx';

/** Shown by a story's screen when the story or page was deleted, here or on another device. */
export function StoryNotFound(): ReactNode {
  const router = useRouter();
  return (
    <Screen title="">
      <EmptyState
        symbolId="books"
        title="This isn't here"
        message="It may have been deleted, or the link may be out of date."
      >
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
