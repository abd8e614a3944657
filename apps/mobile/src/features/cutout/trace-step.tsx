import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { SliderField } from './slider-field.tsx';
import { TraceCanvas } from './trace-canvas.tsx';
import type { TraceEditor } from './trace-editor.ts';

interface TraceStepProps {
  editor: TraceEditor;
  onNext: () => void;
}

export const TraceStep = observer(function TraceStep({ editor, onNext }: TraceStepProps): ReactNode {
  const [isFeathering, setIsFeathering] = useState(false);
  const hasOutline = editor.contours.length > 0;
  const footer = (
    <Row isWrapping>
      <Button
        label="Undo"
        accessibilityLabel="Undo last line"
        icon={Undo}
        variant="tonal"
        isDisabled={editor.strokes.length === 0}
        onPress={() => editor.undoStroke()}
      />
      <Button label="Next" isFlexible isDisabled={!hasOutline} onPress={onNext} />
    </Row>
  );
  return (
    <Screen gap="md" fixedHeader={<TraceCanvas editor={editor} isLineHidden={isFeathering} />} footer={footer}>
      <Text variant="callout" color="textSecondary" isCentered>
        Trace around what you want to keep. You can lift your finger and continue.
      </Text>
      {hasOutline ? (
        <SliderField
          label="Feather the edge"
          minimumLabel="Sharp"
          maximumLabel="Soft"
          value={editor.feather}
          onValueChange={(feather) => editor.setFeather(feather)}
          onSlidingStart={() => setIsFeathering(true)}
          onSlidingComplete={() => setIsFeathering(false)}
        />
      ) : (
        <Button label="Keep the whole photo" variant="plain" onPress={() => editor.selectWholePhoto()} />
      )}
    </Screen>
  );
});
