import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { DURATIONS_MS } from '../constants/layout.constant';

/** Eases from zero to `target`, and on to each new one. Reanimated skips it under reduced motion. */
export function useAnimatedProgress(target: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(target, { duration: DURATIONS_MS.progress, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, target]);
  return progress;
}
