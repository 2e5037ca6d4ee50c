import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { addDays } from '../../domain/calendarDates';
import { computePlannedDates } from '../../domain/plannedDays';
import { useDateFormat } from '../../utils/hooks/useDateFormat';

import { useStyles } from './styles';

const DAYS_PER_WEEK = 7;
// Seven columns cannot grow further. The summary above the grid scales without a limit.
const MAX_GRID_FONT_SCALE = 1.2;

function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(startDate, index),
  );
}

function GridText({ isPlanned = false, children }) {
  return (
    <Text
      preset={isPlanned ? 'captionStrong' : 'caption'}
      color={isPlanned ? 'onAccent' : 'textMuted'}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

/** A calendar whose weeks begin today. The first day of a month shows the month's name. */
export function PlanPreview({ draftStretch, lengthDays }) {
  const { t } = useTranslation('stretchSetup');
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const { startDate, endDate, cadence } = draftStretch;
  const plannedDates = computePlannedDates(draftStretch);

  function renderWeekday(date) {
    const weekday = formatDate(date, 'shortWeekday');
    return (
      <View key={date} style={styles.cell}>
        <GridText>{weekday}</GridText>
      </View>
    );
  }

  function renderDay(date) {
    const isPlanned = plannedDates.includes(date);
    const patternName = date.endsWith('-01') ? 'shortMonth' : 'dayOfMonth';
    return (
      <View key={date} style={styles.cell}>
        <View style={[styles.day, isPlanned && styles.plannedDay]}>
          <GridText isPlanned={isPlanned}>
            {formatDate(date, patternName)}
          </GridText>
        </View>
      </View>
    );
  }

  return (
    <>
      <SectionHeading
        title={t('planHeading')}
        action={
          <Text preset="caption" color="textMuted" style={styles.planSummary}>
            {t('planSummary', {
              count: plannedDates.length,
              endDate: formatDate(endDate, 'short'),
            })}
          </Text>
        }
      />
      <Card
        accessible
        role="img"
        aria-label={t(`planLabels.${cadence}`, {
          endDate: formatDate(endDate, 'full'),
        })}
        style={styles.grid}
      >
        {listDates(startDate, DAYS_PER_WEEK).map(renderWeekday)}
        {listDates(startDate, lengthDays).map(renderDay)}
      </Card>
    </>
  );
}
