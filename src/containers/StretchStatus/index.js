import Check from 'lucide-react-native/icons/check';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableArea } from '../../components/PressableArea';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { sizes } from '../../theme';
import { useColors } from '../../utils/hooks/useColors';
import { useStretchFormat } from '../../utils/hooks/useStretchFormat';
import { useTeamStretch } from '../../utils/hooks/useTeamStretch';

import { styles } from './styles';

function StatusRow({ label, endText, hasPrayedToday, onPress, children }) {
  const { t } = useTranslation('stretchStatus');
  const colors = useColors();
  const detail = hasPrayedToday ? t('prayedToday') : endText;

  return (
    <PressableArea
      aria-label={[label, detail].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Route color={colors.primary} size={sizes.icon} />
      <View style={styles.content}>
        {children}
        {Boolean(detail) && (
          <View style={styles.detail}>
            {hasPrayedToday && (
              <Check color={colors.textMuted} size={sizes.smallIcon} />
            )}
            <Text preset="caption" color="textMuted" style={styles.text}>
              {detail}
            </Text>
          </View>
        )}
      </View>
    </PressableArea>
  );
}

/** The footer row of a team cover: the active stretch's progress, or an offer to start one. */
export function StretchStatus({ teamId, onPress }) {
  const { t } = useTranslation('stretchStatus');
  const { formatEndDate } = useStretchFormat();
  const { team, summary, isActive, hasPrayedToday } = useTeamStretch(teamId);
  const teamName = team?.name;

  if (!isActive) {
    return (
      <StatusRow
        label={t('startLabel', { teamName })}
        hasPrayedToday={hasPrayedToday}
        onPress={onPress}
      >
        <Text preset="captionStrong" color="link" style={styles.text}>
          {t('start')}
        </Text>
      </StatusRow>
    );
  }

  const { stretch, prayedDayCount, plannedDayCount } = summary;
  return (
    <StatusRow
      label={t('progressLabel', { teamName, prayedDayCount, plannedDayCount })}
      endText={formatEndDate(stretch.endDate)}
      hasPrayedToday={hasPrayedToday}
      onPress={onPress}
    >
      <Text preset="captionStrong">
        {t('progress', { prayedDayCount, plannedDayCount })}
      </Text>
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={prayedDayCount / plannedDayCount} />
      </View>
    </StatusRow>
  );
}
