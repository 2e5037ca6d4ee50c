import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { selectIsOnline } from '../../selectors/device';

/** Says that the data on screen is not live: the phone is offline, or a refetch gave `error`. */
export function ConnectionBanner({
  offlineTitle,
  offlineMessage,
  error,
  errorTitle,
  errorVariant = 'warning',
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <Banner icon={CloudOff} title={offlineTitle} message={offlineMessage} />
    );
  }
  if (!error) {
    return null;
  }
  return (
    <Banner
      variant={errorVariant}
      title={errorTitle}
      message={getErrorMessage(error)}
      actionLabel={t('retry')}
      onAction={() => dispatch(refreshAllData())}
    />
  );
}
