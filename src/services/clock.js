import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';

const MINUTE_MS = 60_000;

/**
 * Hermes caches the zone of Date and Intl until the process restarts, so this asks the OS. It can
 * answer with a name that moment lacks, such as GMT+05:30; a zone with that offset replaces it.
 */
function getTimeZone() {
  const [{ timeZone }] = getCalendars();
  return moment.tz.zone(timeZone) ? timeZone : (moment.tz.guess() ?? 'UTC');
}

/** @type {import('./types').Clock} */
export const clock = {
  getNow: () => Date.now(),
  getTimeZone,
  uses24HourClock: () => getCalendars()[0].uses24hourClock,

  addListener(listener) {
    let timeoutId;

    function scheduleTick() {
      timeoutId = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
