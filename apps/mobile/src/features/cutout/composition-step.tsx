import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';
import { BackgroundPicker } from './background-picker.tsx';
import { CompositionCanvas } from './composition-canvas.tsx';
import type { CompositionEditor } from './composition-editor.ts';
import { GenerateBackgroundStep } from './generate-background-step.tsx';
import { PlacementControls } from './placement-controls.tsx';
import { saveCutout, type Cutout } from './save-cutout.ts';
import { loadStoryImage } from './skia-images.ts';

interface CompositionStepProps extends StoryPage {
  cutout: Cutout;
  editor: CompositionEditor;
  isGeneratingBackground: boolean;
  setIsGeneratingBackground: (isGeneratingBackground: boolean) => void;
  onEditOutline?: () => void;
  onSaved: () => void;
}

export const CompositionStep = observer(function CompositionStep({
  story,
  page,
  cutout,
  editor,
  isGeneratingBackground,
  setIsGeneratingBackground,
  onEditOutline,
  onSaved,
}: CompositionStepProps): ReactNode {
  const app = useAppContext();
  const backgroundLoad = useMutation({
    mutationFn: async (imageId: string) =>
      editor.setBackground({ kind: 'image', imageId, image: await loadStoryImage(app, story.id, 'image', imageId) }),
  });
  const save = useMutation({
    mutationFn: () => saveCutout(app, { storyId: story.id, pageId: page.id }, cutout, editor),
  });

  function selectImage(imageId: string): void {
    setIsGeneratingBackground(false);
    backgroundLoad.mutate(imageId);
  }

  if (isGeneratingBackground) {
    return (
      <GenerateBackgroundStep
        story={story}
        page={page}
        onGenerated={({ id }) => selectImage(id)}
        onClose={() => setIsGeneratingBackground(false)}
      />
    );
  }
  const footer = (
    <>
      {save.isError && <Banner tone="warning" message="Couldn't save the cutout. Free up some space and try again." />}
      <Button
        label="Use this cutout"
        isLoading={save.isPending}
        onPress={() => save.mutate(undefined, { onSuccess: onSaved })}
      />
    </>
  );
  return (
    <Screen gap="sm" fixedHeader={<CompositionCanvas cutout={cutout.image} editor={editor} />} footer={footer}>
      <PlacementControls editor={editor} />
      {backgroundLoad.isError && (
        <Banner
          tone="warning"
          message="Couldn't open that picture. Choose another background."
          onDismiss={backgroundLoad.reset}
        />
      )}
      <BackgroundPicker
        story={story}
        page={page}
        background={editor.background}
        onSelectTint={(tint) => editor.setBackground({ kind: 'tint', tint })}
        onSelectImage={selectImage}
        onGenerate={() => setIsGeneratingBackground(true)}
      />
      {onEditOutline && <Button label="Edit the outline" variant="plain" onPress={onEditOutline} />}
    </Screen>
  );
});
