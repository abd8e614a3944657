import { useRouter } from 'expo-router';
import type { Studio } from './create-studio.ts';

/** Opens a screen that edits the story, such as `details` or `picture?pageId=…`. A starter is copied first. */
export function useOpenEditingScreen({ storyEditor, sentenceEditor }: Studio): (subpath: string) => void {
  const router = useRouter();
  return (subpath) => {
    sentenceEditor.setFocus(null);
    router.navigate(`/story/${storyEditor.getEditableStoryId()}/${subpath}`);
  };
}
