import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { countDaysBetween, getLocalDate } from '../../domain/calendarDates';
import {
  selectTimeZone,
  selectToday,
  selectUses24HourClock,
} from '../../selectors/device';

const DAY_KEYS_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/**
 * Formatters for the phone's zone and clock style. A `date` is YYYY-MM-DD, a `time` is HH:mm, and
 * an `instant` is an ISO string or epoch milliseconds.
 */
export function useDateFormat() {
  const { t } = useTranslation('common', { keyPrefix: 'dates' });
  const timeZone = useSelector(selectTimeZone);
  const today = useSelector(selectToday);
  const timePattern = useSelector(selectUses24HourClock) ? 'HH:mm' : 'h:mm A';

  return useMemo(() => {
    /** `patternName` is a key of `dates.patterns` in the common strings. */
    const formatDate = (date, patternName) =>
      moment.utc(date).format(t(`patterns.${patternName}`));

    const isThisYear = (date) =>
      moment.utc(date).isSame(moment.utc(today), 'year');

    return {
      getInstantDate: (instant) =>
        getLocalDate(new Date(instant).getTime(), timeZone),
      isThisYear,
      formatDate,
      formatRelativeDate(date) {
        const dayKey = DAY_KEYS_BY_OFFSET[countDaysBetween(today, date)];
        return dayKey
          ? t(dayKey)
          : formatDate(date, isThisYear(date) ? 'full' : 'withYear');
      },
      formatTime: (time) => moment.utc(time, 'HH:mm').format(timePattern),
      formatInstantTime: (instant) =>
        moment.tz(new Date(instant), timeZone).format(timePattern),
    };
  }, [t, timePattern, timeZone, today]);
}
