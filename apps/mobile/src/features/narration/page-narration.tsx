import type { Page } from '@social-story/core/story/page-schema.ts';
import { listOrdinaryPages, listSentenceTexts } from '@social-story/core/story/story-content.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { useFocusEffect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Card } from '../../components/card.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryText } from '../../components/story-text.tsx';
import { Text } from '../../components/text.tsx';
import { RADII, TEXT_STYLES } from '../../components/theme.ts';
import { useIsShortWindow } from '../../components/use-is-short-window.ts';
import { LevelMeter } from './level-meter.tsx';
import { PageNavigation } from './page-navigation.tsx';
import { PageRecorder } from './page-recorder.ts';
import { RecorderBanners } from './recorder-banners.tsx';
import { RecorderControls } from './recorder-controls.tsx';

/** Must be keyed by `page.id`. Leaving the page stops its recording and saves it. */
export const PageNarration = observer(function PageNarration({ story, page }: { story: Story; page: Page }): ReactNode {
  const app = useAppContext();
  // In a short window a fixed recorder would leave no room for the text.
  const isRecorderFixed = !useIsShortWindow();
  const [recorder] = useState(() => new PageRecorder(app, { storyId: story.id, pageId: page.id }));
  useFocusEffect(useCallback(() => () => void recorder.stop(), [recorder]));

  const canRecord = app.stores.permissions.audioRecorder !== 'denied';
  const pages = listOrdinaryPages(story);
  const pageIndex = pages.indexOf(page);
  const lines = listSentenceTexts(page);
  const recorderPanel = (canRecord || page.narration) && (
    <>
      {canRecord && <LevelMeter recorder={recorder} />}
      <RecorderControls storyId={story.id} recorder={recorder} canRecord={canRecord} />
    </>
  );
  return (
    <Screen
      title="Narration"
      gap="md"
      footer={
        <>
          {isRecorderFixed && recorderPanel}
          <PageNavigation pages={pages} pageIndex={pageIndex} />
        </>
      }
    >
      <RecorderBanners recorder={recorder} canRecord={canRecord} />
      <Card>
        <Row gap="md">
          {page.image && <PagePicture storyId={story.id} image={page.image} style={styles.picture} />}
          <Text variant="calloutStrong" color="textSecondary">
            Page {pageIndex + 1} of {pages.length}
          </Text>
        </Row>
        {lines.length > 0 ? (
          <StoryText lines={lines} language={story.language} fontSize={TEXT_STYLES.title.fontSize} />
        ) : (
          <Text color="textSecondary">This page has no words yet.</Text>
        )}
      </Card>
      {!isRecorderFixed && recorderPanel}
    </Screen>
  );
});

const styles = StyleSheet.create({ picture: { width: 80, height: 52, borderRadius: RADII.field } });
