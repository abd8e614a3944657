import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../components/icon.tsx';
import { Text } from '../../components/text.tsx';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../components/theme.ts';
import { Touchable } from '../../components/touchable.tsx';
import { useColors } from '../../components/use-colors.ts';
import { useIsMotionReduced } from '../../components/use-is-motion-reduced.ts';

const HOLD_DURATION_MS = 1000;

export function HoldToExitButton({ onExit }: { onExit: () => void }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Touchable
      label="Hold to exit"
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onLongPress={onExit}
      // A screen reader's double tap is `activate` on Android and `onAccessibilityTap` on iOS.
      accessibilityActions={[{ name: 'activate', label: 'Exit story' }]}
      onAccessibilityAction={onExit}
      onAccessibilityTap={onExit}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors.surfaceMuted }]}>
        <Animated.View
          style={[
            styles.circle,
            styles.progress,
            {
              backgroundColor: colors.outline,
              transform: [{ scale: isPressed ? 1 : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isPressed && !isMotionReduced ? HOLD_DURATION_MS : 0,
              transitionTimingFunction: 'linear',
            },
          ]}
        />
        <Icon source={Lock} />
      </View>
      <Text variant="callout" maxFontSizeMultiplier={1.5}>
        Hold to exit
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  circle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  progress: { position: 'absolute' },
});
