import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { styles } from './styles';

const MIN_BUTTON_WIDTH = 150;

/** Gives its children equal widths, and stacks them in a narrow window or at large text. */
export function ButtonRow({ children, style }) {
  const flexBasis = MIN_BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}
