import type { ReactNode } from 'react';
import { EmptyState } from '../../components/empty-state.tsx';
import { Screen } from '../../components/screen.tsx';
import { ImportOptions } from './import-options.tsx';

export function ImportScreen(): ReactNode {
  return (
    <Screen title="Import a story">
      <EmptyState
        symbolId="inbox-tray"
        title="Already have a story?"
        message="Bring it into your library. The stories you have here stay as they are."
      />
      <ImportOptions />
    </Screen>
  );
}
