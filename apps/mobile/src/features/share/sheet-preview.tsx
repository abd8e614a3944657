import type { PrintLayout } from '@social-story/core/export/print/print-layout.ts';
import { getCoverImage, listReadablePages } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagePicture } from '../../components/page-picture.tsx';
import { SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

const CARD_COUNT = 4;

/** A miniature of one sheet, with the story's own pictures. */
export function SheetPreview({ story, layout }: { story: Story; layout: PrintLayout }): ReactNode {
  const colors = useColors();
  const pages = listReadablePages(story);
  const images =
    layout === 'pages' ? [getCoverImage(story)] : range(CARD_COUNT).map((pageIndex) => pages[pageIndex]?.image ?? null);
  const lineStyle = [styles.line, { backgroundColor: colors.outline }];
  return (
    <View aria-hidden style={[styles.sheet, { borderColor: colors.outline }]}>
      {images.map((image, imageIndex) => (
        <View key={imageIndex} style={styles[layout]}>
          <PagePicture storyId={story.id} image={image} style={styles.picture} />
          <View style={lineStyle} />
          {layout === 'pages' && <View style={[lineStyle, styles.shortLine]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: 92,
    height: 124,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    justifyContent: 'space-evenly',
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: 6,
  },
  pages: { width: 76, gap: 7 },
  cards: { width: 36, gap: SPACING.xs },
  picture: { width: '100%', aspectRatio: 1, borderRadius: 4 },
  line: { width: '88%', height: 3, borderRadius: 2 },
  shortLine: { width: '56%' },
});
