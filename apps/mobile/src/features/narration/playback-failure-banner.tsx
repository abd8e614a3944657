import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Banner } from '../../components/banner.tsx';
import type { Playback, PlaybackSource } from './playback.ts';

const FAILURE_MESSAGES: Record<PlaybackSource, string> = {
  clip: "This recording can't be played right now.",
  speech: "This page can't be read aloud. The device may need a voice for this language.",
};

export const PlaybackFailureBanner = observer(function PlaybackFailureBanner({
  playback,
}: {
  playback: Playback;
}): ReactNode {
  return playback.failedSource && <Banner tone="status" message={FAILURE_MESSAGES[playback.failedSource]} />;
});
