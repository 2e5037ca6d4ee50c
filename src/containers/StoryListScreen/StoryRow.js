import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { StoryImage } from '../../components/StoryImage';
import { getPictureKey } from '../../domain/storyPictures';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';
import { usePublicationDate } from '../../utils/hooks/usePublicationDate';

import { styles } from './styles';

export function StoryRow({ story, onPress }) {
  const { t } = useTranslation('storyList');
  const hasLargeText = useHasLargeText();
  const date = usePublicationDate(story);
  const subtitle = [
    date,
    story.mediaType === 'video' && t('video'),
    story.prayerCount > 0 && t('prayed'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      leading={
        !hasLargeText && (
          <StoryImage
            scene={story.scene}
            mediaKey={getPictureKey(story)}
            style={styles.thumbnail}
          />
        )
      }
      title={story.title}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
