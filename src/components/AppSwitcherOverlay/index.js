import { useEffect, useState } from 'react';
import { AppState, Platform, View } from 'react-native';

import { AppIcon } from '../AppIcon';

import { styles } from './styles';

const ICON_SIZE = 96;

/**
 * Keeps names and notes out of the snapshot that iOS stores for the app switcher. It appears when
 * the app turns inactive, because a render in the background state can miss the snapshot.
 * Android uses plugins/withMainActivitySetup.js instead.
 */
export function AppSwitcherOverlay() {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (Platform.OS === 'ios') {
      const subscription = AppState.addEventListener('change', (state) =>
        setIsVisible(state !== 'active'),
      );
      return () => subscription.remove();
    }
  }, []);

  return (
    isVisible && (
      <View testID="app-switcher-overlay" style={styles.overlay}>
        <AppIcon size={ICON_SIZE} />
      </View>
    )
  );
}
