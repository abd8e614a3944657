import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ListItem } from '../../components/list-item.tsx';
import { ListSection } from '../../components/list-section.tsx';
import { SwitchItem } from '../../components/switch-item.tsx';
import { ExitPasscodeItem } from './exit-passcode-item.tsx';
import { SpeechRateItem } from './speech-rate-item.tsx';

export const ReadingSettingsSection = observer(function ReadingSettingsSection(): ReactNode {
  const { services, stores } = useAppContext();
  const { readerSettings, permissions } = stores;
  const router = useRouter();
  const settings = readerSettings.get();
  return (
    <ListSection title="Reading">
      <ListItem title="Text size and theme" hasChevron onPress={() => router.navigate('/reader-appearance')} />
      <SwitchItem
        label="Auto-play narration"
        value={settings.isAutoPlayEnabled}
        onChange={(isAutoPlayEnabled) => readerSettings.update({ isAutoPlayEnabled })}
      />
      {permissions.audioRecorder === 'denied' && (
        <ListItem
          title="Turn on the microphone"
          subtitle="Recording narration is off in system settings"
          hasChevron
          onPress={() => void services.systemLinks.openSettings()}
        />
      )}
      <SwitchItem
        label="Read aloud"
        subtitle="A voice on this device reads pages that have no recording"
        value={settings.isReadAloudEnabled}
        onChange={(isReadAloudEnabled) => readerSettings.update({ isReadAloudEnabled })}
      />
      {settings.isReadAloudEnabled && <SpeechRateItem />}
      <SwitchItem
        label="Keep reading history"
        value={settings.isHistoryEnabled}
        onChange={(isHistoryEnabled) => readerSettings.update({ isHistoryEnabled })}
      />
      <ExitPasscodeItem />
    </ListSection>
  );
});
