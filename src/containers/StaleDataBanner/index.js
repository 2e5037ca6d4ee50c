import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { selectIsOnline } from '../../selectors/device';

/** Says that the data on screen is not live: the phone is offline, or a refetch gave `error`. */
export function StaleDataBanner({ error }) {
  const { t } = useTranslation('staleDataBanner');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (!error) {
    return null;
  }
  return (
    <Banner
      variant="warning"
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      actionLabel={t('common:retry')}
      onAction={() => dispatch(refreshAllData())}
    />
  );
}
