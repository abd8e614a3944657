import type { Page } from '@social-story/core/story/page-schema.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/row.tsx';
import type { Studio } from './create-studio.ts';
import { useOpenEditingScreen } from './use-open-editing-screen.ts';

export function PageActions({
  studio,
  page,
  pageNumber,
}: {
  studio: Studio;
  page: Page;
  pageNumber: number;
}): ReactNode {
  const openEditingScreen = useOpenEditingScreen(studio);
  const actions = [
    { label: 'Picture', route: 'picture', icon: Image },
    { label: 'Narration', route: 'narration', icon: page.narration ? CircleCheck : Mic },
    { label: 'Activity', route: 'activity', icon: page.activity ? CircleCheck : Shapes },
  ];
  return (
    <Row isWrapping style={styles.row}>
      {actions.map(({ label, route, icon }) => (
        <Button
          key={route}
          label={label}
          accessibilityLabel={`${label} for page ${pageNumber}`}
          icon={icon}
          variant="quiet"
          isCompact
          onPress={() => openEditingScreen(`${route}?pageId=${page.id}`)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, rowGap: 0 } });
