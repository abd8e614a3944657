import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card.tsx';
import { Column } from './column.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme.ts';

/** A card of rows. Each row draws a `Divider` above itself, and the card clips the first. */
export function ListSection({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="calloutStrong" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View style={styles.rows}>{children}</View>
        </View>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  clip: { overflow: 'hidden', paddingHorizontal: SPACING.lg },
  rows: { marginTop: -1 },
});
