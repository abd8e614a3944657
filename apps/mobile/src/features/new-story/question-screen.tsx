import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { Text } from '../../components/text.tsx';
import { RADII, SPACING } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

const STEP_COUNT = 3;

interface QuestionScreenProps {
  stepNumber: number;
  heading: string;
  /** True while none of the step's optional questions is answered. */
  isSkipping?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function QuestionScreen({
  stepNumber,
  heading,
  isSkipping,
  onSubmit,
  children,
}: QuestionScreenProps): ReactNode {
  const colors = useColors();
  return (
    <Screen
      title={`Step ${stepNumber} of ${STEP_COUNT}`}
      gap="xl"
      fixedHeader={
        <Row gap="xs" style={styles.progress}>
          {range(STEP_COUNT).map((stepIndex) => (
            <View
              key={stepIndex}
              style={[styles.segment, { backgroundColor: stepIndex < stepNumber ? colors.accent : colors.divider }]}
            />
          ))}
        </Row>
      }
      footer={
        <Button label={isSkipping ? 'Skip' : 'Next'} variant={isSkipping ? 'tonal' : 'primary'} onPress={onSubmit} />
      }
    >
      <Text role="heading" variant="display">
        {heading}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.round },
});
