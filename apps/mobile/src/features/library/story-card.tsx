import { getCoverImage } from '@social-story/core/story/story-content.ts';
import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { formatLastRead } from '../../components/format-last-read.ts';
import { formatCount } from '../../components/format-text.ts';
import { MenuButton } from '../../components/menu-button.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Text } from '../../components/text.tsx';
import { MIN_TARGET_SIZE, SPACING } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { SyncStateBadge } from '../sync/sync-state-badge.tsx';
import { SYNC_STATE_LABELS } from '../sync/sync-state-labels.ts';
import type { LibraryEntry } from './library-entries.ts';
import { useStoryMenuItems } from './use-story-menu-items.ts';

function formatCaption({ story, section, lastReadAt }: LibraryEntry, now: Date): string {
  if (section === 'starters' && lastReadAt === undefined) {
    return formatCount(story.pages.length, 'page');
  }
  return compact([story.answers.readerName, formatLastRead(lastReadAt, now)]).join(' · ');
}

export function StoryCard({ entry }: { entry: LibraryEntry }): ReactNode {
  const { clock } = useAppContext().services;
  const router = useRouter();
  const menuItems = useStoryMenuItems(entry);
  const { story, syncState } = entry;
  const caption = formatCaption(entry, clock.now());
  const label = compact([story.title, caption, syncState && SYNC_STATE_LABELS[syncState].text]).join(', ');
  const hasMenu = entry.section !== 'starters';
  return (
    <View>
      <Touchable label={label} onPress={() => router.navigate(`/story/${story.id}`)}>
        <PagePicture storyId={story.id} image={getCoverImage(story)} emptyIcon={BookOpen} style={styles.cover} />
        <View style={[styles.texts, hasMenu && styles.textsBesideMenu]}>
          <Text variant="calloutStrong" numberOfLines={3}>
            {story.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          {syncState && <SyncStateBadge syncState={syncState} />}
        </View>
      </Touchable>
      {hasMenu && (
        <View style={styles.menu}>
          <MenuButton
            key={story.id}
            label={`Options for ${story.title}`}
            title={story.title}
            items={menuItems}
            icon={EllipsisVertical}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 4 / 3 },
  texts: { minHeight: MIN_TARGET_SIZE, paddingTop: SPACING.sm, paddingLeft: 2 },
  textsBesideMenu: { paddingRight: SPACING.screen },
  menu: { position: 'absolute', right: -SPACING.md, bottom: 0 },
});
