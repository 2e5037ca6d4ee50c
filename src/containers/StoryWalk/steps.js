import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { usePublicationDate } from '../../utils/hooks/usePublicationDate';

import { useStyles } from './styles';

export function KnowledgeStep({ story, text, progress }) {
  const { t } = useTranslation('storyWalk');
  const date = usePublicationDate(story);
  useAnnouncement(t('progress', progress), text);

  return (
    <>
      <Text preset="overline" color="accent">
        {date ? t('datedUpdate', { date }) : t(`headings.${story.kind}`)}
      </Text>
      <Text role="heading" preset="subtitle">
        {story.title}
      </Text>
      <Text preset="story">{text}</Text>
    </>
  );
}

export function PrayerStep({ story, progress, noteField }) {
  const { t } = useTranslation('storyWalk');
  const styles = useStyles();
  useAnnouncement(t('progress', progress), t('howToPray'), story.prayerPrompt);

  return (
    <>
      <Text role="heading" preset="display" color="accent">
        {t('howToPray')}
      </Text>
      <Text preset="story">{story.prayerPrompt}</Text>
      <View style={styles.noteField}>{noteField}</View>
    </>
  );
}
