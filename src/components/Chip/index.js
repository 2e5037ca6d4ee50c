import { View } from 'react-native';

import { PressableArea } from '../PressableArea';
import { Text } from '../Text';

import { useStyles } from './styles';

/** One option of a single-choice group. */
export function Chip({
  label,
  isSelected = false,
  numberOfLines,
  ...pressableProps
}) {
  const styles = useStyles();

  return (
    <PressableArea
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Text
          preset="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          align="center"
          numberOfLines={numberOfLines}
        >
          {label}
        </Text>
      </View>
    </PressableArea>
  );
}
