import { getLocalDate } from '../domain/calendarDates';

export const selectIsOnline = (state) => state.device.isOnline;

export const selectIsForeground = (state) => state.device.isForeground;

/** Epoch milliseconds, updated each minute for rendering. Thunks read the clock service instead. */
export const selectNow = (state) => state.device.now;

export const selectTimeZone = (state) => state.device.timeZone;

export const selectUses24HourClock = (state) => state.device.uses24HourClock;

export const selectToday = (state) =>
  getLocalDate(selectNow(state), selectTimeZone(state));
