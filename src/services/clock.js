import { getCalendars } from 'expo-localization';

const MINUTE_MS = 60_000;

/** @type {import('./types').Clock} */
export const clock = {
  getNow: () => Date.now(),
  // Hermes caches the zone of Date and Intl until the process restarts, so this asks the OS.
  getTimeZone: () => getCalendars()[0].timeZone,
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
