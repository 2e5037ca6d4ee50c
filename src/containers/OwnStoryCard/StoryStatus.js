import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { listWrittenSteps } from '../../domain/storyDraft';
import { usePublicationDate } from '../../utils/hooks/usePublicationDate';

import { styles } from './styles';

export function StoryStatus({ story, draft, isPublished, hasUnsavedEdits }) {
  const { t } = useTranslation('ownStories');
  const publicationDate = usePublicationDate(story ?? draft);

  function describeStory() {
    if (!story) {
      return t('onThisPhone');
    }
    if (publicationDate) {
      return t(`posted.${story.mediaType}`, { date: publicationDate });
    }
    const stepCount = listWrittenSteps(draft).length;
    return stepCount > 0
      ? t('stepCount', { count: stepCount })
      : t('unwritten');
  }

  return (
    <View style={styles.status}>
      {!isPublished && <Badge variant="accent" label={t('draft')} />}
      {isPublished && draft.kind === 'starter' && (
        <Badge label={t('published')} />
      )}
      {draft.media?.isUploadUnfinished && (
        <Badge variant="error" label={t('notSent')} />
      )}
      <Text preset="caption" color="textMuted">
        {describeStory()}
      </Text>
      {story && hasUnsavedEdits && (
        <Text preset="captionStrong" color="onAccentContainer">
          {t('unsavedEdits')}
        </Text>
      )}
    </View>
  );
}
