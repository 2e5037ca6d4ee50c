import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { StoryImage } from '../../components/StoryImage';
import { Text } from '../../components/Text';
import { getPictureKey, TEAM_COVER_VARIANT } from '../../domain/storyPictures';
import { findNewestStory } from '../../domain/storySelection';
import { selectTeamStories } from '../../selectors/stories';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useStretchFormat } from '../../utils/hooks/useStretchFormat';
import { useTeamStretch } from '../../utils/hooks/useTeamStretch';

import { ProgressSentence } from './ProgressSentence';
import { useStyles } from './styles';
import { TodayBadge } from './TodayBadge';

/** The progress of a team's stretch, as one bar: no single day is ever marked. */
export function StretchProgressCard({ teamId, onPress }) {
  const { t } = useTranslation('stretchProgress');
  const styles = useStyles();
  const colors = useColors();
  const { formatDate } = useDateFormat();
  const { formatEndDate } = useStretchFormat();
  const { team, summary, hasPrayedToday } = useTeamStretch(teamId);
  const story = useSelector((state) =>
    findNewestStory(selectTeamStories(state, teamId)),
  );
  const { stretch, prayedDayCount, plannedDayCount, isTodayPlanned } = summary;

  return (
    <Card onPress={onPress}>
      <StoryImage
        scene={story?.scene ?? 'mountains'}
        mediaKey={getPictureKey(story)}
        variant={TEAM_COVER_VARIANT}
        style={styles.image}
      >
        <TodayBadge
          hasPrayedToday={hasPrayedToday}
          isTodayPlanned={isTodayPlanned}
        />
      </StoryImage>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text preset="subtitle" style={styles.title}>
            {team.name}
          </Text>
          {onPress && (
            <ChevronRight color={colors.textMuted} size={sizes.icon} />
          )}
        </View>
        <ProgressSentence
          prayedDayCount={prayedDayCount}
          plannedDayCount={plannedDayCount}
        />
        <ProgressBar
          progress={prayedDayCount / plannedDayCount}
          label={t('barLabel')}
        />
        <View style={styles.schedule}>
          <Text preset="caption" color="textMuted">
            {t(`cadences.${stretch.cadence}`, {
              weekday: formatDate(stretch.startDate, 'weekday'),
            })}
          </Text>
          <Text preset="caption" color="textMuted">
            {formatEndDate(stretch.endDate)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
