import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';

import { MAX_BAR_HEIGHT, useStyles } from './styles';
import { WeeklyChart } from './WeeklyChart';

const FIGURE_SKELETON_SIZE = 54;

export function WeeklyPrayersSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={styles.weeklyPrayers}
    >
      <View style={styles.skeletonFigures}>
        <Skeleton width={FIGURE_SKELETON_SIZE} height={FIGURE_SKELETON_SIZE} />
        <Skeleton width="85%" />
        <Skeleton width="60%" />
      </View>
      <Skeleton width="48%" height={MAX_BAR_HEIGHT} />
    </Card>
  );
}

/** @param {{ summary: import('../../api/generated/types').TeamSummary }} props */
export function WeeklyPrayers({
  summary: { weeklyPrayerCount, weeklySenderCount, dailyPrayerCounts },
}) {
  const { t } = useTranslation('teamHome', { keyPrefix: 'week' });
  const styles = useStyles();

  return (
    <Card style={styles.weeklyPrayers}>
      <View accessible style={styles.weeklyFigures}>
        <Text preset="display" color="primary">
          {t('figure', { prayerCount: weeklyPrayerCount })}
        </Text>
        <Text preset="bodyStrong">
          {t('unit', { count: weeklyPrayerCount })}
        </Text>
        <Text preset="caption" color="textMuted">
          {t('senderCount', { count: weeklySenderCount })}
        </Text>
      </View>
      <WeeklyChart dailyPrayerCounts={dailyPrayerCounts} />
    </Card>
  );
}
