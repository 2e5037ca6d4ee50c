import moment from 'moment-timezone';

export function formatClockTime(clock, timestamp = clock.getNow()) {
  return moment.tz(timestamp, clock.getTimeZone()).format('ddd, MMM D, h:mm A');
}
