import { listStoryPictures } from '@social-story/core/pictures/story-pictures.ts';
import { uniqBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { Note } from '../../components/note.tsx';
import { getCutoutRoute } from './cutout-route.ts';
import { PhotoButtons } from './photo-buttons.tsx';
import { PictureFileSection } from './picture-file-section.tsx';
import type { StoryPage } from '../../components/use-editable-page.ts';

/** Offers what a cutout can start from: an earlier cutout, one of the story's photos, or a new photo. */
export function CutoutPanel({ story, page }: StoryPage): ReactNode {
  const router = useRouter();
  const target = { storyId: story.id, pageId: page.id };
  const pictures = listStoryPictures(story);
  const cutouts = pictures.flatMap(({ image, pageNumber }) =>
    image.source === 'cutout' ? [{ id: image.cutout.id, pageNumber }] : [],
  );
  const photos = pictures.flatMap(({ image, pageNumber }) =>
    image.source === 'photo' ? [{ id: image.id, pageNumber }] : [],
  );

  function tracePhoto(photoId: string): void {
    router.navigate(getCutoutRoute(target, 'photoId', photoId));
  }

  return (
    <>
      <Note icon={Scissors} text="Trace around a person or a thing in a photo, then choose a background." />
      <PictureFileSection
        title="Use a cutout again"
        storyId={story.id}
        kind="cutout"
        files={uniqBy(cutouts, ({ id }) => id)}
        onSelect={(cutoutId) => router.navigate(getCutoutRoute(target, 'cutoutId', cutoutId))}
      />
      <PictureFileSection title="Trace a photo" storyId={story.id} kind="image" files={photos} onSelect={tracePhoto} />
      <PhotoButtons target={{ ...target, purpose: 'cutout' }} onPicked={({ id }) => tracePhoto(id)} />
    </>
  );
}
