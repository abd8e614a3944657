import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './use-colors.ts';

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
