import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { ColorsContext } from '../../components/use-colors.ts';
import { useRouteStory } from '../../components/use-route-story.ts';
import { ReaderFrame } from './reader-frame.tsx';
import { ReaderNotice } from './reader-notice.tsx';
import { READER_PALETTES } from './reader-palettes.ts';
import { StoryReader } from './story-reader.tsx';
import { useReaderExit } from './use-reader-exit.ts';

export const ReaderScreen = observer(function ReaderScreen(): ReactNode {
  const { palette } = useAppContext().stores.readerSettings.get();
  const story = useRouteStory();
  const exitReader = useReaderExit();
  return (
    <ColorsContext value={READER_PALETTES[palette].colors}>
      <ReaderFrame>
        {story ? (
          <StoryReader key={story.id} story={story} onExit={exitReader} />
        ) : (
          // Not `StoryNotFound`, whose button does not ask for the passcode.
          <ReaderNotice symbolId="books" title="This story isn't here" message="It may have been deleted.">
            <Button label="Close" onPress={exitReader} />
          </ReaderNotice>
        )}
      </ReaderFrame>
    </ColorsContext>
  );
});
