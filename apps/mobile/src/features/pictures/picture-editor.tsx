import { buildPicturePrompt } from '@social-story/core/pictures/build-picture-prompt.ts';
import { getPageNumber } from '@social-story/core/story/story-content.ts';
import type { PageImage, SymbolImage } from '@social-story/core/story/page-schema.ts';
import { isEqual } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Note } from '../../components/note.tsx';
import { Screen } from '../../components/screen.tsx';
import { SegmentedControl } from '../../components/segmented-control.tsx';
import { useDiscardGuard } from '../../components/use-discard-guard.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { useSymbolCatalog } from '../../components/use-symbol-catalog.ts';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import { findPendingPicture } from '../../use-cases/generate-picture.ts';
import { setPageImage } from '../../use-cases/page-images.ts';
import { CutoutPanel } from './cutout-panel.tsx';
import { GenerateControls } from './generate-controls.tsx';
import { PhotoButtons } from './photo-buttons.tsx';
import { PicturePreview } from './picture-preview.tsx';
import { PromptCard } from './prompt-card.tsx';
import { SymbolColorsSheet } from './symbol-colors-sheet.tsx';
import { SymbolPanel } from './symbol-panel.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';

type PictureSource = PageImage['source'];

const SOURCE_OPTIONS: { value: PictureSource; label: string }[] = [
  { value: 'symbol', label: 'Symbols' },
  { value: 'photo', label: 'Photo' },
  { value: 'cutout', label: 'Cutout' },
  { value: 'generated', label: 'Generate' },
];
const EMPTY_SYMBOL_IMAGE: SymbolImage = { source: 'symbol', symbolIds: [], tint: 'mint' };
/** Keeps a row of search results above the keyboard. */
const SEARCH_CARET_MARGIN = 170;

/** A photo or a generated picture is saved when it arrives. Symbols are a draft until "Use this picture". */
export function PictureEditor({ story, page }: StoryPage): ReactNode {
  const app = useAppContext();
  const catalog = useSymbolCatalog();
  const goBack = useGoBack();
  const showUndoToast = useUndoToast();
  const target = { storyId: story.id, pageId: page.id };
  const [source, setSource] = useState<PictureSource>(() =>
    findPendingPicture(app, target) ? 'generated' : (page.image?.source ?? 'symbol'),
  );
  const [symbolDraft, setSymbolDraft] = useState<SymbolImage | null>(null);
  const [isReviewingGeneratedImage, setIsReviewingGeneratedImage] = useState(false);
  const [isColorsSheetOpen, setIsColorsSheetOpen] = useState(false);
  const symbolImage = symbolDraft ?? (page.image?.source === 'symbol' ? page.image : EMPTY_SYMBOL_IMAGE);
  const shownImage = source === 'symbol' && symbolDraft ? symbolDraft : page.image;
  const prompt = buildPicturePrompt(story, page);
  const hasUnsavedSymbols = !isEqual(shownImage, page.image);
  const { disableGuard, discardSheet } = useDiscardGuard({
    hasChanges: hasUnsavedSymbols,
    title: 'Discard these symbols?',
    message: 'To keep them, tap “Use this picture”.',
  });

  function confirmPicture(): void {
    if (hasUnsavedSymbols) {
      setPageImage(app, target, shownImage);
    }
    disableGuard();
    goBack();
  }

  function removePicture(): void {
    setSymbolDraft(null);
    setIsReviewingGeneratedImage(false);
    setPageImage(app, target, null);
    showUndoToast(story.id, 'Picture removed');
  }

  function offerUndo(): void {
    if (page.image) {
      showUndoToast(story.id, 'Picture changed');
    }
  }

  function reviewGeneratedImage(): void {
    setIsReviewingGeneratedImage(true);
    offerUndo();
  }

  function renderFooter(): ReactNode {
    if (source === 'generated' && !isReviewingGeneratedImage) {
      return <GenerateControls story={story} page={page} prompt={prompt} onGenerated={reviewGeneratedImage} />;
    }
    if (source === 'cutout' && page.image?.source !== 'cutout') {
      return null;
    }
    const isEmpty = !shownImage || (shownImage.source === 'symbol' && shownImage.symbolIds.length === 0);
    return (
      <>
        {source === 'generated' && (
          <Button label="Make another" variant="plain" onPress={() => setIsReviewingGeneratedImage(false)} />
        )}
        <Button label="Use this picture" isDisabled={isEmpty} onPress={confirmPicture} />
      </>
    );
  }

  return (
    <Screen
      title={`Picture for page ${getPageNumber(story, page)}`}
      gap="md"
      caretMargin={SEARCH_CARET_MARGIN}
      footer={renderFooter()}
    >
      <PicturePreview
        story={story}
        page={page}
        image={shownImage}
        onRemove={removePicture}
        onChangeColors={source === 'symbol' ? () => setIsColorsSheetOpen(true) : undefined}
      />
      <SegmentedControl label="Kind of picture" options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      {source === 'symbol' && !catalog && <ActivityIndicator aria-label="Loading symbols" />}
      {source === 'symbol' && catalog && (
        <SymbolPanel
          story={story}
          page={page}
          catalog={catalog}
          selectedIds={symbolImage.symbolIds}
          onChange={(symbolIds) => setSymbolDraft({ ...symbolImage, symbolIds })}
        />
      )}
      {source === 'photo' && (
        <>
          <PhotoButtons target={{ ...target, purpose: 'page' }} onPicked={offerUndo} />
          <Note icon={Lock} text="Location details are removed. Photos are never sent to the AI provider." />
        </>
      )}
      {source === 'cutout' && <CutoutPanel story={story} page={page} />}
      {source === 'generated' && <PromptCard story={story} page={page} prompt={prompt} />}
      {isColorsSheetOpen && catalog && (
        <SymbolColorsSheet
          catalog={catalog}
          image={symbolImage}
          onChange={setSymbolDraft}
          onClose={() => setIsColorsSheetOpen(false)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
