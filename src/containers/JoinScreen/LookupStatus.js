import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { findLookalikeCharacters } from '../../domain/inviteCodeEntry';

import { PreviewSkeleton } from './PreviewSkeleton';

function NotActiveBanner({ code, onRetry }) {
  const { t } = useTranslation('join');
  const lookalikes = findLookalikeCharacters(code);
  const count = lookalikes.length;

  // A used-up code becomes active again when the goer raises its limit, hence the retry.
  return (
    <Banner
      variant="error"
      title={t('errors:invite_code_not_active')}
      message={
        count > 0 &&
        t('lookalikes', { count, characters: lookalikes.join(', ') })
      }
      actionLabel={t('checkAgain')}
      onAction={onRetry}
    />
  );
}

/** Shows why a complete code has no preview. */
export function LookupStatus({ code, invitation }) {
  const { t } = useTranslation('join');
  const { status, lookup, lookUpCode } = invitation;

  if (status === 'checking') {
    return <PreviewSkeleton />;
  }
  if (status === 'notActive') {
    return <NotActiveBanner code={code} onRetry={lookUpCode} />;
  }
  if (status === 'offline') {
    return (
      <Banner
        variant="error"
        icon={CloudOff}
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  return (
    <Banner
      variant="error"
      icon={status === 'rateLimited' ? Hourglass : undefined}
      title={t(`${status}Title`)}
      message={getErrorMessage(lookup.error)}
      actionLabel={t('common:retry')}
      onAction={lookUpCode}
    />
  );
}
