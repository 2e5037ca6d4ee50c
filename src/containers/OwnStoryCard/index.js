import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PressableArea } from '../../components/PressableArea';
import { StoryImage } from '../../components/StoryImage';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { useListedStory } from '../../utils/hooks/useListedStory';
import { useServices } from '../../utils/hooks/useServices';

import { StoryStatus } from './StoryStatus';
import { styles } from './styles';

/**
 * One of the goer's stories in a list. `controls` replace the options button. `onEdit` gets no id
 * for a draft that is only on this phone, which the editor then resumes.
 */
export function OwnStoryCard({
  storyId,
  kind,
  controls,
  isDragged = false,
  onEdit,
  onLongPress,
  onOpenMenu,
}) {
  const { t } = useTranslation('ownStories');
  const { draftFiles } = useServices();
  const hasLargeText = useHasLargeText();
  const { title, ...listedStory } = useListedStory(storyId, kind);
  const { media, scene } = listedStory.draft;
  const photoFileName = media?.mediaType === 'photo' && media.fileName;

  return (
    <Card style={[styles.card, isDragged && styles.draggedCard]}>
      <PressableArea
        onPress={() => onEdit(listedStory.story?.id)}
        onLongPress={onLongPress}
        style={styles.content}
      >
        {!hasLargeText && (
          <StoryImage
            scene={scene}
            mediaKey={media?.key}
            localUri={photoFileName && draftFiles.getFileUri(photoFileName)}
            style={styles.thumbnail}
          />
        )}
        <View style={styles.texts}>
          <Text preset="bodyStrong">{title}</Text>
          <StoryStatus {...listedStory} />
        </View>
      </PressableArea>
      {controls || (
        <IconButton
          icon={EllipsisVertical}
          label={t('options', { title })}
          onPress={() => onOpenMenu(storyId)}
        />
      )}
    </Card>
  );
}
