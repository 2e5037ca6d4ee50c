import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { Text } from '../../components/Text';
import { selectToday } from '../../selectors/device';
import { useAnimatedProgress } from '../../utils/hooks/useAnimatedProgress';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useHasLargeText } from '../../utils/hooks/useHasLargeText';

import { MAX_BAR_HEIGHT, MIN_BAR_HEIGHT, useStyles } from './styles';

function DayColumn({ date, fraction }) {
  const styles = useStyles();
  const [weekdayInitial] = useDateFormat().formatDate(date, 'weekday');
  const isToday = useSelector(selectToday) === date;
  const progress = useAnimatedProgress(fraction);
  const heightStyle = useAnimatedStyle(() => ({
    height: MIN_BAR_HEIGHT + progress.get() * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
  }));

  return (
    <View style={styles.chartColumn}>
      <View style={styles.barTrack}>
        <Animated.View
          style={[
            styles.bar,
            isToday && styles.todayBar,
            fraction === 0 && styles.emptyBar,
            heightStyle,
          ]}
        />
      </View>
      <Text
        preset={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'textMuted'}
      >
        {weekdayInitial}
      </Text>
    </View>
  );
}

/** To a screen reader the chart is one image, whose label gives each day's count. */
export function WeeklyChart({ dailyPrayerCounts }) {
  const { t } = useTranslation('teamHome', { keyPrefix: 'week' });
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const hasLargeText = useHasLargeText();
  const maxCount = Math.max(
    1,
    ...dailyPrayerCounts.map((day) => day.prayerCount),
  );
  const label = dailyPrayerCounts
    .map(({ date, prayerCount }) =>
      t('dayCount', {
        weekday: formatDate(date, 'weekday'),
        count: prayerCount,
      }),
    )
    .join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, hasLargeText && styles.largeTextChart]}
    >
      {dailyPrayerCounts.map(({ date, prayerCount }) => (
        <DayColumn key={date} date={date} fraction={prayerCount / maxCount} />
      ))}
    </View>
  );
}
