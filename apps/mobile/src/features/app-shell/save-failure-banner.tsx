import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppContext } from '../../app-context.ts';
import { Banner } from '../../components/banner.tsx';
import { useColors } from '../../components/use-colors.ts';
import { useIsReaderOpen } from '../../components/use-is-reader-open.ts';

export const SaveFailureBanner = observer(function SaveFailureBanner(): ReactNode {
  const { storage } = useAppContext().stores;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isReaderOpen = useIsReaderOpen();
  if (!storage.hasFailedWrite || isReaderOpen) {
    return null;
  }
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.warningSoft }}>
      <Banner
        tone="warning"
        message="Your latest changes aren't saved yet. This device may be full."
        action={{ label: 'Retry', onPress: () => void storage.flush() }}
      />
    </View>
  );
});
