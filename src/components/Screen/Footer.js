import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';

import { useStyles } from './styles';

/** Transparent over the screen's artwork, and opaque while the keyboard lifts it over content. */
export function Footer({ bottomInset, children }) {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = Math.max(bottomInset + spacing.xs, spacing.lg);

  return (
    <View
      style={[
        styles.footer,
        isKeyboardVisible && styles.opaque,
        { paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}
