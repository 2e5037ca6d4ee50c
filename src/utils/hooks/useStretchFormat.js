import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { countDaysBetween } from '../../domain/calendarDates';
import { selectToday } from '../../selectors/device';

import { useDateFormat } from './useDateFormat';

// Further ahead, a weekday's name could mean two dates.
const MAX_WEEKDAY_OFFSET_DAYS = 6;

function getDistanceKey(offsetDays) {
  if (offsetDays === 0) {
    return 'today';
  }
  if (offsetDays === 1) {
    return 'tomorrow';
  }
  return offsetDays <= MAX_WEEKDAY_OFFSET_DAYS ? 'thisWeek' : 'later';
}

/** Formatters that phrase a stretch's upcoming dates relative to today. */
export function useStretchFormat() {
  const { t } = useTranslation('stretchDates');
  const { formatDate, formatInstantTime, getInstantDate } = useDateFormat();
  const today = useSelector(selectToday);

  const formatPhrase = (phraseKey, date, time) =>
    t(`${phraseKey}.${getDistanceKey(countDaysBetween(today, date))}`, {
      weekday: formatDate(date, 'weekday'),
      date: formatDate(date, 'short'),
      time,
    });

  return {
    formatEndDate: (endDate) => formatPhrase('end', endDate),
    formatReminder: (timestamp) =>
      formatPhrase(
        'reminder',
        getInstantDate(timestamp),
        formatInstantTime(timestamp),
      ),
    formatFirstReminder: (timestamp) =>
      formatPhrase('firstReminder', getInstantDate(timestamp)),
  };
}
