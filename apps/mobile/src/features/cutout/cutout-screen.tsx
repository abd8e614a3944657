import { useQuery } from '@tanstack/react-query';
import { Stack, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { EmptyState } from '../../components/empty-state.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useEditablePage } from '../../components/use-editable-page.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { CutoutSteps } from './cutout-steps.tsx';
import { loadStoryImage } from './skia-images.ts';

/** From iOS 26 the back swipe spans the whole screen, where it would compete with tracing. */
const SCREEN_OPTIONS = { title: 'Cutout', gestureEnabled: false };

type CutoutParameters = { storyId: string; photoId?: string; cutoutId?: string };

export const CutoutScreen = observer(function CutoutScreen(): ReactNode {
  const app = useAppContext();
  const storyPage = useEditablePage();
  const goBack = useGoBack();
  const { storyId, photoId = '', cutoutId } = useLocalSearchParams<CutoutParameters>();
  const image = useQuery({
    queryKey: ['cutout-source', storyId, photoId, cutoutId],
    queryFn: () => loadStoryImage(app, storyId, cutoutId ? 'cutout' : 'image', cutoutId ?? photoId),
    networkMode: 'always',
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (!storyPage) {
    return <StoryNotFound />;
  }
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {image.isSuccess && <CutoutSteps {...storyPage} image={image.data} reusedCutoutId={cutoutId} />}
      {image.isPending && (
        <Screen>
          <ActivityIndicator aria-label="Loading the photo" />
        </Screen>
      )}
      {image.isError && (
        <Screen>
          <EmptyState
            symbolId="framed-picture"
            title="Couldn't open this picture"
            message="It may be damaged, or it may not be on this device yet."
          >
            <Button label="Choose another" onPress={goBack} />
          </EmptyState>
        </Screen>
      )}
    </>
  );
});
