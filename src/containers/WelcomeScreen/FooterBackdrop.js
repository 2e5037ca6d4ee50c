import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';

import { palettes, sizes } from '../../theme';

import { styles } from './styles';

const { background } = palettes.walk;
const FADE_COLORS = [`${background}00`, background];

/** Hides the artwork behind the buttons, which reach into it on a small phone or at large text. */
export function FooterBackdrop() {
  const { width } = useWindowDimensions();
  // On a tablet, the footer is narrower than the artwork.
  const sideInset = Math.min(0, (sizes.maxContentWidth - width) / 2);

  return (
    <View style={[styles.backdrop, { left: sideInset, right: sideInset }]}>
      <LinearGradient colors={FADE_COLORS} style={styles.backdropFade} />
      <View style={styles.backdropFill} />
    </View>
  );
}
