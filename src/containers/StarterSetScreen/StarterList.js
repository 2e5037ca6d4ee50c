import { useTranslation } from 'react-i18next';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { listContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MAX_STARTER_STORY_COUNT } from '../../domain/limits';
import { useServices } from '../../utils/hooks/useServices';
import { OwnStoryCard } from '../OwnStoryCard';

import { MoveButtons } from './MoveButtons';
import { styles } from './styles';
import { useStarterOrder } from './useStarterOrder';

// Just above the distance at which scrolling starts. The default of 0 blocks scrolling.
const DRAG_ACTIVATION_DISTANCE = 12;

export function StarterList({
  heading,
  newDraftId,
  isReordering,
  onEdit,
  onOpenMenu,
}) {
  const { t } = useTranslation('starterSet');
  const { haptics } = useServices();
  const { storyIds, moveStory } = useStarterOrder();
  const cardProps = { kind: 'starter', onEdit, onOpenMenu };

  const renderStory = ({ item: storyId, drag, isActive }) => (
    <OwnStoryCard
      {...cardProps}
      storyId={storyId}
      isDragged={isActive}
      onLongPress={drag}
      controls={
        isReordering && (
          <MoveButtons
            storyId={storyId}
            storyIds={storyIds}
            onMove={moveStory}
          />
        )
      }
    />
  );

  return (
    <DraggableFlatList
      data={storyIds}
      keyExtractor={(storyId) => storyId}
      renderItem={renderStory}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => haptics.playSelection()}
      onDragEnd={({ from, to }) => moveStory(from, to)}
      ListHeaderComponent={heading}
      ListHeaderComponentStyle={styles.heading}
      ListFooterComponent={
        <>
          {newDraftId && <OwnStoryCard {...cardProps} storyId={newDraftId} />}
          <Text preset="caption" color="textMuted" align="center">
            {t('storyCount', {
              storyCount: storyIds.length + (newDraftId ? 1 : 0),
              maxCount: MAX_STARTER_STORY_COUNT,
            })}
          </Text>
        </>
      }
      containerStyle={styles.list}
      contentContainerStyle={listContentStyle}
    />
  );
}
