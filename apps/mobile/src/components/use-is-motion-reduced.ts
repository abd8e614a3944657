import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The current "reduce motion" setting. Reanimated's own hook reports only the value at launch. */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}
