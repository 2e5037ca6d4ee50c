import { View } from 'react-native';

import { Illustration } from '../Illustration';
import { Text } from '../Text';

import { styles } from './styles';

/** The display face is not for user-written text; such a title needs `titlePreset="title"`. */
export function FlowMessage({
  illustration,
  title,
  titlePreset = 'display',
  message,
}) {
  return (
    <View style={styles.container}>
      {illustration && <Illustration name={illustration} />}
      <View style={styles.texts}>
        <Text role="heading" preset={titlePreset} align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}
