import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconButton } from '../IconButton';

import { styles } from './styles';

/** Minus and plus buttons around `children`, such as a value, a field or a slider. */
export function Stepper({
  decrementLabel,
  incrementLabel,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  children,
}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        variant="tonal"
        isDisabled={!canDecrement}
        onPress={onDecrement}
      />
      <View style={styles.slot}>{children}</View>
      <IconButton
        icon={Plus}
        label={incrementLabel}
        variant="tonal"
        isDisabled={!canIncrement}
        onPress={onIncrement}
      />
    </View>
  );
}
