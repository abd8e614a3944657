import { movePage } from '@social-story/core/story/edit-pages.ts';
import { listOrdinaryPages, listSentenceTexts } from '@social-story/core/story/story-content.ts';
import { editOrdinaryPages } from '@social-story/core/sync/conflicts.ts';
import { Stack } from 'expo-router';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import Hand from 'lucide-react-native/icons/hand';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';
import { useAppContext } from '../../app-context.ts';
import { Card } from '../../components/card.tsx';
import { Icon } from '../../components/icon.tsx';
import { Note } from '../../components/note.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../components/theme.ts';
import { useEditableStory } from '../../components/use-editable-story.ts';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export const ReorderPagesScreen = observer(function ReorderPagesScreen(): ReactNode {
  const { stories } = useAppContext().stores;
  const story = useEditableStory();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  if (!story) {
    return <StoryNotFound />;
  }
  const storyId = story.id;

  function movePageTo(pageId: string, targetIndex: number): void {
    stories.editStory(storyId, (current) =>
      editOrdinaryPages(current, (ordinary) => movePage(ordinary, pageId, targetIndex)),
    );
  }

  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.flexible}>
      <Stack.Screen options={{ title: 'Reorder pages' }} />
      <Animated.ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <Note icon={Hand} text="Hold a page, then drag it." />
        <Sortable.Grid
          data={listOrdinaryPages(story)}
          rowGap={SPACING.sm}
          scrollableRef={scrollView}
          activeItemScale={1.03}
          onDragEnd={({ key, toIndex }) => movePageTo(key, toIndex)}
          renderItem={({ item: page, index: pageIndex }) => (
            <Card
              accessible
              role="group"
              tabIndex={0}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                movePageTo(page.id, pageIndex + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
              }
              style={styles.row}
            >
              <PagePicture storyId={storyId} image={page.image} style={styles.picture} />
              <Text variant="callout" numberOfLines={2} style={styles.flexible}>
                {pageIndex + 1}. {listSentenceTexts(page).join(' ') || 'Blank page'}
              </Text>
              <Icon source={GripHorizontal} color="textSecondary" />
            </Card>
          )}
        />
      </Animated.ScrollView>
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.screen,
    paddingTop: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingRight: SPACING.lg },
  picture: { width: 52, height: 52, borderRadius: RADII.field },
});
