import { createPicture, DashPathEffect, Group, Path, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, type PanGestureEvent } from 'react-native-gesture-handler';
import { LIGHT_COLORS } from '../../components/theme.ts';
import { useContentWidth } from '../../components/use-content-width.ts';
import { drawMaskedPhoto, type Trace } from './draw-cutout.ts';
import { GestureCanvas } from './gesture-canvas.tsx';
import { drawImage, getImageRectangle, scaleSize } from './skia-images.ts';
import type { TraceEditor } from './trace-editor.ts';

/** The header, the hint, the slider and the footer. In a short window they get half of it, and scroll. */
const CONTROLS_HEIGHT = 370;
const OUTSIDE_OPACITY = 0.3;
const LINE_WIDTH = 4;
const DASH_LENGTH = 7;

/** The photo, faded outside the outline. */
function createPreview(trace: Trace): SkPicture {
  const photoRectangle = getImageRectangle(trace.photo);
  const hasOutline = trace.contours.length > 0;
  return createPicture((canvas) => {
    const paint = Skia.Paint();
    paint.setAlphaf(hasOutline ? OUTSIDE_OPACITY : 1);
    drawImage(canvas, trace.photo, photoRectangle, paint);
    if (hasOutline) {
      drawMaskedPhoto(canvas, trace);
    }
  }, photoRectangle);
}

interface TraceCanvasProps {
  editor: TraceEditor;
  /** Hides the traced line, which covers the feathered edge. */
  isLineHidden: boolean;
}

export const TraceCanvas = observer(function TraceCanvas({ editor, isLineHidden }: TraceCanvasProps): ReactNode {
  const { photo, contours, feather, strokes, activeStroke } = editor;
  const windowHeight = useWindowDimensions().height;
  const maxHeight = Math.max(windowHeight - CONTROLS_HEIGHT, windowHeight / 2);
  const scale = Math.min(useContentWidth() / photo.width(), maxHeight / photo.height());
  const preview = useMemo(() => createPreview({ photo, contours, feather }), [photo, contours, feather]);

  function extendStroke({ x, y }: PanGestureEvent): void {
    editor.extendStroke({ x: x / scale, y: y / scale });
  }

  const gesture = usePanGesture({
    testID: 'trace',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: extendStroke,
    onUpdate: extendStroke,
    onFinalize: () => editor.finishStroke(),
  });

  const lineBuilder = Skia.PathBuilder.Make();
  for (const stroke of [...strokes, activeStroke].filter(({ length }) => length > 1)) {
    lineBuilder.addPoly(stroke, false);
  }
  const line = { path: lineBuilder.detach(), style: 'stroke', strokeCap: 'round', strokeJoin: 'round' } as const;
  return (
    <GestureCanvas label="Photo to trace" size={scaleSize(getImageRectangle(photo), scale)} gesture={gesture}>
      <Group transform={[{ scale }]}>
        <Picture picture={preview} />
        {!isLineHidden && (
          <>
            <Path {...line} color={LIGHT_COLORS.accent} strokeWidth={LINE_WIDTH / scale} />
            <Path {...line} color={LIGHT_COLORS.onAccent} strokeWidth={LINE_WIDTH / 2 / scale}>
              <DashPathEffect intervals={[DASH_LENGTH / scale, DASH_LENGTH / scale]} />
            </Path>
          </>
        )}
      </Group>
    </GestureCanvas>
  );
});
