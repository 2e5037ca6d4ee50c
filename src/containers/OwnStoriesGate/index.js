import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorMessage } from '../../api/errors';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';
import { selectRefreshError } from '../../selectors/cache';
import { selectAreOwnStoriesLoaded } from '../../selectors/ownStories';
import { selectStory } from '../../selectors/stories';

/** Renders `children` once the goer's stories have arrived, and while `storyId`, if given, exists. */
export function OwnStoriesGate({ title, storyId, onBack, children }) {
  const { t } = useTranslation('ownStories');
  const dispatch = useDispatch();
  const areStoriesLoaded = useSelector(selectAreOwnStoriesLoaded);
  const refreshError = useSelector(selectRefreshError);
  const isStoryMissing = useSelector(
    (state) => Boolean(storyId) && !selectStory(state, storyId),
  );

  if (areStoriesLoaded && !isStoryMissing) {
    return children;
  }
  return (
    <Screen header={<NavigationHeader onBack={onBack} />}>
      {Boolean(title) && <PageHeading title={title} />}
      {areStoriesLoaded && (
        <EmptyState
          illustration="story"
          title={t('removedTitle')}
          message={t('removedMessage')}
          actionLabel={t('common:close')}
          onAction={onBack}
        />
      )}
      {!areStoriesLoaded && refreshError && (
        <ErrorState
          message={getErrorMessage(refreshError)}
          onRetry={() => dispatch(refreshAllData())}
        />
      )}
      {!areStoriesLoaded && !refreshError && <SkeletonList />}
    </Screen>
  );
}
