import { useRouter } from 'expo-router';

/** Closes the flow that created a story and opens the story in Studio, directly above the Library. */
export function useOpenCreatedStory(): (storyId: string) => void {
  const router = useRouter();
  return (storyId) => {
    router.dismissTo('/');
    router.push(`/story/${storyId}`);
  };
}
