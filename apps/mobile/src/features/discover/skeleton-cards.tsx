import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

export function SkeletonCards({ cardCount }: { cardCount: number }): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {range(cardCount).map((cardIndex) => (
        <Card key={cardIndex}>
          <View style={[styles.title, { backgroundColor }]} />
          <View style={[styles.body, { backgroundColor }]} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { width: '60%', height: 24, borderRadius: RADII.round },
  body: { height: 64, borderRadius: RADII.field },
});
