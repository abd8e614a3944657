import { listStoryPictures } from '@social-story/core/pictures/story-pictures.ts';
import { findCoverPage } from '@social-story/core/story/story-content.ts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { ChoiceTile } from '../../components/choice-tile.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { HorizontalList } from '../../components/horizontal-list.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { useEditableStory } from '../../components/use-editable-story.ts';
import { useGoBack } from '../../components/use-go-back.ts';

const WINDOW_HEIGHT_FRACTION = 0.28;

export const CoverScreen = observer(function CoverScreen(): ReactNode {
  const { stories } = useAppContext().stores;
  const story = useEditableStory();
  const goBack = useGoBack();
  const coverHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  if (!story) {
    return <StoryNotFound />;
  }
  const coverPage = findCoverPage(story);
  if (!coverPage) {
    return (
      <Screen title="Cover">
        <EmptyState
          symbolId="framed-picture"
          title="No pictures yet"
          message="Add a picture to a page. Then you can choose it as the cover."
        >
          <Button label="Back to the story" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Cover" footer={<Button label="Done" onPress={goBack} />}>
      <Card>
        <PagePicture storyId={story.id} image={coverPage.image} style={{ height: coverHeight }} />
        <Text variant="heading" isCentered>
          {story.title}
        </Text>
      </Card>
      <FieldLabel label="Choose a picture" />
      <HorizontalList gap="md">
        {listStoryPictures(story).map(({ pageId, pageNumber, image }) => (
          <View key={pageId} style={styles.tile}>
            <ChoiceTile
              label={`Page ${pageNumber}`}
              isSelected={pageId === coverPage.id}
              onPress={() => stories.editStory(story.id, (current) => ({ ...current, coverPageId: pageId }), 'cover')}
            >
              <PagePicture storyId={story.id} image={image} style={styles.picture} />
            </ChoiceTile>
          </View>
        ))}
      </HorizontalList>
    </Screen>
  );
});

const styles = StyleSheet.create({
  tile: { width: 132 },
  picture: { width: '100%', height: '100%', borderRadius: 0 },
});
