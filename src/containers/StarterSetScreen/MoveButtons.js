import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useListedStory } from '../../utils/hooks/useListedStory';

export function MoveButtons({ storyId, storyIds, onMove }) {
  const { t } = useTranslation('starterSet');
  const { title } = useListedStory(storyId, 'starter');
  const index = storyIds.indexOf(storyId);

  function moveToIndex(toIndex) {
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('moved', { title, position: toIndex + 1, storyCount: storyIds.length }),
    );
  }

  return (
    <View>
      <IconButton
        icon={ChevronUp}
        label={t('moveUp', { title })}
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('moveDown', { title })}
        isDisabled={index === storyIds.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </View>
  );
}
