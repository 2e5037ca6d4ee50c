import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import {
  selectGoerTeamId,
  selectOwnPublishedCount,
} from '../../selectors/ownStories';
import { useTeamSummary } from '../../utils/hooks/useTeamSummary';

function getEmptyReason({ isFiltered, hasStories, hasSenders }) {
  if (isFiltered) {
    return 'filtered';
  }
  if (!hasStories) {
    return 'noStories';
  }
  return hasSenders ? 'noPrayers' : 'noSenders';
}

export function NoPrayersState({
  isFiltered,
  onClearFilter,
  onOpenStarterSet,
  onInvite,
  onPostUpdate,
}) {
  const { t } = useTranslation('prayerActivity', { keyPrefix: 'empty' });
  const hasStories = useSelector(selectOwnPublishedCount) > 0;
  const { data: summary } = useTeamSummary(useSelector(selectGoerTeamId));
  const reason = getEmptyReason({
    isFiltered,
    hasStories,
    hasSenders: summary?.senderCount > 0,
  });
  const actionsByReason = {
    filtered: onClearFilter,
    noStories: onOpenStarterSet,
    noSenders: onInvite,
    noPrayers: onPostUpdate,
  };

  return (
    <EmptyState
      illustration="note"
      title={isFiltered ? t('filteredTitle') : t('title')}
      message={t(`${reason}.message`)}
      actionLabel={t(`${reason}.action`)}
      onAction={actionsByReason[reason]}
    />
  );
}
