import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from './row.tsx';
import { Text } from './text.tsx';
import { MAX_CONTENT_WIDTH, SPACING } from './theme.ts';
import { useColors } from './use-colors.ts';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  /** Uses a tablet's whole width, for a grid. */
  isFullWidth?: boolean;
  /** The tab's own list or scroll view, which applies the screen margin. */
  children: ReactNode;
}

/** The frame of a tab: the safe area and a large title. */
export function TabScreen({ title, actions, isFullWidth, children }: TabScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.column, !isFullWidth && { maxWidth: MAX_CONTENT_WIDTH }]}>
        <Row isSpaceBetween isWrapping style={styles.header}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Row gap="xs">{actions}</Row>
        </Row>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  header: { minHeight: 60, alignContent: 'center', rowGap: 0, paddingLeft: SPACING.screen, paddingRight: SPACING.sm },
});
