import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { GroupedListItem } from '../../components/GroupedListItem';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PageHeading } from '../../components/PageHeading';
import { listContentStyle, Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { groupStoriesByKind } from '../../domain/storySelection';
import { selectTeamStories } from '../../selectors/stories';
import { selectReadableTeam } from '../../selectors/teams';
import { useDeferredClose } from '../../utils/hooks/useDeferredClose';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';

import { StoryRow } from './StoryRow';

function buildSections(stories) {
  return Object.entries(groupStoriesByKind(stories))
    .map(([kind, data]) => ({ key: kind, data }))
    .filter(({ data }) => data.length > 0);
}

export function StoryListScreen({ teamId, onOpenStory, onBack }) {
  const { t } = useTranslation('storyList');
  const refreshControl = useRefreshControl();
  const team = useSelector((state) => selectReadableTeam(state, teamId));
  const stories = useSelector((state) => selectTeamStories(state, teamId));
  useDeferredClose(!team, onBack);

  if (!team) {
    return null;
  }
  const { name, goerName } = team;
  return (
    <Screen isScrollable={false} header={<NavigationHeader onBack={onBack} />}>
      <SectionList
        sections={buildSections(stories)}
        renderSectionHeader={({ section }) => (
          <SectionHeading
            title={t(`sections.${section.key}`, { goerName })}
            isInList
          />
        )}
        renderItem={({ item: story, index, section }) => (
          <GroupedListItem
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <StoryRow story={story} onPress={() => onOpenStory(story.id)} />
          </GroupedListItem>
        )}
        ListHeaderComponent={
          <PageHeading
            title={t('title')}
            subtitle={t('covers:byline', { name, goerName })}
          />
        }
        ListEmptyComponent={
          <EmptyState
            illustration="story"
            title={t('covers:placeholders.empty.title')}
            message={t('covers:placeholders.empty.message', { goerName })}
          />
        }
        stickySectionHeadersEnabled={false}
        refreshControl={refreshControl}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
