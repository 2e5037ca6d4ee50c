import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { radii, textPresets } from '../../theme';
import { useDateFormat } from '../../utils/hooks/useDateFormat';

import { styles } from './styles';

const AVATAR_SIZE = 88;

export function SenderProfileSkeleton() {
  return (
    <View style={styles.profile}>
      <Skeleton
        width={AVATAR_SIZE}
        height={AVATAR_SIZE}
        radius={radii.round}
        style={styles.avatar}
      />
      <Skeleton width="50%" height={textPresets.title.lineHeight} />
      <Skeleton width="35%" height={textPresets.caption.lineHeight} />
    </View>
  );
}

/** @param {{ member: import('../../api/generated/types').Member }} props */
export function SenderProfile({
  member: { avatarKey, displayName, joinedAt, status },
}) {
  const { t } = useTranslation('senderHistory');
  const { formatDate, getInstantDate } = useDateFormat();
  const joinDate = getInstantDate(joinedAt);

  return (
    <View style={styles.profile}>
      <Avatar
        name={displayName}
        mediaKey={avatarKey}
        isMemoryOnly
        size={AVATAR_SIZE}
        style={styles.avatar}
      />
      <Text role="heading" preset="title" align="center" style={styles.name}>
        {displayName}
      </Text>
      {status !== 'active' && (
        <Badge
          variant="accent"
          label={t(`${status}.badge`)}
          style={styles.status}
        />
      )}
      <Text preset="caption" color="textMuted" align="center">
        {t(`${status}.message`, { date: formatDate(joinDate, 'withYear') })}
      </Text>
    </View>
  );
}
