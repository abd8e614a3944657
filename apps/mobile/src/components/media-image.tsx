import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../app-context.ts';
import { Icon } from './icon.tsx';

/** Fills its parent with a story's picture file, uncropped. A missing or corrupt file shows a placeholder. */
export function MediaImage({ storyId, fileName }: { storyId: string; fileName: string }): ReactNode {
  const { media } = useAppContext().stores;
  const uri = media.getUri(storyId, fileName);
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);

  function renderImage(): ReactElement {
    // Changes when sync downloads the file, which starts a new attempt to load it.
    const loadKey = `${uri} ${media.isDownloadedSinceLaunch(storyId, fileName)}`;
    if (loadKey === failedLoadKey) {
      return (
        <View accessible role="img" aria-label="Picture not available" style={styles.fill}>
          <Icon source={ImageOff} size={28} color="outline" />
        </View>
      );
    }
    return (
      <Image
        key={loadKey}
        source={{ uri }}
        accessibilityLabel=""
        contentFit="contain"
        cachePolicy="memory"
        onError={() => setFailedLoadKey(loadKey)}
        style={styles.fill}
      />
    );
  }

  return <Observer>{renderImage}</Observer>;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
});
