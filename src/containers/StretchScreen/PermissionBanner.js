import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { enableNotifications } from '../../actions/notificationSettings';
import { Banner } from '../../components/Banner';

/** @param {{ permission: 'notRequested' | 'denied' | 'channelBlocked' }} props */
export function PermissionBanner({ permission }) {
  const { t } = useTranslation('stretch', { keyPrefix: 'remindersOff' });
  const dispatch = useDispatch();

  return (
    <Banner
      variant="warning"
      icon={BellOff}
      title={t('title')}
      message={t(`${permission}.message`)}
      actionLabel={t(`${permission}.action`)}
      onAction={() => dispatch(enableNotifications())}
    />
  );
}
