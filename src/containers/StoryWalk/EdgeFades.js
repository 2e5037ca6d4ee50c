import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { spacing } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

import { buildFadeColors } from './buildFadeColors';
import { useStyles } from './styles';

// Over a white photo, the header's white text has a contrast of 4.5 from an opacity of 0.66.
const HEADER_SCRIM_OPACITY = 0.68;

/** Blends the picture into the header above it and into the text below it. */
export function EdgeFades({ headerHeight }) {
  const styles = useStyles();
  const { background, mediaScrim } = useColors();
  const topColors = buildFadeColors(background, HEADER_SCRIM_OPACITY, 0);
  // The eased fade starts almost flat, so it can begin behind the header's last line.
  const scrimHeight = Math.max(headerHeight - spacing.md, 0);

  return (
    <>
      <View style={styles.headerScrim}>
        <LinearGradient
          colors={[mediaScrim, topColors[0]]}
          style={{ height: scrimHeight }}
        />
        <LinearGradient colors={topColors} style={styles.topFade} />
      </View>
      <LinearGradient
        colors={buildFadeColors(background, 0, 1)}
        style={styles.bottomFade}
      />
    </>
  );
}
