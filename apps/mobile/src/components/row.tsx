import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type SpacingToken } from './theme.ts';

type RowProps = ViewProps & { gap?: SpacingToken; isWrapping?: boolean; isSpaceBetween?: boolean };

export function Row({ gap = 'sm', isWrapping, isSpaceBetween, style, ...props }: RowProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isWrapping && styles.wrapping,
        isSpaceBetween && styles.spaceBetween,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
