import type { Page } from '@social-story/core/story/page-schema.ts';
import { useRouter } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { Row } from '../../components/row.tsx';
import { useGoBack } from '../../components/use-go-back.ts';

export function PageNavigation({ pages, pageIndex }: { pages: Page[]; pageIndex: number }): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const previousPage = pages[pageIndex - 1];
  const nextPage = pages[pageIndex + 1];
  return (
    <Row>
      {previousPage && (
        <IconButton
          label="Previous page"
          icon={ArrowLeft}
          variant="tonal"
          size={56}
          onPress={() => router.setParams({ pageId: previousPage.id })}
        />
      )}
      {nextPage ? (
        <Button
          label="Next page"
          variant="tonal"
          isFlexible
          onPress={() => router.setParams({ pageId: nextPage.id })}
        />
      ) : (
        <Button label="Done" variant="tonal" isFlexible onPress={goBack} />
      )}
    </Row>
  );
}
