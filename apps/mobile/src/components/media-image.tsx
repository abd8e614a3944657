import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../app-context.ts';
import { Icon } from './icon.tsx';

/** Fills its parent with a story's picture file, uncropped. A missing or corrupt file shows a placeholder. */
export function MediaImage({ storyId, fileName }: { storyId: string; fileName: string }): ReactNode {
  const uri = useAppContext().stores.media.getUri(storyId, fileName);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === failedUri) {
    return (
      <View accessible role="img" aria-label="Picture not available" style={styles.fill}>
        <Icon source={ImageOff} size={28} color="outline" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
});
