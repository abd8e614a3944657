import type { SkImage } from '@shopify/react-native-skia';
import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '../../components/use-discard-guard.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';
import { CompositionEditor } from './composition-editor.ts';
import { CompositionStep } from './composition-step.tsx';
import { renderCutout } from './draw-cutout.ts';
import type { Cutout } from './save-cutout.ts';
import { TraceEditor } from './trace-editor.ts';
import { TraceStep } from './trace-step.tsx';

interface CutoutStepsProps extends StoryPage {
  /** The photo to trace, or else the finished cutout `reusedCutoutId`. */
  image: SkImage;
  reusedCutoutId: string | undefined;
}

export const CutoutSteps = observer(function CutoutSteps({
  story,
  page,
  image,
  reusedCutoutId,
}: CutoutStepsProps): ReactNode {
  const router = useRouter();
  const [traceEditor] = useState(() => new TraceEditor(image));
  const [compositionEditor] = useState(() => new CompositionEditor());
  const [cutout, setCutout] = useState<Cutout | null>(reusedCutoutId ? { image, fileId: reusedCutoutId } : null);
  const [isGeneratingBackground, setIsGeneratingBackground] = useState(false);
  const editOutline = cutout && !reusedCutoutId ? () => setCutout(null) : undefined;
  const { disableGuard, discardSheet } = useDiscardGuard({
    hasChanges: traceEditor.contours.length > 0,
    title: 'Discard this cutout?',
    message: 'The outline you traced will not be saved.',
    onPreviousStep: isGeneratingBackground ? () => setIsGeneratingBackground(false) : editOutline,
  });

  function closeEditor(): void {
    disableGuard();
    if (router.canDismiss()) {
      // This screen and the Picture screen below it.
      router.dismiss(2);
    } else {
      router.replace('/');
    }
  }

  return (
    <>
      {cutout ? (
        <CompositionStep
          story={story}
          page={page}
          cutout={cutout}
          editor={compositionEditor}
          isGeneratingBackground={isGeneratingBackground}
          setIsGeneratingBackground={setIsGeneratingBackground}
          onEditOutline={editOutline}
          onSaved={closeEditor}
        />
      ) : (
        <TraceStep editor={traceEditor} onNext={() => setCutout({ image: renderCutout(traceEditor), fileId: null })} />
      )}
      {discardSheet}
    </>
  );
});
