import { getCoverImage } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagePicture } from '../../components/page-picture.tsx';
import { RADII } from '../../components/theme.ts';

export function CoverThumbnail({ story }: { story: Story }): ReactNode {
  return <PagePicture storyId={story.id} image={getCoverImage(story)} emptyIcon={BookOpen} style={styles.picture} />;
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56, borderRadius: RADII.field } });
