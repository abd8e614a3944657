import { useRouter } from 'expo-router';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { QueryPlaceholder } from './query-placeholder.tsx';
import { TemplateMenu } from './template-menu.tsx';
import { useRouteTemplate } from './template-queries.ts';
import { TemplateText } from './template-text.tsx';

export const TemplateScreen = observer(function TemplateScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const query = useRouteTemplate();
  const template = query.data;
  if (!template || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen title="Template">
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Template"
      footer={
        <Row>
          <Column isFlexible>
            <Button
              label="Copy to my library"
              icon={CopyPlus}
              onPress={() => router.navigate(`/template/${template.id}/copy`)}
            />
          </Column>
          <TemplateMenu template={template} onUnlisted={goBack} />
        </Row>
      }
    >
      <TemplateText content={template} />
    </Screen>
  );
});
