import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/column.tsx';
import { FieldLabel } from '../../components/field-label.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { MIN_TARGET_SIZE } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';

type SliderFieldProps = SliderProps & { label: string; minimumLabel: string; maximumLabel: string; value: number };

export function SliderField({ label, minimumLabel, maximumLabel, ...sliderProps }: SliderFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Column>
      <FieldLabel label={label} />
      <Row>
        <Text variant="callout" color="textSecondary">
          {minimumLabel}
        </Text>
        <Slider
          {...sliderProps}
          aria-label={label}
          aria-valuenow={Math.round(sliderProps.value * 100)}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <Text variant="callout" color="textSecondary">
          {maximumLabel}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TARGET_SIZE } });
