import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { countDaysBetween } from '../../domain/calendarDates';
import {
  selectTimeZone,
  selectToday,
  selectUses24HourClock,
} from '../../selectors/device';

const DAY_KEYS_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formatters for the phone's zone and clock style. A `date` is YYYY-MM-DD, and a `time` HH:mm. */
export function useDateFormat() {
  const { t } = useTranslation('common', { keyPrefix: 'dates' });
  const timeZone = useSelector(selectTimeZone);
  const today = useSelector(selectToday);
  const timePattern = useSelector(selectUses24HourClock) ? 'HH:mm' : 'h:mm A';

  return useMemo(() => {
    /** `patternName` is a key of `dates.patterns` in the common strings. */
    const formatDate = (date, patternName) =>
      moment.utc(date).format(t(`patterns.${patternName}`));

    return {
      formatDate,
      formatRelativeDate(date) {
        const dayKey = DAY_KEYS_BY_OFFSET[countDaysBetween(today, date)];
        const isThisYear = moment.utc(date).isSame(moment.utc(today), 'year');
        return dayKey
          ? t(dayKey)
          : formatDate(date, isThisYear ? 'full' : 'withYear');
      },
      formatTime: (time) => moment.utc(time, 'HH:mm').format(timePattern),
      formatInstantTime: (instant) =>
        moment.tz(new Date(instant), timeZone).format(timePattern),
    };
  }, [t, timePattern, timeZone, today]);
}
