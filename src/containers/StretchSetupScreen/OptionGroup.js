import { View } from 'react-native';

import { PressableArea } from '../../components/PressableArea';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useServices } from '../../utils/hooks/useServices';

import { useStyles } from './styles';

export function OptionGroup({ title, children }) {
  const styles = useStyles();

  return (
    <>
      <SectionHeading title={title} />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {children}
      </View>
    </>
  );
}

/** One choice of an OptionGroup, with an optional `figure` or `icon` above its label. */
export function OptionTile({
  label,
  accessibleName = label,
  figure,
  icon: Icon,
  isSelected,
  onSelect,
  style,
}) {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const color = isSelected ? 'onPrimary' : 'text';

  function handlePress() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <PressableArea
      role="radio"
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    >
      {Boolean(figure) && (
        <Text preset="title" color={color}>
          {figure}
        </Text>
      )}
      {Icon && (
        <View style={styles.tileIcon}>
          <Icon color={colors[color]} size={sizes.largeIcon} />
        </View>
      )}
      <Text
        preset={figure || Icon ? 'caption' : 'bodyStrong'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </PressableArea>
  );
}
