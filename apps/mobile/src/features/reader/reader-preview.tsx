import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card.tsx';
import { StoryText } from '../../components/story-text.tsx';
import { useColors } from '../../components/use-colors.ts';

const SAMPLE_LINES = ['My story looks like this.'];

export function ReaderPreview({ fontSize }: { fontSize: number }): ReactNode {
  const colors = useColors();
  return (
    <Card style={[styles.card, { backgroundColor: colors.background, borderColor: colors.outline }]}>
      <StoryText lines={SAMPLE_LINES} language="en" fontSize={fontSize} />
    </Card>
  );
}

// `minHeight` fits the largest size, so the controls below do not move when the size changes.
const styles = StyleSheet.create({ card: { minHeight: 200, justifyContent: 'center', borderWidth: 1 } });
