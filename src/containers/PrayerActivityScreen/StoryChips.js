import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../../components/Chip';
import { LinkButton } from '../../components/LinkButton';

import { styles } from './styles';

const MAX_STORY_CHIP_COUNT = 5;
const SELECTED_CHIP_INSET = 32;

/** The first `stories`, preceded by `selectedStory` when it is not among them. */
function listChipStories(stories, selectedStory) {
  const firstStories = stories.slice(0, MAX_STORY_CHIP_COUNT);
  return selectedStory && !firstStories.includes(selectedStory)
    ? [selectedStory, ...firstStories]
    : firstStories;
}

export function StoryChips({ stories, selectedStory, onSelect, onFindStory }) {
  const { t } = useTranslation('prayerActivity');
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const offsetsByStoryIdRef = useRef({});
  const chipStories = listChipStories(stories, selectedStory);
  const selectedId = selectedStory?.id;

  // A story chosen on the search screen can have a chip that is scrolled out of view.
  useEffect(() => {
    const chipOffset = offsetsByStoryIdRef.current[selectedId] ?? 0;
    scrollViewRef.current.scrollTo({
      x: Math.max(chipOffset - SELECTED_CHIP_INSET, 0),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipScroller}
    >
      <View
        role="radiogroup"
        aria-label={t('filterLabel')}
        style={styles.chips}
      >
        <Chip
          label={t('allStories')}
          isSelected={!selectedId}
          onPress={() => onSelect(undefined)}
        />
        {chipStories.map(({ id, title }) => (
          <Chip
            key={id}
            label={title}
            numberOfLines={1}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent }) => {
              offsetsByStoryIdRef.current[id] = nativeEvent.layout.x;
            }}
          />
        ))}
      </View>
      {stories.length > chipStories.length && (
        <LinkButton
          label={t('moreStories')}
          onPress={onFindStory}
          style={styles.moreStories}
        />
      )}
    </ScrollView>
  );
}
