import { LinearGradient } from 'expo-linear-gradient';

import { useColors } from '../../utils/hooks/useColors';

import { useStyles } from './styles';

// Hexadecimal alpha values, eased because a linear fade leaves a visible edge.
const TOP_ALPHAS = ['CC', 'A6', '66', '2E', '0D', '00'];
const BOTTOM_ALPHAS = ['00', '14', '47', '8C', 'CC', 'F2', 'FF'];

/** Blends the picture into the header above it and into the text below it. */
export function EdgeFades({ headerHeight }) {
  const styles = useStyles();
  const { background } = useColors();
  const buildColors = (alphas) => alphas.map((alpha) => background + alpha);

  return (
    <>
      <LinearGradient
        colors={buildColors(TOP_ALPHAS)}
        style={[styles.topFade, { top: headerHeight }]}
      />
      <LinearGradient
        colors={buildColors(BOTTOM_ALPHAS)}
        style={styles.bottomFade}
      />
    </>
  );
}
