import { useSelector } from 'react-redux';

import { getLocalDate } from '../../domain/calendarDates';
import { selectTimeZone } from '../../selectors/device';

import { useDateFormat } from './useDateFormat';

/** Returns the formatted local date of a published update, and null for any other story. */
export function usePublicationDate({ kind, publishedAt }) {
  const { formatRelativeDate } = useDateFormat();
  const timeZone = useSelector(selectTimeZone);

  return kind === 'update' && publishedAt
    ? formatRelativeDate(getLocalDate(Date.parse(publishedAt), timeZone))
    : null;
}
