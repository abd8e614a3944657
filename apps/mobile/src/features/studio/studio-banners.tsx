import { listOrdinaryPages, listSentenceTexts } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { illustrateStory } from '@social-story/core/symbols/illustrate-story.ts';
import { listConflictCopies } from '@social-story/core/sync/conflicts.ts';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { Note } from '../../components/note.tsx';
import { useSymbolCatalog } from '../../components/use-symbol-catalog.ts';
import type { Studio } from './create-studio.ts';

/** Names the first page that has a conflict copy, which can be far down a long story. */
function formatConflictNotice(story: Story): string {
  const pageIndex = listOrdinaryPages(story).findIndex(({ id }) => listConflictCopies(story, id).length > 0);
  return `Choose a version of page ${pageIndex + 1} below.`;
}

export const StudioBanners = observer(function StudioBanners({
  studio,
  story,
}: {
  studio: Studio;
  story: Story;
}): ReactNode {
  const { settings } = useAppContext().stores;
  const catalog = useSymbolCatalog();
  const { storyEditor, sentenceEditor } = studio;
  const isUnreviewedAiDraft = storyEditor.isAiWritten && story.status === 'draft';
  const pages = listOrdinaryPages(story);
  const pagesWithoutPicture = pages.filter((page) => page.image === null);
  const hasTextToIllustrate = pagesWithoutPicture.some((page) => listSentenceTexts(page).length > 0);

  function markReady(): void {
    storyEditor.applyEdit((current) => ({ ...current, status: 'ready' }));
  }

  function addPictures(): void {
    if (catalog) {
      sentenceEditor.setFocus(null);
      storyEditor.applyEdit((current) => illustrateStory(current, catalog, settings.get().skinTone));
    }
  }

  if (storyEditor.isReadOnly) {
    return <Note icon={Eye} text="Shared with you to read." />;
  }
  return (
    <>
      {storyEditor.isStarter && <Note icon={Pencil} text="Starter story. Change anything to make your own copy." />}
      {pages.length < story.pages.length && <Banner tone="warning" message={formatConflictNotice(story)} />}
      {isUnreviewedAiDraft && (
        <Banner
          icon={Sparkles}
          message="AI draft. Check it before you read or share."
          action={{ label: 'Mark ready', onPress: markReady }}
        />
      )}
      {pagesWithoutPicture.length > 0 && (
        <Button
          label="Add pictures"
          icon={Images}
          variant="tonal"
          isCompact
          isDisabled={!catalog || !hasTextToIllustrate}
          onPress={addPictures}
        />
      )}
    </>
  );
});
