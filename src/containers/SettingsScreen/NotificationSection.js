import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { enableNotifications } from '../../actions/notificationSettings';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { selectNotificationSettings } from '../../selectors/notifications';

function getNotificationStatus(settings) {
  if (!settings?.isAuthorized) {
    return 'off';
  }
  return settings.isReminderChannelBlocked ? 'remindersBlocked' : 'on';
}

export function NotificationSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const dispatch = useDispatch();
  const status = getNotificationStatus(useSelector(selectNotificationSettings));

  return (
    <>
      <SectionHeading title={t('heading')} />
      <ListGroup>
        <ListRow
          icon={status === 'on' ? Bell : BellOff}
          title={t('title')}
          subtitle={t(status)}
          onPress={() => dispatch(enableNotifications())}
        />
      </ListGroup>
    </>
  );
}
