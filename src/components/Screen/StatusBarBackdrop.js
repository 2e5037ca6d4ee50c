import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';

import { useStyles } from './styles';

/** Keeps the light status bar legible while content scrolls under it. */
export function StatusBarBackdrop({ isVisible }) {
  const styles = useStyles();
  const height = useSafeAreaInsets().top;
  const opacity = useAnimatedProgress(isVisible ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[styles.statusBarBackdrop, { height }, fadeStyle]} />
  );
}
