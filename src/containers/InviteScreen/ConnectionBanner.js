import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { selectIsOnline } from '../../selectors/device';

export function ConnectionBanner({ error, onRetry }) {
  const { t } = useTranslation('invite');
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <Banner
        icon={WifiOff}
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  return (
    error && (
      <Banner
        variant="error"
        title={t('staleTitle')}
        message={getErrorMessage(error)}
        actionLabel={t('common:retry')}
        onAction={onRetry}
      />
    )
  );
}
