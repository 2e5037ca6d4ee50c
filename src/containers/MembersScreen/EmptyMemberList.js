import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/SkeletonList';

export function EmptyMemberList({
  query,
  status,
  isFiltered,
  onClearSearch,
  onInvite,
}) {
  const { t } = useTranslation('members');

  if (!query.currentData) {
    return query.isError ? (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    ) : (
      <SkeletonList count={5} />
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        illustration="note"
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
        actionLabel={t('clearSearch')}
        onAction={onClearSearch}
      />
    );
  }
  return (
    <EmptyState
      illustration={status === 'active' ? 'invite' : 'complete'}
      title={t(`${status}.emptyTitle`)}
      message={t(`${status}.emptyMessage`)}
      actionLabel={status === 'active' && t('invite')}
      onAction={onInvite}
    />
  );
}
