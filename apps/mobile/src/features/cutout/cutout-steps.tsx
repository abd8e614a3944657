import type { SkImage } from '@shopify/react-native-skia';
import { usePreventRemove, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet.tsx';
import { ConfirmationContent } from '../../components/confirmation-content.tsx';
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
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [isClosing, setIsClosing] = useState(false);
  const handlesBack = !isClosing && (isGeneratingBackground || traceEditor.contours.length > 0);

  // Going back returns one step at a time, and then asks before discarding the outline.
  const disablePrevention = usePreventRemove(handlesBack, ({ repeat }) => {
    if (isGeneratingBackground) {
      setIsGeneratingBackground(false);
    } else if (cutout) {
      setCutout(null);
    } else {
      setBlockedNavigation({ repeat });
    }
  });

  function closeEditor(): void {
    setIsClosing(true);
    disablePrevention();
    if (router.canDismiss()) {
      // This screen and the Picture screen below it.
      router.dismiss(2);
    } else {
      router.replace('/');
    }
  }

  function discardOutline(): void {
    setIsClosing(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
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
          onEditOutline={reusedCutoutId ? undefined : () => setCutout(null)}
          onSaved={closeEditor}
        />
      ) : (
        <TraceStep editor={traceEditor} onNext={() => setCutout({ image: renderCutout(traceEditor), fileId: null })} />
      )}
      {blockedNavigation && (
        <BottomSheet title="Discard this cutout?" onClose={() => setBlockedNavigation(null)}>
          <ConfirmationContent
            message="The outline you traced will not be saved."
            confirmLabel="Discard"
            onConfirm={discardOutline}
            onCancel={() => setBlockedNavigation(null)}
          />
        </BottomSheet>
      )}
    </>
  );
});
