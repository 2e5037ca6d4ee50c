import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '../../theme';
import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';
import { useColors } from '../../utils/hooks/useColors';

import { contentStyle, useStyles } from './styles';

// At each end of the scroll range, a fade covers only the content's padding.
const FADES_BY_EDGE = {
  top: {
    baseHeight: contentStyle.paddingTop,
    alphas: ['FF', '66', '1A', '00'],
  },
  bottom: {
    baseHeight: contentStyle.paddingBottom,
    alphas: ['00', '1A', '66', 'FF'],
  },
};
const EXTENSION_HEIGHT = spacing.xxl;

/**
 * Takes no height, and fades out the content at that `edge` of the adjacent scroll view.
 * `isExtended` makes it visible even when the edge falls in a gap between two lines.
 */
export function ScrollFade({ edge, isExtended = false }) {
  const styles = useStyles();
  const { background } = useColors();
  const { baseHeight, alphas } = FADES_BY_EDGE[edge];
  const extension = useAnimatedProgress(isExtended ? 1 : 0);
  const heightStyle = useAnimatedStyle(() => ({
    height: baseHeight + extension.get() * EXTENSION_HEIGHT,
  }));

  return (
    <View style={styles.fadeAnchor}>
      <Animated.View style={[styles.fade, { [edge]: 0 }, heightStyle]}>
        <LinearGradient
          colors={alphas.map((alpha) => background + alpha)}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}
