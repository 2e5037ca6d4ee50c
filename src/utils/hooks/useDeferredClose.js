import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onClose` once `shouldClose` has rendered, because `usePreventRemove` releases a screen only
 * then. It also waits for focus, because going back would otherwise close the screen above.
 */
export function useDeferredClose(shouldClose, onClose) {
  const isFocused = useIsFocused();
  const closeScreen = useEffectEvent(onClose);

  useEffect(() => {
    if (shouldClose && isFocused) {
      closeScreen();
    }
  }, [isFocused, shouldClose]);
}
