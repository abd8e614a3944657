import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from './theme.ts';
import { useContentWidth } from './use-content-width.ts';

const GAP = SPACING.sm;

/** Equal columns, as many as fit. `minTileWidth` grows with the system's text size. */
export function TileGrid({ minTileWidth = 60, children }: { minTileWidth?: number; children: ReactNode }): ReactNode {
  const availableWidth = useContentWidth() + GAP;
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(availableWidth / (minTileWidth * Math.max(1, fontScale) + GAP)));
  const width = Math.floor(availableWidth / columnCount - GAP);
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={{ width }}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
