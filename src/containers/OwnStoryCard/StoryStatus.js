import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../domain/calendarDates';
import { listWrittenSteps } from '../../domain/storyDraft';
import { selectTimeZone } from '../../selectors/device';
import { useDateFormat } from '../../utils/hooks/useDateFormat';

import { styles } from './styles';

export function StoryStatus({ story, draft, isPublished, hasUnsavedEdits }) {
  const { t } = useTranslation('ownStories');
  const { formatRelativeDate } = useDateFormat();
  const timeZone = useSelector(selectTimeZone);

  function describeStory() {
    if (!story) {
      return t('onThisPhone');
    }
    if (story.kind === 'update' && isPublished) {
      const date = getLocalDate(Date.parse(story.publishedAt), timeZone);
      return t(`posted.${story.mediaType}`, { date: formatRelativeDate(date) });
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
