import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';

import { ListRow } from '../../components/ListRow';
import { StoryImage } from '../../components/StoryImage';
import { getPictureKey } from '../../domain/storyPictures';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { usePublicationDate } from '../../utils/hooks/usePublicationDate';

import { styles } from './styles';

/** `option` is a story, or only a `title` for the option that clears the filter. */
export function StoryOption({ option, isSelected, onPress }) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const publicationDate = usePublicationDate(option);
  const isStory = Boolean(option.id);

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={isStory ? undefined : Layers}
      leading={
        isStory &&
        !hasLargeText && (
          <StoryImage
            scene={option.scene}
            mediaKey={getPictureKey(option)}
            style={styles.thumbnail}
          />
        )
      }
      title={option.title}
      subtitle={publicationDate}
      trailing={
        isSelected && <Check color={colors.primary} size={sizes.largeIcon} />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
