import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { Screen } from '../../components/screen.tsx';
import { OwnTemplateCard } from './own-template-card.tsx';
import { QueryPlaceholder } from './query-placeholder.tsx';
import { useOwnTemplates } from './template-queries.ts';

export const OwnTemplatesScreen = observer(function OwnTemplatesScreen(): ReactNode {
  const router = useRouter();
  const query = useOwnTemplates();
  return (
    <Screen title="My templates" gap="md">
      {!query.isSuccess && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          symbolId="seedling"
          title="Nothing published yet"
          message="Open one of your stories, choose Share, then Publish as a template."
        >
          <Button label="Go to Library" variant="tonal" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
      {query.data?.map((template) => (
        <OwnTemplateCard key={template.id} template={template} />
      ))}
    </Screen>
  );
});
