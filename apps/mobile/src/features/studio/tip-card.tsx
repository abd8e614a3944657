import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { Note } from '../../components/note.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import type { Tip } from './writing-tips.ts';

interface TipCardProps {
  tip: Tip;
  onRewrite: (text: string) => void;
  onDismiss: () => void;
}

export function TipCard({ tip: { reason, rewrite }, onRewrite, onDismiss }: TipCardProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: colors.background }]}>
      <Note icon={Lightbulb} text={rewrite === null ? reason : `${reason} Try:`} />
      {rewrite !== null && <Text variant="bodyStrong">{rewrite}</Text>}
      <Row isWrapping style={styles.actions}>
        <Button label="Keep mine" variant="plain" isCompact onPress={onDismiss} />
        {rewrite !== null && <Button label="Use this" isCompact onPress={() => onRewrite(rewrite)} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADII.field },
  actions: { justifyContent: 'flex-end' },
});
