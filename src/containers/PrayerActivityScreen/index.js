import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { selectOwnPublishedStories } from '../../selectors/ownStories';
import { selectGoerTeam } from '../../selectors/teams';
import { useActivity } from '../../utils/hooks/useActivity';
import { ActivityList } from '../ActivityList';

import { NoPrayersState } from './NoPrayersState';
import { StoryChips } from './StoryChips';

/** `storyId` filters the list for as long as that story is published. */
export function PrayerActivityScreen({
  storyId,
  onSelectStory,
  onFindStory,
  onOpenSender,
  ...emptyStateProps
}) {
  const { t } = useTranslation('prayerActivity');
  const team = useSelector(selectGoerTeam);
  const stories = useSelector(selectOwnPublishedStories);
  const selectedStory = stories.find((story) => story.id === storyId);
  const query = useActivity({ storyId: selectedStory?.id });
  const hasStories = stories.length > 0;

  const header = (
    <>
      <PageHeading
        overline={team?.name}
        title={t('title')}
        action={
          hasStories && (
            <IconButton
              variant="tonal"
              icon={ListFilter}
              label={t('findStory')}
              onPress={onFindStory}
            />
          )
        }
      />
      {hasStories && (
        <StoryChips
          stories={stories}
          selectedStory={selectedStory}
          onSelect={onSelectStory}
          onFindStory={onFindStory}
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} hasTabBar>
      <ActivityList
        query={query}
        header={header}
        emptyState={
          <NoPrayersState
            isFiltered={Boolean(selectedStory)}
            onClearFilter={() => onSelectStory(undefined)}
            {...emptyStateProps}
          />
        }
        onOpenSender={onOpenSender}
      />
    </Screen>
  );
}
