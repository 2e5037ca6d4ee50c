// A date is a 'YYYY-MM-DD' string, which orders correctly as text. A timestamp is epoch milliseconds.
// Every conversion takes its IANA zone, because Hermes caches the local zone until a restart.
import moment from 'moment-timezone';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

function getZone(timeZone) {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`timeZone=${timeZone} is not an IANA time zone`);
  }
  return zone;
}

function formatUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function getLocalDate(timestamp, timeZone) {
  const minutesBehindUtc = getZone(timeZone).utcOffset(timestamp);
  return formatUtcDate(timestamp - minutesBehindUtc * MINUTE_MS);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` ('HH:mm') on `date`. A time in a
 * daylight-saving gap moves forward by the gap; a repeated time resolves to its first occurrence.
 */
export function getTimestamp(date, time, timeZone) {
  const wallClockAsUtc = Date.parse(`${date}T${time}Z`);
  const minutesBehindUtc = getZone(timeZone).parse(wallClockAsUtc);
  return wallClockAsUtc + minutesBehindUtc * MINUTE_MS;
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** ISO instants do not order correctly as text, because their fractional seconds vary in length. */
export function compareInstants(firstInstant, secondInstant) {
  return Date.parse(firstInstant) - Date.parse(secondInstant);
}
