import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectionMark } from './selection-mark.tsx';
import { Text } from './text.tsx';
import { RADII, SPACING } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useColors } from './use-colors.ts';

interface ChoiceTileProps {
  label: string;
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  backgroundColor?: string;
  onPress: () => void;
  children?: ReactNode;
}

/** A square picture with a caption, as wide as its parent. */
export function ChoiceTile({
  label,
  accessibilityLabel = label,
  role = 'radio',
  isSelected = false,
  backgroundColor,
  onPress,
  children,
}: ChoiceTileProps): ReactNode {
  const colors = useColors();
  const squareStyle = {
    backgroundColor: backgroundColor ?? colors.surface,
    borderColor: isSelected ? colors.accent : colors.outline,
    borderWidth: isSelected ? 2 : 1,
  };
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <View style={[styles.square, squareStyle]}>{children}</View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textSecondary'}
        isCentered
      >
        {label}
      </Text>
      {isSelected && (
        <View style={styles.mark}>
          <SelectionMark isSelected />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs },
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
  },
  mark: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
});
