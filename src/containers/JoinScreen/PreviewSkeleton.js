import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';

import { InviteCard } from './InviteCard';
import { AVATAR_SIZE, useStyles } from './styles';

export function PreviewSkeleton() {
  const { t } = useTranslation('join');
  const styles = useStyles();
  useAnnouncement(t('checking'));

  return (
    <InviteCard
      artwork={
        <Skeleton height="auto" radius={0} style={StyleSheet.absoluteFill} />
      }
      avatar={
        <Skeleton
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.round}
        />
      }
    >
      <Skeleton width="60%" height={spacing.xl} style={styles.skeletonTitle} />
      <Text color="textMuted" align="center">
        {t('checking')}
      </Text>
    </InviteCard>
  );
}
