import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

/**
 * Returns a shared value that starts at 0 and eases to each new `targetProgress`.
 * Under reduced motion, `withTiming` jumps to the target.
 */
export function useAnimatedProgress(targetProgress) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(targetProgress, {
        duration: durationsMs.medium,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress, targetProgress]);

  return progress;
}
