import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { SelectItem } from '../../components/select-item.tsx';

const SPEECH_RATES = [
  { title: 'Very slow', speechRate: 0.6 },
  { title: 'Slow', speechRate: 0.8 },
  { title: 'Normal', speechRate: 1 },
  { title: 'Fast', speechRate: 1.15 },
];

export const SpeechRateItem = observer(function SpeechRateItem(): ReactNode {
  const { readerSettings } = useAppContext().stores;
  const items = SPEECH_RATES.map(({ title, speechRate }) => ({
    title,
    isSelected: speechRate === readerSettings.get().speechRate,
    onPress: () => readerSettings.update({ speechRate }),
  }));
  return <SelectItem title="Voice speed" value={items.find(({ isSelected }) => isSelected)?.title} items={items} />;
});
