import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { avatarColors, sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useMediaSource } from '../../utils/hooks/useMediaSource';
import { DecorativeImage } from '../DecorativeImage';
import { Text } from '../Text';

import { getInitials } from './getInitials';
import { styles } from './styles';

function selectBackgroundColor(name) {
  const codePointSum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return avatarColors[codePointSum % avatarColors.length];
}

/**
 * Decorative. The photo covers the initials once it loads. `name` is null for a deleted account.
 * A sender's photo needs `isMemoryOnly`, so that a goer's phone stores nothing that identifies them.
 */
export function Avatar({
  name,
  mediaKey,
  size = sizes.avatar,
  isMemoryOnly = false,
  style,
}) {
  const colors = useColors();
  const source = useMediaSource(mediaKey, 'card.jpg');
  const initials = getInitials(name ?? '');
  const backgroundColor = selectBackgroundColor(name ?? '');

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { backgroundColor, height: size, width: size },
        style,
      ]}
    >
      {initials ? (
        <Text
          color="onAccent"
          allowFontScaling={false}
          style={[
            styles.initials,
            { fontSize: size * 0.4, lineHeight: size * 0.7 },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <User color={colors.onAccent} size={size / 2} />
      )}
      {source && (
        <DecorativeImage
          testID="avatar-photo"
          source={source}
          cachePolicy={isMemoryOnly ? 'memory' : 'memory-disk'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
