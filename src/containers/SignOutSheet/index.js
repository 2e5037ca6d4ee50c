import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { signOut } from '../../actions/session';
import { Banner } from '../../components/Banner';
import { selectUnsentCounts } from '../../selectors/unsentCounts';
import { RequestSheet } from '../RequestSheet';

export function SignOutSheet({ isOpen, onSignedOut, onClose }) {
  const { t } = useTranslation('signOutSheet');
  const unsentCounts = useSelector(selectUnsentCounts, shallowEqual);
  const warnings = Object.entries(unsentCounts)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`unsent.${kind}`, { count }));
  const hasWarnings = warnings.length > 0;

  return (
    <RequestSheet
      isOpen={isOpen}
      title={t('title')}
      message={t('message')}
      confirmLabel={hasWarnings ? t('confirmDespiteWarning') : t('confirm')}
      isDestructive={hasWarnings}
      createRequest={signOut}
      onSuccess={onSignedOut}
      onClose={onClose}
    >
      {hasWarnings && (
        <Banner
          variant="warning"
          title={t('unsentTitle')}
          message={warnings.join('\n')}
        />
      )}
    </RequestSheet>
  );
}
