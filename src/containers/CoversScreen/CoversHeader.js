import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorMessage } from '../../api/errors';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { PageHeading } from '../../components/PageHeading';
import { Text } from '../../components/Text';
import { selectRefreshError } from '../../selectors/cache';
import { selectIsOnline, selectToday } from '../../selectors/device';
import { useDateFormat } from '../../utils/hooks/useDateFormat';

import { styles } from './styles';

export function CoversHeader({ hasJoinButton, onJoin }) {
  const { t } = useTranslation('covers');
  const dispatch = useDispatch();
  const { formatDate } = useDateFormat();
  const formattedDate = formatDate(useSelector(selectToday), 'full');
  const isOnline = useSelector(selectIsOnline);
  const refreshError = useSelector(selectRefreshError);

  return (
    <View style={styles.header}>
      <PageHeading
        overline={formattedDate}
        title={t('title')}
        action={
          hasJoinButton && (
            <IconButton
              variant="tonal"
              icon={Plus}
              label={t('joinTeam')}
              onPress={onJoin}
            />
          )
        }
      />
      {!isOnline && (
        <View accessible style={styles.offlineNotice}>
          <Badge icon={CloudOff} label={t('common:offline')} />
          <Text preset="caption" color="textMuted">
            {t('offlineMessage')}
          </Text>
        </View>
      )}
      {isOnline && refreshError && (
        <Banner
          variant="warning"
          title={t('refreshFailedTitle')}
          message={getErrorMessage(refreshError)}
          actionLabel={t('common:retry')}
          onAction={() => dispatch(refreshAllData())}
        />
      )}
    </View>
  );
}
