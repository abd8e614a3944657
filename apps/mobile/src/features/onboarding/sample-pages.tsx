import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card.tsx';
import { SymbolPicture } from '../../components/symbol-picture.tsx';
import { Text } from '../../components/text.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

const BACK_PAGES = [
  { symbolId: 'automobile', tint: 'butter', direction: -1 },
  { symbolId: 'teddy-bear', tint: 'lilac', direction: 1 },
] as const;

/** A decorative fan of three story pages. */
export function SamplePages(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      {BACK_PAGES.map(({ symbolId, tint, direction }) => (
        <Card
          key={symbolId}
          style={[
            styles.page,
            styles.backPage,
            { transform: [{ translateX: direction * 108 }, { rotate: `${direction * 8}deg` }] },
          ]}
        >
          <SymbolPicture symbolIds={[symbolId]} tint={tint} style={styles.picture} />
          <View style={[styles.textLine, { width: '85%', backgroundColor: colors.surfaceMuted }]} />
          <View style={[styles.textLine, { width: '55%', backgroundColor: colors.surfaceMuted }]} />
        </Card>
      ))}
      <Card style={styles.page}>
        <SymbolPicture symbolIds={['boy-medium', 'tooth']} tint="sky" style={styles.picture} />
        <Text variant="bodyStrong" allowFontScaling={false} style={styles.text}>
          Tomorrow I will visit the dentist.
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    overflow: 'hidden',
    marginHorizontal: -SPACING.screen,
    paddingVertical: SPACING.lg,
  },
  page: { width: 168, gap: SPACING.sm, padding: SPACING.sm, paddingBottom: SPACING.lg },
  backPage: { position: 'absolute', bottom: SPACING.lg, width: 128 },
  picture: { width: '100%', aspectRatio: 1, borderRadius: RADII.field },
  textLine: { height: 9, borderRadius: RADII.round },
  text: { paddingHorizontal: SPACING.xs },
});
