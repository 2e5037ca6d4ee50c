import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '../../theme';
import { useMediaSource } from '../../utils/hooks/useMediaSource';
import { DecorativeImage } from '../DecorativeImage';
import { Scene } from '../Scene';

import { styles } from './styles';

/**
 * A story's photo over its scene, which shows while the photo loads, when it fails and when there
 * is none. `localUri` takes precedence over `mediaKey`.
 */
export function StoryImage({
  scene,
  mediaKey,
  localUri,
  variant = 'card.jpg',
  style,
  children,
}) {
  const remoteSource = useMediaSource(mediaKey, variant);
  const isMotionReduced = useReducedMotion();
  const source = localUri || remoteSource;

  return (
    <View style={[styles.frame, style]}>
      <Scene name={scene} style={StyleSheet.absoluteFill} />
      {source && (
        <DecorativeImage
          testID="story-photo"
          source={source}
          transition={isMotionReduced ? 0 : durationsMs.short}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
