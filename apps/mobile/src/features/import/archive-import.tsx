import { ArchiveError } from '@social-story/core/export/archive-error.ts';
import type { ReactNode } from 'react';
import { getFileErrorMessage } from '../../components/archive-messages.ts';
import { EmptyState } from '../../components/empty-state.tsx';
import { ProgressNotice } from '../../components/progress-notice.tsx';
import { Screen } from '../../components/screen.tsx';
import { useGoBack } from '../../components/use-go-back.ts';
import { BackupRestore } from './backup-restore.tsx';
import { UNREADABLE_FILE_MESSAGE } from './import-messages.ts';
import { ImportOptions } from './import-options.tsx';
import { StoryFileImport } from './story-file-import.tsx';
import { useArchive, type FileParameters } from './use-archive.ts';

export function ArchiveImport(parameters: FileParameters): ReactNode {
  const goBack = useGoBack();
  const { data: archive, error } = useArchive(parameters);
  if (error) {
    return (
      <Screen title="Import a story">
        <EmptyState
          symbolId="file-folder"
          title="Couldn't open this file"
          message={error instanceof ArchiveError ? getFileErrorMessage(error) : UNREADABLE_FILE_MESSAGE}
        />
        <ImportOptions />
      </Screen>
    );
  }
  if (!archive) {
    return (
      <Screen title="Import a story">
        <ProgressNotice message="Opening the file…" onCancel={goBack} />
      </Screen>
    );
  }
  return archive.kind === 'story' ? <StoryFileImport storyFile={archive} /> : <BackupRestore backup={archive} />;
}
