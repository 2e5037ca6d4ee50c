import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Scene } from '../../components/Scene';
import { Text } from '../../components/Text';

import { styles } from './styles';

export function PathCard({ scene, title, message, onPress }) {
  return (
    <Card
      aria-label={title}
      accessibilityHint={message}
      onPress={() => onPress()}
      style={styles.card}
    >
      <Scene name={scene} style={styles.scene} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text preset="title">{title}</Text>
          <Text preset="caption" color="textMuted">
            {message}
          </Text>
        </View>
        <IconBadge icon={ArrowRight} />
      </View>
    </Card>
  );
}
