import type { OwnTemplate } from '@social-story/core/api/templates.ts';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { Screen } from '../../components/screen.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { STATE_LABELS } from './template-messages.ts';
import { ViolationList } from './violation-list.tsx';

export function PublicationResult({ template, onEdit }: { template: OwnTemplate; onEdit: () => void }): ReactNode {
  const goBack = useGoBack();
  const { title, description } = STATE_LABELS[template.state];
  const isRejected = template.state === 'rejected';
  return (
    <Screen
      title="Publish as a template"
      gap="md"
      footer={
        isRejected ? <Button label="Edit the template" onPress={onEdit} /> : <Button label="Done" onPress={goBack} />
      }
    >
      <EmptyState symbolId={template.state === 'published' ? 'sun' : 'memo'} title={title} message={description} />
      {isRejected && <ViolationList violations={template.violations} />}
    </Screen>
  );
}
