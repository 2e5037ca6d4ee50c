import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

import { useStyles } from './styles';

const ARTWORK_HEIGHT = 148;

export function PreviewSkeleton() {
  const { t } = useTranslation('join');
  const styles = useStyles();
  useAnnouncement(t('checking'));

  return (
    <View style={styles.skeletonCard}>
      <Skeleton height={ARTWORK_HEIGHT} radius={0} />
      <Text preset="bodyStrong" align="center">
        {t('checking')}
      </Text>
      <Skeleton width="60%" height={spacing.lg} />
    </View>
  );
}
