import { View } from 'react-native';

import { colorPairs, sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { Text } from '../Text';

import { styles } from './styles';

/** @param {{ variant?: 'primary' | 'accent' | 'highlight' | 'scrim' | 'error' }} props */
export function Badge({ label, icon: Icon, variant = 'primary', style }) {
  const colors = useColors();
  const { foreground, background } = colorPairs[variant];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {Icon && (
          <Icon
            color={colors[foreground]}
            size={sizes.smallIcon}
            style={styles.icon}
          />
        )}
        <Text preset="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}
