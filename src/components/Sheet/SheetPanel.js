import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '../../theme';
import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';

import { useStyles } from './styles';

const CLOSE_DRAG_DISTANCE = 72;

export function SheetPanel({ isOpen, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedProgress(isOpen ? 1 : 0);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }));

  return (
    <GestureHandlerRootView
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[styles.fill, !isOpen && styles.inert]}
    >
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[styles.closeArea, { height: insets.top + sizes.touchTarget }]}
        />
        <Animated.View style={[styles.panel, slideStyle]}>
          {children}
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
