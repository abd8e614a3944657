import MicOff from 'lucide-react-native/icons/mic-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import type { NarrationOutcome } from '../../use-cases/record-narration.ts';
import type { PageRecorder } from './page-recorder.ts';
import { PlaybackFailureBanner } from './playback-failure-banner.tsx';

const OUTCOME_MESSAGES: Partial<Record<NarrationOutcome, string>> = {
  'time-limit': 'Recording stopped at 3 minutes. It is saved.',
  interrupted: 'Recording was interrupted. What you recorded is saved.',
  'too-short': 'That was too short to keep. Tap Record, read the page, then tap Stop.',
};

export const RecorderBanners = observer(function RecorderBanners({
  recorder,
  canRecord,
}: {
  recorder: PageRecorder;
  canRecord: boolean;
}): ReactNode {
  const { systemLinks } = useAppContext().services;
  const outcomeMessage = recorder.outcome && OUTCOME_MESSAGES[recorder.outcome];
  return (
    <>
      {!canRecord && (
        <Banner
          tone="warning"
          icon={MicOff}
          message="The microphone is off in system settings."
          action={{ label: 'Open settings', onPress: () => void systemLinks.openSettings() }}
        />
      )}
      {outcomeMessage && <Banner tone="status" message={outcomeMessage} />}
      <PlaybackFailureBanner playback={recorder.playback} />
    </>
  );
});
