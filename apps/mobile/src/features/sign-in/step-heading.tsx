import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/column.tsx';
import { SymbolPicture } from '../../components/symbol-picture.tsx';
import { Text } from '../../components/text.tsx';
import { RADII } from '../../components/theme.ts';

export function StepHeading({
  symbolId,
  title,
  children,
}: {
  symbolId: string;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="md">
      <SymbolPicture symbolIds={[symbolId]} tint="peach" style={styles.picture} />
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ picture: { width: 64, height: 64, borderRadius: RADII.card } });
