import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';

export const HistoryOffBanner = observer(function HistoryOffBanner(): ReactNode {
  const { readerSettings } = useAppContext().stores;
  if (readerSettings.get().isHistoryEnabled) {
    return null;
  }
  return (
    <Banner
      message="Reading history is off. New readings aren't listed."
      action={{ label: 'Turn on', onPress: () => readerSettings.update({ isHistoryEnabled: true }) }}
    />
  );
});
