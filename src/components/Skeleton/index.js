import Animated, { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

const PULSE_ANIMATION = {
  animationDirection: 'alternate',
  animationDuration: '900ms',
  animationIterationCount: 'infinite',
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationTimingFunction: 'ease-in-out',
};

/** One placeholder block of a loading layout. */
export function Skeleton({
  width = '100%',
  height = spacing.lg,
  radius = spacing.sm,
  style,
}) {
  const backgroundColor = useColors().divider;
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      aria-hidden
      style={[
        { backgroundColor, borderRadius: radius, height, width },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}
