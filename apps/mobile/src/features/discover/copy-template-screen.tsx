import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen.tsx';
import { CopyTemplateForm } from './copy-template-form.tsx';
import { QueryPlaceholder } from './query-placeholder.tsx';
import { useRouteTemplate } from './template-queries.ts';

export const CopyTemplateScreen = observer(function CopyTemplateScreen(): ReactNode {
  const query = useRouteTemplate();
  if (query.data) {
    return <CopyTemplateForm template={query.data} />;
  }
  return (
    <Screen title="Copy to my library">
      <QueryPlaceholder query={query} />
    </Screen>
  );
});
