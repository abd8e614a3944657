import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { useIsReaderOpen } from '../../components/use-is-reader-open.ts';
import { authorizeReaderExit } from '../../use-cases/authorize-reader-exit.ts';

/** Opens a reminder's story in the Reader when its notification is tapped, also if the tap launched the app. */
export function ReminderTapHandler(): ReactNode {
  const app = useAppContext();
  const { notifications } = app.services;
  const router = useRouter();
  const pathname = usePathname();
  const isReaderOpen = useIsReaderOpen();

  const openStory = useEffectEvent(async (storyId: string) => {
    const readerPath = `/story/${encodeURIComponent(storyId)}/read`;
    if (pathname === readerPath) {
      return;
    }
    // Opening another story is a way of leaving the current one.
    if (!isReaderOpen || (await authorizeReaderExit(app).catch(() => false))) {
      router.push(readerPath);
    }
  });
  useEffect(() => notifications.subscribeToTaps((storyId) => void openStory(storyId)), [notifications]);

  return null;
}
