import { createPicture, Picture, type SkImage } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useContentWidth } from '../../components/use-content-width.ts';
import type { CompositionEditor } from './composition-editor.ts';
import { drawComposition } from './draw-composition.ts';
import { GestureCanvas } from './gesture-canvas.tsx';

const WINDOW_HEIGHT_FRACTION = 0.36;

interface CompositionCanvasProps {
  cutout: SkImage;
  editor: CompositionEditor;
}

export const CompositionCanvas = observer(function CompositionCanvas({
  cutout,
  editor,
}: CompositionCanvasProps): ReactNode {
  const side = Math.round(Math.min(useContentWidth(), useWindowDimensions().height * WINDOW_HEIGHT_FRACTION));
  const size = { width: side, height: side };
  const pan = usePanGesture({
    testID: 'move',
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => editor.moveCenter({ x: changeX / side, y: changeY / side }),
  });
  const pinch = usePinchGesture({
    testID: 'scale',
    disableReanimated: true,
    onUpdate: ({ scaleChange }) => editor.setScale(editor.scale * scaleChange),
  });
  const gesture = useSimultaneousGestures(pan, pinch);
  return (
    <GestureCanvas label="Cutout on its background" size={size} gesture={gesture}>
      <Picture picture={createPicture((canvas) => drawComposition(canvas, side, cutout, editor), size)} />
    </GestureCanvas>
  );
});
