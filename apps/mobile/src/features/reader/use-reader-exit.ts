import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppContext } from '../../app-context.ts';
import { useGoBack } from '../../components/use-go-back.ts';
import { authorizeReaderExit } from '../../use-cases/authorize-reader-exit.ts';

/** Blocks the back button. Returns the only function that closes the Reader. */
export function useReaderExit(): () => void {
  const app = useAppContext();
  const goBack = useGoBack();
  const [isExitAuthorized, setIsExitAuthorized] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => authorizeReaderExit(app),
    onSuccess: (isAuthorized) => setIsExitAuthorized(isAuthorized),
  });

  usePreventRemove(!isExitAuthorized);
  // In an effect, so that the block is lifted first.
  const closeReader = useEffectEvent(goBack);
  useEffect(() => {
    if (isExitAuthorized) {
      closeReader();
    }
  }, [isExitAuthorized]);

  return () => {
    if (!isPending) {
      mutate();
    }
  };
}
