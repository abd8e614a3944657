import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { getFileErrorMessage } from '../../components/archive-messages.ts';
import { Banner } from '../../components/banner.tsx';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { formatCount } from '../../components/format-text.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Note } from '../../components/note.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryProgressNotice } from '../../components/story-progress-notice.tsx';
import { Text } from '../../components/text.tsx';
import { useFileTask } from '../../components/use-file-task.ts';
import { exportBackup, listBackupStories } from '../../use-cases/export-archive.ts';
import { BackupReady } from './backup-ready.tsx';

export const BackupScreen = observer(function BackupScreen(): ReactNode {
  const app = useAppContext();
  const router = useRouter();
  const { start, cancel, isRunning, progress, result, error } = useFileTask((options) => exportBackup(app, options));
  const storyCount = listBackupStories(app.stores).length;
  const unreadableCount = app.stores.stories.countUnreadableRecords();

  if (result) {
    return <BackupReady {...result} />;
  }
  if (storyCount === 0) {
    return (
      <Screen title="Back up my stories">
        <EmptyState
          symbolId="package"
          title="Nothing to back up yet"
          message="A backup holds the stories that you write or import."
        >
          <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }

  const actions = (
    <>
      {error && <Banner tone="warning" message={getFileErrorMessage(error)} />}
      <Button label="Create backup" onPress={start} />
    </>
  );
  return (
    <Screen
      title="Back up my stories"
      footer={isRunning ? <StoryProgressNotice verb="Copying" progress={progress} onCancel={cancel} /> : actions}
    >
      <Text color="textSecondary">
        A backup is one file. Keep it safe, or use it to move to a new phone. You don’t need an account.
      </Text>
      <ListSection title="In the backup">
        <ListItem
          title={formatCount(storyCount, 'story', 'stories')}
          subtitle="With archived ones, but not those shared with you"
          icon={BookOpen}
        />
        <ListItem title="Pictures and narration" icon={ImageIcon} />
        <ListItem title="Answers, readings and reminders" icon={History} />
      </ListSection>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={`The backup leaves out ${formatCount(unreadableCount, 'story', 'stories')} that couldn't be opened.`}
        />
      )}
      <Note icon={Lock} text="Anyone who has the file can open it, so keep it private." />
    </Screen>
  );
});
