import type { SkImage } from '@shopify/react-native-skia';
import { getImageFileId } from '@social-story/core/pictures/story-pictures.ts';
import type { Story } from '@social-story/core/story/story-schema.ts';
import { loadStoryImage } from '@social-story/mobile/features/cutout/skia-images.ts';
import type { Dependencies } from '@social-story/mobile/use-cases/dependencies.ts';
import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { pressButton, pressControl } from './user-actions.ts';

/** Starts in Studio. */
export async function openPictureTab(tabLabel: string, pageNumber = 1): Promise<void> {
  await pressButton(`Picture for page ${pageNumber}`);
  await pressControl('radio', tabLabel);
}

/** Traces a diamond on the open Cutout screen. */
export async function traceDiamond(): Promise<void> {
  await screen.findByRole('img', { name: 'Photo to trace' });
  const gesture = createGestureController('trace');
  await act(() => {
    gesture.begin({ x: 150, y: 20 });
    gesture.activate({ x: 150, y: 20 });
    gesture.update({ x: 250, y: 120 });
    gesture.update({ x: 150, y: 220 });
    gesture.update({ x: 50, y: 120 });
    gesture.end();
  });
}

export function loadPagePicture(dependencies: Dependencies, story: Story | undefined, pageIndex = 0): Promise<SkImage> {
  const page = story?.pages[pageIndex];
  const fileId = page && getImageFileId(page);
  if (!story || !fileId) {
    throw new Error(`pageIndex ${pageIndex} has no picture file`);
  }
  return loadStoryImage(dependencies, story.id, 'image', fileId);
}
