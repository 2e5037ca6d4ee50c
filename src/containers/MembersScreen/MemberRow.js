import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useDateFormat } from '../../utils/hooks/useDateFormat';

import { MemberActions } from './MemberActions';
import { styles } from './styles';

// The avatar with the row's padding.
const AVATAR_COLUMN_WIDTH = 88;
// With less width than this for the name, the actions wrap below it.
const MIN_NAME_WIDTH = 96;

export function MemberRow({ teamId, member, onOpen, onChange }) {
  const { t } = useTranslation('members');
  const { formatDate, formatInstantTime, getInstantDate, isThisYear } =
    useDateFormat();
  const flexBasis =
    AVATAR_COLUMN_WIDTH + MIN_NAME_WIDTH * useWindowDimensions().fontScale;
  const { avatarKey, displayName, joinedAt, status } = member;
  const joinDate = getInstantDate(joinedAt);
  const date = formatDate(
    joinDate,
    isThisYear(joinDate) ? 'short' : 'withYear',
  );
  const subtitlesByStatus = {
    active: t('joinedOn', { date }),
    pending: t('askedOn', { date, time: formatInstantTime(joinedAt) }),
  };

  return (
    <View style={styles.row}>
      <View style={[styles.identity, { flexBasis }]}>
        <ListRow
          leading={
            <Avatar name={displayName} mediaKey={avatarKey} isMemoryOnly />
          }
          title={displayName}
          subtitle={subtitlesByStatus[status]}
          hasChevron={false}
          onPress={status === 'pending' ? undefined : onOpen}
        />
      </View>
      <View style={styles.actions}>
        <MemberActions teamId={teamId} member={member} onChange={onChange} />
      </View>
    </View>
  );
}
