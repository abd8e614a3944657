import type { PageImage } from '@social-story/core/story/page-schema.ts';
import { listSentenceTexts } from '@social-story/core/story/story-content.ts';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../../components/column.tsx';
import { IconButton } from '../../components/icon-button.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { ReportPictureButton } from './report-picture-button.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';

const WINDOW_HEIGHT_FRACTION = 0.25;

interface PicturePreviewProps extends StoryPage {
  /** The page's picture, or the symbols that are about to replace it. */
  image: PageImage | null;
  onRemove: () => void;
  onChangeColors?: () => void;
}

export function PicturePreview({ story, page, image, onRemove, onChangeColors }: PicturePreviewProps): ReactNode {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <Column gap="sm">
      <View>
        <PagePicture storyId={story.id} image={image} style={{ height }} />
        {page.image && (
          <View style={styles.leftButton}>
            <IconButton label="Remove picture" icon={Trash} variant="muted" onPress={onRemove} />
          </View>
        )}
        {onChangeColors && (
          <View style={styles.rightButton}>
            <IconButton label="Background and skin tone" icon={Palette} variant="muted" onPress={onChangeColors} />
          </View>
        )}
      </View>
      <Text variant="callout" color="textSecondary" isCentered numberOfLines={3}>
        {listSentenceTexts(page).join(' ')}
      </Text>
      {image?.source === 'generated' && <ReportPictureButton storyId={story.id} pageId={page.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  leftButton: { position: 'absolute', bottom: SPACING.sm, left: SPACING.sm },
  rightButton: { position: 'absolute', bottom: SPACING.sm, right: SPACING.sm },
});
