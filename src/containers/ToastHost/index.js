import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Toast } from '../../components/Toast';
import { toastDismissed } from '../../reducers/toast';
import { selectToast } from '../../selectors/toast';

import { styles } from './styles';

const TOAST_DURATION_MS = 6000;

/**
 * Shows the toast above the tab bar when `tabBarHeight` is set. Elsewhere it is at the top,
 * because those screens have their main button at the bottom.
 */
export function ToastHost({ tabBarHeight }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { id, content } = useSelector(selectToast);

  useEffect(() => {
    if (content) {
      const timeoutId = setTimeout(
        () => dispatch(toastDismissed()),
        TOAST_DURATION_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [content, dispatch]);

  if (!content) {
    return null;
  }
  const position = tabBarHeight
    ? { bottom: insets.bottom + tabBarHeight }
    : [styles.belowHeader, { top: insets.top }];
  return (
    <View style={[styles.host, position]}>
      <Toast
        key={id}
        {...content}
        onDismiss={() => dispatch(toastDismissed())}
      />
    </View>
  );
}
