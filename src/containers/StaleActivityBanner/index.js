import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../ConnectionBanner';

/** The ConnectionBanner of the screens that show the goer's received prayers. */
export function StaleActivityBanner({ error }) {
  const { t } = useTranslation('staleActivityBanner');

  return (
    <ConnectionBanner
      offlineTitle={t('offlineTitle')}
      offlineMessage={t('offlineMessage')}
      error={error}
      errorTitle={t('errorTitle')}
    />
  );
}
