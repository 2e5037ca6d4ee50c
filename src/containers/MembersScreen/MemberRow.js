import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { getLocalDate } from '../../domain/calendarDates';
import { selectTimeZone } from '../../selectors/device';
import { useDateFormat } from '../../utils/hooks/useDateFormat';

import { MemberActions } from './MemberActions';
import { styles } from './styles';

// With less width than this for the avatar and name, the actions wrap below them.
const MIN_IDENTITY_WIDTH = 210;

export function MemberRow({ teamId, member, onOpen, onChange }) {
  const { t } = useTranslation('members');
  const { formatDate, formatInstantTime } = useDateFormat();
  const timeZone = useSelector(selectTimeZone);
  const flexBasis = MIN_IDENTITY_WIDTH * useWindowDimensions().fontScale;
  const { avatarKey, displayName, joinedAt, status } = member;
  const joinDate = getLocalDate(Date.parse(joinedAt), timeZone);
  const subtitlesByStatus = {
    active: t('joinedOn', { date: formatDate(joinDate, 'withYear') }),
    pending: t('askedOn', {
      date: formatDate(joinDate, 'short'),
      time: formatInstantTime(joinedAt),
    }),
  };

  return (
    <View style={styles.row}>
      <View style={[styles.identity, { flexBasis }]}>
        <ListRow
          leading={<Avatar name={displayName} mediaKey={avatarKey} />}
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
