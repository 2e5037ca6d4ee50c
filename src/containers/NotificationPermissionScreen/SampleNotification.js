import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

import { styles } from './styles';

export function SampleNotification({ title, body, time }) {
  const { t } = useTranslation('notificationPermission');

  return (
    <Card
      accessible
      role="img"
      aria-label={t('sampleLabel', { title, body })}
      isPadded
      style={styles.notification}
    >
      <AppIcon />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text preset="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text preset="caption" color="textMuted">
            {time}
          </Text>
        </View>
        <Text preset="caption" color="textMuted">
          {body}
        </Text>
      </View>
    </Card>
  );
}
