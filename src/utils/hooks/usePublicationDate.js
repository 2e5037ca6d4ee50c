import { useDateFormat } from './useDateFormat';

/** Returns the formatted local date of a published update, and null for any other story. */
export function usePublicationDate({ kind, publishedAt }) {
  const { formatRelativeDate, getInstantDate } = useDateFormat();

  return kind === 'update' && publishedAt
    ? formatRelativeDate(getInstantDate(publishedAt))
    : null;
}
