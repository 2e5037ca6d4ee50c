import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useGetInviteQuery } from '../../api/generated/endpoints';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FlowMessage } from '../../components/FlowMessage';
import { Screen } from '../../components/Screen';
import { selectIsOnline } from '../../selectors/device';
import { selectGoerTeam } from '../../selectors/teams';

import { InviteSkeleton } from './InviteSkeleton';

/**
 * Loads the goer's invite and renders `children({ team, invite, refreshError })`. Until
 * then it renders the loading, offline, error or blocked screen under `header`.
 */
export function InviteGate({ header, onOpenStarterSet, children }) {
  const { t } = useTranslation('inviteGate');
  const team = useSelector(selectGoerTeam);
  const isOnline = useSelector(selectIsOnline);
  const {
    currentData: invite,
    error,
    isFetching,
    refetch,
  } = useGetInviteQuery(team ? { teamId: team.id } : skipToken);

  if (getErrorCode(error) === 'no_published_story') {
    return (
      <Screen
        tone="flow"
        isCentered
        header={header}
        footer={
          <Button label={t('openStarterSet')} onPress={onOpenStarterSet} />
        }
      >
        <FlowMessage
          illustration="story"
          title={t('blockedTitle')}
          message={t('blockedMessage')}
        />
      </Screen>
    );
  }
  if (invite) {
    return children({ team, invite, refreshError: error });
  }

  const hasFailed = Boolean(error) && !isFetching;
  return (
    <Screen tone="flow" header={header}>
      {!isOnline && (
        <EmptyState
          illustration="offline"
          title={t('offlineTitle')}
          message={t('offlineMessage')}
        />
      )}
      {isOnline && hasFailed && (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      )}
      {isOnline && !hasFailed && <InviteSkeleton />}
    </Screen>
  );
}
