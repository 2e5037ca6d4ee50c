import { View } from 'react-native';

import { Text } from '../Text';

import { styles } from './styles';

/** Expects a parent with a 16-point gap. `isInList` gives the same spacing in a parent with none. */
export function SectionHeading({ title, action, isInList = false }) {
  return (
    <View style={[styles.heading, isInList ? styles.inList : styles.inGap]}>
      <Text
        role="heading"
        aria-level={2}
        preset="overline"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
