import { getMediaFileName } from '@social-story/core/story/media-files.ts';
import type { PageImage } from '@social-story/core/story/page-schema.ts';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { MediaImage } from './media-image.tsx';
import { SymbolPicture } from './symbol-picture.tsx';
import { RADII } from './theme.ts';
import { useColors } from './use-colors.ts';

interface PagePictureProps {
  storyId: string;
  image: PageImage | null;
  emptyIcon?: IconSource;
  /** Must give the picture a size. */
  style: ViewProps['style'];
}

export function PagePicture({ storyId, image, emptyIcon = ImageIcon, style }: PagePictureProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {image === null && <Icon source={emptyIcon} size={28} color="outline" />}
      {image?.source === 'symbol' && (
        <SymbolPicture symbolIds={image.symbolIds} tint={image.tint} style={StyleSheet.absoluteFill} />
      )}
      {image && image.source !== 'symbol' && (
        <MediaImage storyId={storyId} fileName={getMediaFileName('image', image.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADII.card },
});
