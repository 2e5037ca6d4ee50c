import { View } from 'react-native';

import { colorPairs, sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';

import { styles } from './styles';

/** A decorative icon in a tinted circle. `variant` is a key of `colorPairs`. */
export function IconBadge({
  icon: Icon,
  variant = 'primary',
  size = sizes.avatar,
}) {
  const colors = useColors();
  const { foreground, background } = colorPairs[variant];

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { backgroundColor: colors[background], height: size, width: size },
      ]}
    >
      <Icon color={colors[foreground]} size={size / 2} />
    </View>
  );
}
