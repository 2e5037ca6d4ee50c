import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useEffectEvent } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { IconBadge } from '../../components/IconBadge';
import { durationsMs } from '../../theme';
import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';

import { styles } from './styles';

const HEART_SIZE = 112;

/** Fades the walk into a heart, then calls `onFinished`. */
export function PrayerConfirmation({ onFinished }) {
  const durationMs = useReducedMotion() ? 0 : durationsMs.long;
  const progress = useAnimatedProgress(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: (1 + progress.get()) / 2 }],
  }));
  const reportFinished = useEffectEvent(onFinished);

  useEffect(() => {
    const timeoutId = setTimeout(() => reportFinished(), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);

  return (
    <Animated.View style={[styles.confirmation, fadeStyle]}>
      <Animated.View style={scaleStyle}>
        <IconBadge icon={Heart} variant="highlight" size={HEART_SIZE} />
      </Animated.View>
    </Animated.View>
  );
}
