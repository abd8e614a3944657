import type { Tint } from '@social-story/core/story/page-schema.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SymbolIcon } from './symbol-icon.tsx';
import { TINT_COLOR_TOKENS } from './theme.ts';
import { useColors } from './use-colors.ts';

interface SymbolPictureProps {
  symbolIds: string[];
  tint: Tint;
  /** Must give the picture a size. */
  style: ViewProps['style'];
}

/** Symbols in a row on a tint. */
export function SymbolPicture({ symbolIds, tint, style }: SymbolPictureProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[{ backgroundColor: colors[TINT_COLOR_TOKENS[tint]] }, style]}>
      <View style={styles.row}>
        {symbolIds.map((symbolId, symbolIndex) => (
          <View key={symbolIndex} style={styles.cell}>
            <SymbolIcon symbolId={symbolId} size="100%" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: '18%', bottom: '18%', left: '9%', right: '9%', flexDirection: 'row' },
  cell: { flex: 1, marginHorizontal: '1%' },
});
