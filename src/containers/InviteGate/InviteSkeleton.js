import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

import { styles } from './styles';

const SCENE_HEIGHT = 76;
const QR_SIZE = 180;

export function InviteSkeleton() {
  const { t } = useTranslation();

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={styles.skeleton}
    >
      <Skeleton height={SCENE_HEIGHT} radius={0} />
      <Skeleton width="55%" height={spacing.xxl} />
      <Skeleton width={QR_SIZE} height={QR_SIZE} radius={radii.field} />
      <Skeleton width={QR_SIZE} height={spacing.xxl} />
    </Card>
  );
}
