import { useIsFocused, usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { useAppContext } from '../../app-context.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { authorizeReaderExit } from '../../use-cases/authorize-reader-exit.ts';

/** Blocks the back button, and returns the function that closes the Reader. Call it from an `observer` component. */
export function useReaderExit(): () => void {
  const app = useAppContext();
  const { isExitPasscodeRequired } = app.stores.readerSettings.get();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [isLocked, setIsLocked] = useState(true);
  const isExiting = useRef(false);

  async function exitIfAuthorized(navigate: () => void): Promise<void> {
    if (isExiting.current) {
      return;
    }
    isExiting.current = true;
    // A prompt that fails to open counts as cancelled.
    const isAuthorized = await authorizeReaderExit(app).catch(() => false);
    if (isAuthorized) {
      setIsLocked(false);
      navigate();
    } else {
      isExiting.current = false;
    }
  }

  // A link can open another screen above the Reader. That screen may close the Reader, subject to the passcode.
  const disablePrevention = usePreventRemove(isLocked && (isFocused || isExitPasscodeRequired), ({ repeat }) => {
    if (!isFocused) {
      void exitIfAuthorized(repeat);
    }
  });

  return () =>
    void exitIfAuthorized(() => {
      disablePrevention();
      goBack();
    });
}
