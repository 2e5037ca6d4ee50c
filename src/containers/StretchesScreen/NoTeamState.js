import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { selectSenderTeams } from '../../selectors/teams';

export function NoTeamState({ onJoin }) {
  const { t } = useTranslation('stretches');
  const isAwaitingApproval = useSelector(selectSenderTeams).some(
    ({ status, archived }) => status === 'pending' && !archived,
  );

  if (isAwaitingApproval) {
    return (
      <EmptyState
        illustration="mail"
        title={t('pendingTitle')}
        message={t('pendingMessage')}
      />
    );
  }

  return (
    <EmptyState
      illustration="invite"
      title={t('noTeamTitle')}
      message={t('noTeamMessage')}
      actionLabel={t('join')}
      onAction={onJoin}
    />
  );
}
