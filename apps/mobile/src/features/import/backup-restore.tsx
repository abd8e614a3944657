import type { Backup } from '@social-story/core/export/archive/open-archive.ts';
import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { getFileErrorMessage } from '../../components/archive-messages.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { formatStoryCount } from '../../components/format-text.ts';
import { Screen } from '../../components/screen.tsx';
import { StoryProgressNotice } from '../../components/story-progress-notice.tsx';
import { useFileTask } from '../../components/use-file-task.ts';
import { restoreBackup } from '../../use-cases/restore-backup.ts';
import { listRestoreWarnings } from './import-messages.ts';

export function BackupRestore({ backup }: { backup: Backup }): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const { start, cancel, isRunning, progress, result, error } = useFileTask((options) =>
    restoreBackup(app, backup, options),
  );

  if (result) {
    return (
      <Screen title="Restore a backup" footer={<Button label="Go to Library" onPress={() => router.dismissTo('/')} />}>
        <EmptyState
          symbolId="books"
          title={result.restoredCount > 0 ? `${formatStoryCount(result.restoredCount)} restored` : 'No new stories'}
          message={
            result.existingCount > 0
              ? `You already had ${formatStoryCount(result.existingCount)} from this backup. Your edits are kept.`
              : 'You can read and edit in the Library.'
          }
        />
        {listRestoreWarnings(result).map((warning) => (
          <Banner key={warning} tone="warning" message={warning} />
        ))}
      </Screen>
    );
  }

  const actions = (
    <>
      {error && <Banner tone="warning" message={getFileErrorMessage(error)} />}
      <Button label="Restore" onPress={start} />
    </>
  );
  return (
    <Screen
      title="Restore a backup"
      footer={isRunning ? <StoryProgressNotice verb="Restoring" progress={progress} onCancel={cancel} /> : actions}
    >
      <EmptyState
        symbolId="package"
        title={`A backup of ${formatStoryCount(backup.stories.length)}`}
        message={backup.createdAt ? `Made on ${format(backup.createdAt, 'MMMM d, yyyy')}.` : 'Ready to restore.'}
      />
      <Banner message="Restoring adds what this device doesn't have. It doesn't replace your stories or make duplicates." />
    </Screen>
  );
}
