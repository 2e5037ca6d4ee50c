import { StyleSheet, View } from 'react-native';

import { styles } from './styles';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** Marks a square and dims the camera around it. Scanning is not limited to the square. */
export function FramingGuide() {
  return (
    <View aria-hidden style={styles.frameArea}>
      <View style={styles.frame}>
        {CORNER_ROTATIONS.map((rotate) => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
          >
            <View style={styles.corner} />
          </View>
        ))}
      </View>
    </View>
  );
}
