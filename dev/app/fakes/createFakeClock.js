import { createListenerSet } from './createListenerSet';

/**
 * Frozen at `now` (epoch milliseconds, ISO string or Date). Without `now` it is real time plus an
 * offset. It starts no timer. Each control method resolves when the listeners have finished.
 */
export function createFakeClock({ now, timeZone }) {
  const { addListener, removeAllListeners, notifyListeners } =
    createListenerSet();
  const frozenNow = now === undefined ? null : new Date(now).getTime();
  let offsetMs = 0;
  let currentTimeZone = timeZone;
  let is24HourClock = false;

  const getNow = () => (frozenNow ?? Date.now()) + offsetMs;

  function advanceBy(durationMs) {
    offsetMs += durationMs;
    return notifyListeners();
  }

  return {
    getNow,
    getTimeZone: () => currentTimeZone,
    uses24HourClock: () => is24HourClock,
    addListener,

    removeAllListeners,
    getOffsetMs: () => offsetMs,
    advanceBy,
    setNow: (nextNow) => advanceBy(new Date(nextNow).getTime() - getNow()),
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
      return notifyListeners();
    },
    setUses24HourClock(isEnabled) {
      is24HourClock = isEnabled;
      return notifyListeners();
    },
    emitTick: notifyListeners,
  };
}
