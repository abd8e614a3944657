import { listStoryPictures } from '@social-story/core/pictures/story-pictures.ts';
import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import { tintSchema, type Tint } from '@social-story/core/story/page-schema.ts';
import { upperFirst } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ChoiceTile } from '../../components/choice-tile.tsx';
import { Column } from '../../components/column.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { Icon } from '../../components/icon.tsx';
import { MediaImage } from '../../components/media-image.tsx';
import { TileGrid } from '../../components/tile-grid.tsx';
import { ReportPictureButton } from '../pictures/report-picture-button.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';
import { usePhotoPicker } from '../pictures/use-photo-picker.tsx';
import { getBackgroundColor, type Background } from './draw-composition.ts';

interface BackgroundPickerProps extends StoryPage {
  background: Background;
  onSelectTint: (tint: Tint) => void;
  onSelectImage: (imageId: string) => void;
  onGenerate: () => void;
}

export function BackgroundPicker({
  story,
  page,
  background,
  onSelectTint,
  onSelectImage,
  onGenerate,
}: BackgroundPickerProps): ReactNode {
  const target = { storyId: story.id, pageId: page.id, purpose: 'background' } as const;
  const { openPicker, failureBanner } = usePhotoPicker(target, ({ id }) => onSelectImage(id));
  const pictures = listStoryPictures(story).flatMap(({ image, ...picture }) =>
    image.source === 'photo' || image.source === 'generated' ? [{ ...picture, image }] : [],
  );
  const selectedPicture = pictures.find(({ image }) => background.kind === 'image' && background.imageId === image.id);
  return (
    <Column gap="sm">
      <FieldLabel label="Background" />
      {failureBanner}
      <TileGrid>
        <ChoiceTile
          role="button"
          label="Photo"
          accessibilityLabel="Photo background"
          onPress={() => openPicker({ source: 'library', allowsCropping: true })}
        >
          <Icon source={Images} size={24} color="accent" />
        </ChoiceTile>
        <ChoiceTile role="button" label="Generate" accessibilityLabel="Generate a background" onPress={onGenerate}>
          <Icon source={Sparkles} size={24} color="accent" />
        </ChoiceTile>
        {tintSchema.options.map((tint) => (
          <ChoiceTile
            key={tint}
            label={upperFirst(tint)}
            backgroundColor={getBackgroundColor(tint)}
            isSelected={background.kind === 'tint' && background.tint === tint}
            onPress={() => onSelectTint(tint)}
          />
        ))}
        {pictures.map((picture) => (
          <ChoiceTile
            key={picture.pageId}
            label={`Page ${picture.pageNumber}`}
            isSelected={picture === selectedPicture}
            onPress={() => onSelectImage(picture.image.id)}
          >
            <MediaImage storyId={story.id} fileName={getMediaFileName('image', picture.image.id)} />
          </ChoiceTile>
        ))}
      </TileGrid>
      {selectedPicture?.image.source === 'generated' && (
        <ReportPictureButton storyId={story.id} pageId={selectedPicture.pageId} />
      )}
    </Column>
  );
}
