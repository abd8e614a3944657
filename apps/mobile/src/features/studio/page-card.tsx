import type { Page } from '@social-story/core/story/page-schema.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { Divider } from '../../components/divider.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import type { Studio } from './create-studio.ts';
import { PageActions } from './page-actions.tsx';
import { PageMenu } from './page-menu.tsx';
import { SentencePlaceholder } from './sentence-placeholder.tsx';
import { SentenceRow } from './sentence-row.tsx';
import { useOpenEditingScreen } from './use-open-editing-screen.ts';

interface PageCardProps {
  studio: Studio;
  page: Page;
  pageNumber: number;
  isLastPage: boolean;
  /** Set only on the page that holds the focused sentence. */
  focusedSentenceId: string | undefined;
}

export const PageCard = observer(function PageCard({
  studio,
  page,
  pageNumber,
  isLastPage,
  focusedSentenceId,
}: PageCardProps): ReactNode {
  const { storyId, isReadOnly } = studio.storyEditor;
  const openEditingScreen = useOpenEditingScreen(studio);
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={[styles.content, !isLargeText && styles.row]}>
        <Touchable
          label={`Page ${pageNumber} picture`}
          disabled={isReadOnly}
          onPress={() => openEditingScreen(`picture?pageId=${page.id}`)}
          style={styles.thumbnail}
        >
          <PagePicture storyId={storyId} image={page.image} style={styles.picture} />
          <Text variant="captionStrong" color="textSecondary">
            Page {pageNumber}
          </Text>
        </Touchable>
        <Column gap="sm" isFlexible={!isLargeText}>
          {page.sentences.map((sentence) => (
            <SentenceRow
              key={sentence.id}
              studio={studio}
              pageId={page.id}
              sentence={sentence}
              isFocused={sentence.id === focusedSentenceId}
            />
          ))}
          {page.sentences.length === 0 && !isReadOnly && (
            <SentencePlaceholder onPress={() => studio.sentenceEditor.appendSentence(page.id)} />
          )}
        </Column>
      </View>
      {!isReadOnly && (
        <>
          <Divider />
          <Row style={styles.actions}>
            <PageActions studio={studio} page={page} pageNumber={pageNumber} />
            <PageMenu studio={studio} pageId={page.id} pageNumber={pageNumber} isLastPage={isLastPage} />
          </Row>
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row' },
  thumbnail: { alignItems: 'center', alignSelf: 'flex-start', gap: SPACING.xs },
  picture: { width: 72, height: 72, borderRadius: RADII.field },
  actions: { gap: 0, paddingLeft: SPACING.sm },
});
