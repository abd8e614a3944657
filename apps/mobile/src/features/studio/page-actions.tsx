import type { Page } from '@social-story/core/story/page-schema.ts';
import { compact } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Shapes from 'lucide-react-native/icons/shapes';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/row.tsx';
import type { Studio } from './create-studio.ts';
import { useOpenEditingScreen } from './use-open-editing-screen.ts';

/** In a narrower window, three labels with icons do not fit on one line, so only ticks are shown. */
const MIN_ICONS_WINDOW_WIDTH = 385;

export const PageActions = observer(function PageActions({
  studio,
  page,
  pageNumber,
}: {
  studio: Studio;
  page: Page;
  pageNumber: number;
}): ReactNode {
  const openEditingScreen = useOpenEditingScreen(studio);
  const { permissions } = useAppContext().stores;
  const hasRoomForIcons = useWindowDimensions().width >= MIN_ICONS_WINDOW_WIDTH;
  const isNarrationShown = page.narration !== null || permissions.audioRecorder !== 'denied';
  const actions = compact([
    { label: 'Picture', route: 'picture', icon: Image },
    isNarrationShown && { label: 'Narration', route: 'narration', icon: page.narration ? CircleCheck : Mic },
    { label: 'Activity', route: 'activity', icon: page.activity ? CircleCheck : Shapes },
  ]);
  return (
    <Row isWrapping style={styles.row}>
      {actions.map(({ label, route, icon }) => (
        <Button
          key={route}
          label={label}
          accessibilityLabel={`${label} for page ${pageNumber}`}
          icon={hasRoomForIcons || icon === CircleCheck ? icon : undefined}
          variant="quiet"
          isCompact
          onPress={() => openEditingScreen(`${route}?pageId=${page.id}`)}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { flex: 1, rowGap: 0 } });
