import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/empty-state.tsx';
import { SPACING } from '../../components/theme.ts';
import { useAnnouncement } from '../../components/use-announcement.ts';

/** An `EmptyState` that fills the Reader. */
export function ReaderNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
  useAnnouncement(props.title);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.screen },
});
