import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useSymbolCatalog } from './use-symbol-catalog.ts';

/** Decorative. The symbol is centered in a box whose width and height are both `size`. */
export function SymbolIcon({ symbolId, size }: { symbolId: string; size: DimensionValue }): ReactNode {
  const svg = useSymbolCatalog()?.getSvg(symbolId);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {svg !== undefined && <SvgXml xml={svg} width="100%" height="100%" />}
    </View>
  );
}
