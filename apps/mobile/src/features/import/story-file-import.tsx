import type { StoryFile } from '@social-story/core/export/archive/open-archive.ts';
import { listOrdinaryPages } from '@social-story/core/story/story-content.ts';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatMissingMedia, getFileErrorMessage } from '../../components/archive-messages.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { formatCount } from '../../components/format-text.ts';
import { Screen } from '../../components/screen.tsx';
import { useFileTask } from '../../components/use-file-task.ts';
import { useOpenCreatedStory } from '../../components/use-open-created-story.ts';
import { importStoryFile } from '../../use-cases/import-story-file.ts';
import { PagePreviews } from './page-previews.tsx';

export function StoryFileImport({ storyFile }: { storyFile: StoryFile }): ReactNode {
  const app = useAppContext();
  const openCreatedStory = useOpenCreatedStory();
  const { start, isRunning, result, error } = useFileTask(
    ({ signal }) => importStoryFile(app, storyFile, signal),
    ({ story, missingMedia }) => missingMedia.length === 0 && openCreatedStory(story.id),
  );

  if (result) {
    return (
      <Screen
        title="Import a story"
        footer={<Button label="Open story" onPress={() => openCreatedStory(result.story.id)} />}
      >
        <EmptyState symbolId="books" title="Added to your library" message={result.story.title} />
        {result.missingMedia.length > 0 && (
          <Banner
            tone="warning"
            message={`All the words are here. Missing or damaged in the file: ${formatMissingMedia(result.missingMedia)}.`}
          />
        )}
      </Screen>
    );
  }

  const pages = listOrdinaryPages(storyFile.story);
  const footer = (
    <>
      {error && <Banner tone="warning" message={getFileErrorMessage(error)} />}
      <Button label="Add to my library" isLoading={isRunning} onPress={start} />
    </>
  );
  return (
    <Screen title="Import a story" footer={footer}>
      <EmptyState
        symbolId="open-book"
        title={storyFile.story.title}
        message={`${formatCount(pages.length, 'page')}. It is added as a new story, with any pictures and narration.`}
      />
      <PagePreviews pages={pages} />
    </Screen>
  );
}
