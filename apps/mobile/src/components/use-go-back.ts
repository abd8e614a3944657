import { useNavigation, useRouter } from 'expo-router';

/** Goes back, or to the Library if a link opened this screen first. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return () => {
    // A second tap during the transition would close the screen below as well.
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}
