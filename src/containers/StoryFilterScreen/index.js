import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { GroupedListItem } from '../../components/GroupedListItem';
import { NavigationHeader } from '../../components/NavigationHeader';
import { listContentStyle, Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { filterStoriesByTitle } from '../../domain/storySearch';
import { selectOwnPublishedStories } from '../../selectors/ownStories';

import { StoryOption } from './StoryOption';
import { styles } from './styles';

/** `onSelect` receives the id of the chosen story, or undefined for all stories. */
export function StoryFilterScreen({ storyId, onSelect, onClose }) {
  const { t } = useTranslation('storyFilter');
  const stories = useSelector(selectOwnPublishedStories);
  const [searchText, setSearchText] = useState('');
  const selectedId = stories.find((story) => story.id === storyId)?.id;
  const options = searchText.trim()
    ? filterStoriesByTitle(stories, searchText)
    : [{ title: t('prayerActivity:allStories') }, ...stories];

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('title')} onClose={onClose} />}
    >
      <FlatList
        data={options}
        keyExtractor={(option) => option.id ?? 'all'}
        renderItem={({ item: option, index }) => (
          <GroupedListItem
            isFirst={index === 0}
            isLast={index === options.length - 1}
          >
            <StoryOption
              option={option}
              isSelected={option.id === selectedId}
              onPress={() => onSelect(option.id)}
            />
          </GroupedListItem>
        )}
        ListHeaderComponent={
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.searchField}
          />
        }
        ListEmptyComponent={
          <EmptyState
            illustration="story"
            title={t('noMatchTitle')}
            message={t('noMatchMessage')}
            actionLabel={t('clearSearch')}
            onAction={() => setSearchText('')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}
