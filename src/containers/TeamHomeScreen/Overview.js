import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { selectRefreshError } from '../../selectors/cache';
import { selectIsOnline } from '../../selectors/device';
import { selectAreOwnStoriesLoaded } from '../../selectors/ownStories';
import { StaleActivityBanner } from '../StaleActivityBanner';

import { NextStepGuide } from './NextStepGuide';
import { WeeklyPrayers, WeeklyPrayersSkeleton } from './WeeklyPrayers';

/** The week's figures, or the next-step guide until the team has received its first prayer. */
export function Overview({ summaryQuery, activityQuery, ...guideActions }) {
  const { t } = useTranslation('teamHome');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const areStoriesLoaded = useSelector(selectAreOwnStoriesLoaded);
  const refreshError = useSelector(selectRefreshError);
  const summary = summaryQuery.data;
  const error = [summaryQuery, activityQuery].find(
    (query) => query.isError,
  )?.error;

  if (summary && activityQuery.items && areStoriesLoaded) {
    const hasSenders = summary.senderCount + summary.pendingCount > 0;
    return (
      <>
        {activityQuery.items.length > 0 ? (
          <WeeklyPrayers summary={summary} />
        ) : (
          <NextStepGuide hasSenders={hasSenders} {...guideActions} />
        )}
        <StaleActivityBanner error={error} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <Card>
        <ListRow
          icon={CloudOff}
          title={t('staleActivityBanner:offlineTitle')}
          subtitle={t('offlineMessage')}
        />
      </Card>
    );
  }
  if (error || refreshError) {
    return (
      <Card>
        <Banner
          variant="error"
          title={t('errorTitle')}
          message={getErrorMessage(error ?? refreshError)}
          actionLabel={t('common:retry')}
          onAction={() => dispatch(refreshAllData())}
        />
      </Card>
    );
  }
  return <WeeklyPrayersSkeleton />;
}
