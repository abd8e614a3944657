import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/icon-button.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { MAX_SCALE, MIN_SCALE, type CompositionEditor } from './composition-editor.ts';
import { SliderField } from './slider-field.tsx';

const MOVE_STEP = 0.05;
const MOVES = [
  { label: 'Move left', icon: ArrowLeft, offset: { x: -MOVE_STEP, y: 0 } },
  { label: 'Move up', icon: ArrowUp, offset: { x: 0, y: -MOVE_STEP } },
  { label: 'Move down', icon: ArrowDown, offset: { x: 0, y: MOVE_STEP } },
  { label: 'Move right', icon: ArrowRight, offset: { x: MOVE_STEP, y: 0 } },
];

/** The alternative to dragging and pinching the cutout. */
export const PlacementControls = observer(function PlacementControls({
  editor,
}: {
  editor: CompositionEditor;
}): ReactNode {
  return (
    <>
      <Row isSpaceBetween isWrapping>
        <Text variant="bodyStrong">Drag or move</Text>
        <Row>
          {MOVES.map(({ label, icon, offset }) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              variant="muted"
              onPress={() => editor.moveCenter(offset)}
            />
          ))}
        </Row>
      </Row>
      <SliderField
        label="Size"
        minimumLabel="Small"
        maximumLabel="Large"
        minimumValue={MIN_SCALE}
        maximumValue={MAX_SCALE}
        value={editor.scale}
        onValueChange={(scale) => editor.setScale(scale)}
      />
    </>
  );
});
