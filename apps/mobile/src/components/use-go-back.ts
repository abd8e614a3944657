import { useRouter } from 'expo-router';

/** Goes back, or to the Library if a link opened this screen first. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
