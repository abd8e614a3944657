import { Canvas } from '@shopify/react-native-skia';
import type { Size } from '@social-story/core/pictures/trace-outline.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

interface GestureCanvasProps {
  label: string;
  size: Size;
  gesture: PanGesture | ComposedGesture;
  /** Skia elements. */
  children: ReactNode;
}

/** Belongs in a screen's `fixedHeader`, where a drag cannot scroll the screen. */
export function GestureCanvas({ label, size, gesture, children }: GestureCanvasProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false}>
          <Canvas style={size}>{children}</Canvas>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.field } });
