import { getLocalDate } from './calendarDates';

/** Returns SectionList sections, keyed by the date of `prayedAt` in `timeZone`, in the order of `items`. */
export function groupActivityByDate(items, timeZone) {
  const sections = [];
  for (const item of items) {
    const date = getLocalDate(Date.parse(item.prayedAt), timeZone);
    if (sections.at(-1)?.key !== date) {
      sections.push({ key: date, data: [] });
    }
    sections.at(-1).data.push(item);
  }
  return sections;
}
