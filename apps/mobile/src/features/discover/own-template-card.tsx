import type { OwnTemplate } from '@social-story/core/api/templates.ts';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { Icon } from '../../components/icon.tsx';
import { MaskedText } from '../../components/masked-text.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { canPublishStory } from '../../use-cases/templates.ts';
import { TemplateMenu } from './template-menu.tsx';
import { STATE_LABELS } from './template-messages.ts';
import { ViolationList } from './violation-list.tsx';

export const OwnTemplateCard = observer(function OwnTemplateCard({ template }: { template: OwnTemplate }): ReactNode {
  const { stores } = useAppContext();
  const router = useRouter();
  const { id, storyId, state } = template;
  const { title, description, icon, color } = STATE_LABELS[state];
  return (
    <Card>
      <Row>
        <Column gap="xs" isFlexible>
          <MaskedText text={template.title} variant="heading" />
          <Row gap="xs">
            <Icon source={icon} size={16} color={color} />
            <Text variant="calloutStrong" color={color}>
              {title}
            </Text>
          </Row>
        </Column>
        {state !== 'withdrawn' && state !== 'removed' && <TemplateMenu template={template} />}
      </Row>
      <Text variant="callout" color="textSecondary">
        {description}
      </Text>
      {state === 'rejected' && <ViolationList violations={template.violations} />}
      <Row isWrapping>
        {state === 'published' && (
          <Button label="Preview" variant="tonal" isCompact onPress={() => router.navigate(`/template/${id}`)} />
        )}
        {state !== 'removed' && canPublishStory(stores, storyId) && (
          <Button
            label="Publish again"
            variant="tonal"
            isCompact
            onPress={() => router.navigate(`/story/${storyId}/publish`)}
          />
        )}
      </Row>
    </Card>
  );
});
