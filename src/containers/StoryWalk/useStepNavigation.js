import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

const SWIPE_ACTIVATION_OFFSET = 16;
const MIN_SWIPE_DISTANCE = 48;

/** The current step, which buttons, a horizontal swipe and Android's back button change. */
export function useStepNavigation(stepCount) {
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [requestedIndex, setRequestedIndex] = useState(0);
  // The goer can remove steps while the walk is open.
  const stepIndex = Math.min(requestedIndex, stepCount - 1);

  const showPreviousStep = () => setRequestedIndex(Math.max(stepIndex - 1, 0));
  const showNextStep = () => setRequestedIndex(stepIndex + 1);

  useEffect(() => {
    if (Platform.OS === 'android' && isFocused && stepIndex > 0) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setRequestedIndex(stepIndex - 1);
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isFocused, stepIndex]);

  const swipeGesture = Gesture.Pan()
    .withTestId('step-swipe')
    // While the keyboard is open, a horizontal drag moves the cursor in the note.
    .enabled(!isKeyboardVisible)
    .activeOffsetX([-SWIPE_ACTIVATION_OFFSET, SWIPE_ACTIVATION_OFFSET])
    .failOffsetY([-SWIPE_ACTIVATION_OFFSET, SWIPE_ACTIVATION_OFFSET])
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (translationX <= -MIN_SWIPE_DISTANCE) {
        showNextStep();
      } else if (translationX >= MIN_SWIPE_DISTANCE) {
        showPreviousStep();
      }
    });

  return { stepIndex, showPreviousStep, showNextStep, swipeGesture };
}
