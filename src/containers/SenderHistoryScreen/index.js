import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useGetMemberQuery } from '../../api/generated/endpoints';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { useActivity } from '../../utils/hooks/useActivity';
import { ActivityList } from '../ActivityList';
import { RemoveMemberSheet } from '../RemoveMemberSheet';

import { SenderProfile, SenderProfileSkeleton } from './SenderProfile';

export function SenderHistoryScreen({ membershipId, onBack }) {
  const { t } = useTranslation('senderHistory');
  const dispatch = useDispatch();
  const {
    currentData: member,
    error,
    isError,
  } = useGetMemberQuery({ membershipId });
  const activityQuery = useActivity({ membershipId });
  const [isRemoving, setIsRemoving] = useState(false);
  const header = <NavigationHeader onBack={onBack} />;

  if (getErrorCode(error) === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="note"
          title={t('deletedTitle')}
          message={t('deletedMessage')}
          actionLabel={t('common:close')}
          onAction={onBack}
        />
      </Screen>
    );
  }
  if (isError && !member) {
    return (
      <Screen header={header}>
        <ErrorState
          message={getErrorMessage(error)}
          onRetry={() => dispatch(refreshAllData())}
        />
      </Screen>
    );
  }

  const footer = member && member.status !== 'removed' && (
    <Button
      variant="outlined"
      icon={UserMinus}
      label={t('remove')}
      onPress={() => setIsRemoving(true)}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ActivityList
        query={activityQuery}
        header={
          member ? <SenderProfile member={member} /> : <SenderProfileSkeleton />
        }
        emptyState={
          <EmptyState
            illustration="note"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
      <RemoveMemberSheet
        isOpen={isRemoving}
        member={member}
        onClose={() => setIsRemoving(false)}
      />
    </Screen>
  );
}
