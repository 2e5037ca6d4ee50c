import { StyleSheet, useWindowDimensions, View } from 'react-native';

import welcome from '../../../assets/art/welcome.svg';
import { DecorativeImage } from '../DecorativeImage';

import { styles } from './styles';

const WINDOW_HEIGHT_RATIO = 0.58;

/** A Screen `background`: the landscape, with plain sky above for a title and ground below for buttons. */
export function WelcomeArtwork() {
  const { height, width } = useWindowDimensions();
  // The square image is never cropped vertically, so its edges match the adjacent colors.
  const imageHeight = Math.round(Math.max(width, height * WINDOW_HEIGHT_RATIO));

  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.topFill} />
      <DecorativeImage source={welcome} style={{ height: imageHeight }} />
      <View style={styles.bottomFill} />
    </View>
  );
}
