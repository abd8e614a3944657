import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Text } from '../../components/text.tsx';
import { SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

/** Needs no provider, so it also renders when start-up has failed. */
export function FailureScreen({ actionLabel, onPress }: { actionLabel: string; onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Text role="heading" variant="title" isCentered>
        Something went wrong
      </Text>
      <Text color="textSecondary" isCentered>
        Your stories are still on this device.
      </Text>
      <Button label={actionLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.screen },
});
