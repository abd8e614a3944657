import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACING, type SpacingToken } from './theme.ts';

type ColumnProps = ViewProps & { gap?: SpacingToken; isFlexible?: boolean; isCentered?: boolean };

export function Column({ gap, isFlexible, isCentered, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      {...props}
      style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, isCentered && { alignItems: 'center' }, style]}
    />
  );
}
