import type { PrintLayout } from '@social-story/core/export/print/print-layout.ts';
import { listReadablePages } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { formatMissingMedia, getFileErrorMessage } from '../../components/archive-messages.ts';
import { Banner } from '../../components/banner.tsx';
import { ButtonRow } from '../../components/button-row.tsx';
import { Button } from '../../components/button.tsx';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { Screen } from '../../components/screen.tsx';
import { useFileTask } from '../../components/use-file-task.ts';
import { shareStory, type ShareTarget } from '../../use-cases/share-story.ts';
import { PublishTemplateItem } from '../discover/publish-template-item.tsx';
import { EditionSection } from '../editions/edition-section.tsx';
import { LayoutPicker } from './layout-picker.tsx';

export const ShareOptions = observer(function ShareOptions({ story }: { story: Story }): ReactNode {
  const app = useAppContext();
  const [layout, setLayout] = useState<PrintLayout>('pages');
  const task = useFileTask(({ signal }, target: ShareTarget) => shareStory(app, story, target, signal));
  const missingMedia = task.result ?? [];
  const isBlank = listReadablePages(story).length === 0;
  const runningKind = task.runningInput?.kind;
  const isDisabled = isBlank || task.isRunning;

  const footer = (
    <>
      {task.error && <Banner tone="warning" message={getFileErrorMessage(task.error)} />}
      {missingMedia.length > 0 && (
        <Banner tone="warning" message={`Not on this device, so left out: ${formatMissingMedia(missingMedia)}.`} />
      )}
      <ButtonRow>
        <Button
          label="Print"
          icon={Printer}
          variant="tonal"
          isDisabled={isDisabled}
          isLoading={runningKind === 'printer'}
          onPress={() => task.start({ kind: 'printer', layout })}
        />
        <Button
          label="Share PDF"
          icon={Share}
          isFlexible
          isDisabled={isDisabled}
          isLoading={runningKind === 'pdf'}
          onPress={() => task.start({ kind: 'pdf', layout })}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Share story" footer={footer}>
      {isBlank && <Banner message="This story is empty. Write a page first, then print or send it." />}
      <LayoutPicker story={story} value={layout} onChange={setLayout} />
      <EditionSection story={story} />
      {app.stores.stories.getRole(story.id) === 'owner' && (
        <ListSection title="More ways to share">
          <ListItem
            title="Send a story file"
            subtitle={runningKind === 'storyFile' ? 'Getting it ready…' : 'With pictures and narration'}
            icon={FileUp}
            hasChevron
            isDisabled={isDisabled}
            onPress={() => task.start({ kind: 'storyFile' })}
          />
          <PublishTemplateItem story={story} />
        </ListSection>
      )}
    </Screen>
  );
});
