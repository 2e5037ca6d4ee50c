import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../ConnectionBanner';

/** The ConnectionBanner of the screens that show the goer's received prayers. */
export function StaleDataBanner({ error }) {
  const { t } = useTranslation('staleDataBanner');

  return (
    <ConnectionBanner
      offlineTitle={t('offlineTitle')}
      offlineMessage={t('offlineMessage')}
      error={error}
      errorTitle={t('errorTitle')}
    />
  );
}
