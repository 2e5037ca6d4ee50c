import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { buildFadeColors } from '../../utils/buildFadeColors';
import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

/** Takes no height, and fades out the content at that `edge` of the adjacent scroll view. */
export function ScrollFade({ edge }) {
  const styles = useStyles();
  const { background } = useColors();
  const opacities = edge === 'top' ? [1, 0] : [0, 1];

  return (
    <View style={styles.fadeAnchor}>
      <LinearGradient
        colors={buildFadeColors(background, ...opacities)}
        style={edge === 'top' ? styles.topFade : styles.bottomFade}
      />
    </View>
  );
}
