import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './column.tsx';
import { SymbolPicture } from './symbol-picture.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING } from './theme.ts';

interface EmptyStateProps {
  symbolId: string;
  title: string;
  message: string;
  /** The next step, usually one `Button`. */
  children?: ReactNode;
}

export function EmptyState({ symbolId, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="sm" isCentered>
        <SymbolPicture symbolIds={[symbolId]} tint="butter" style={styles.picture} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      </Column>
      {children !== undefined && <Column gap="xs">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingVertical: SPACING.xl },
  picture: { width: 132, height: 132, borderRadius: RADII.round, marginBottom: SPACING.sm },
  message: { maxWidth: 300 },
});
