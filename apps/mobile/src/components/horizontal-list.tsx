import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, type SpacingToken } from './theme.ts';

/** A row that scrolls sideways, out to the screen's edges. */
export function HorizontalList({ gap = 'sm', children }: { gap?: SpacingToken; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, { gap: SPACING[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen, marginVertical: -SPACING.xs },
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
