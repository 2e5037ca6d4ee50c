import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';

import { useStyles } from './styles';

/** `progress` is a fraction from 0 to 1, and `label` is the accessible name. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  // 0 / 0, as before an upload's size is known, is NaN.
  const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);
  const animatedPercentage = useAnimatedProgress(percentage);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedPercentage.get()}%`,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}
