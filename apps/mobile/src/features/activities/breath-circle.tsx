import Wind from 'lucide-react-native/icons/wind';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { Icon } from '../../components/icon.tsx';
import { Text } from '../../components/text.tsx';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import { useIsMotionReduced } from '../../components/use-is-motion-reduced.ts';
import { BREATH_TICK_MS, type BreathGuide } from './breath-guide.ts';

const DIAMETER_RATIO = 0.86;
const EXHALED_SCALE = 0.5;

interface BreathCircleProps {
  guide: BreathGuide;
  /** Must give the frame a size. */
  style: ViewProps['style'];
}

/** A circle that grows and shrinks with each breath. Under "reduce motion" it stays still and shows a count. */
export const BreathCircle = observer(function BreathCircle({ guide, style }: BreathCircleProps): ReactNode {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const [diameter, setDiameter] = useState(0);
  const { state } = guide;
  const expansion = isMotionReduced ? 1 : (state?.expansion ?? 0);
  const circleStyle = [styles.circle, { width: diameter, height: diameter, backgroundColor: colors.surface }];

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setDiameter(Math.min(layout.width, layout.height) * DIAMETER_RATIO);
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, { backgroundColor: colors.tintSky }, style]}>
      <View style={[circleStyle, styles.outerCircle]} />
      <Animated.View
        style={[
          circleStyle,
          {
            transform: [{ scale: EXHALED_SCALE + (1 - EXHALED_SCALE) * expansion }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : BREATH_TICK_MS,
            transitionTimingFunction: 'linear',
          },
        ]}
      />
      {isMotionReduced && state ? (
        <Text variant="display" color="accent" allowFontScaling={false} style={styles.count}>
          {state.phaseSecond}
        </Text>
      ) : (
        <Icon source={Wind} size={diameter / 4} color="accent" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: RADII.round },
  count: { fontSize: 72, lineHeight: 84 },
  outerCircle: { opacity: 0.45 },
});
