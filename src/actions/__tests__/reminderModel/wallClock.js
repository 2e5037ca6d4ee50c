// The oracle's calendar. It uses Intl, so that it shares no date arithmetic with the app.

/** Every instant, reminder time and zone offset in a history is a whole number of ticks. */
export const TICK_MS = 30 * 60 * 1000;
export const TICKS_PER_HOUR = 2;
export const TICKS_PER_DAY = 48;

const cachesByTimeZone = new Map();

function getCache(timeZone) {
  if (!cachesByTimeZone.has(timeZone)) {
    // The Swedish locale formats as 'YYYY-MM-DD HH:mm'.
    const formatter = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    cachesByTimeZone.set(timeZone, { formatter, localTicks: new Map() });
  }
  return cachesByTimeZone.get(timeZone);
}

/** Returns what clocks in `timeZone` show at `tick`, as ticks since 1970-01-01 00:00. */
function getLocalTick(tick, timeZone) {
  const { formatter, localTicks } = getCache(timeZone);
  if (!localTicks.has(tick)) {
    const localTime = formatter.format(tick * TICK_MS);
    localTicks.set(tick, Date.parse(`${localTime}Z`) / TICK_MS);
  }
  return localTicks.get(tick);
}

export function getDayIndex(tick, timeZone) {
  return Math.floor(getLocalTick(tick, timeZone) / TICKS_PER_DAY);
}

/** A time that daylight saving skips occurs an hour later. One that it repeats occurs once. */
export function isTimeOfDay(tick, timeZone, timeOfDay) {
  const localTick = getLocalTick(tick, timeZone);
  const unshiftedTick =
    getLocalTick(tick - TICKS_PER_HOUR, timeZone) + TICKS_PER_HOUR;
  const isRepeatedHour = localTick < unshiftedTick;
  return (
    !isRepeatedHour &&
    (localTick % TICKS_PER_DAY === timeOfDay ||
      unshiftedTick % TICKS_PER_DAY === timeOfDay)
  );
}

export function listTicks(firstTick, lastTick) {
  return Array.from(
    { length: lastTick - firstTick + 1 },
    (_, index) => firstTick + index,
  );
}
