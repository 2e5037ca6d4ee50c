import { addDays, countDaysBetween, getLocalDate } from './calendarDates';

const INTERVAL_DAYS_BY_CADENCE = { daily: 1, every2: 2, weekly: 7 };

export function computeEndDate(startDate, lengthDays) {
  return addDays(startDate, lengthDays - 1);
}

export function computePlannedDates({ startDate, endDate, cadence }) {
  const intervalDays = INTERVAL_DAYS_BY_CADENCE[cadence];
  const plannedDayCount =
    Math.floor(countDaysBetween(startDate, endDate) / intervalDays) + 1;
  return Array.from({ length: plannedDayCount }, (_, index) =>
    addDays(startDate, index * intervalDays),
  );
}

export function isPlannedDate({ startDate, endDate, cadence }, date) {
  return (
    date >= startDate &&
    date <= endDate &&
    countDaysBetween(startDate, date) % INTERVAL_DAYS_BY_CADENCE[cadence] === 0
  );
}

/** Returns the set of dates that have a prayer for `teamId`. */
export function collectPrayedDates(prayerEvents, teamId) {
  return new Set(
    prayerEvents
      .filter((event) => event.teamId === teamId)
      .map((event) => event.localDate),
  );
}

/** `prayerEvents` may hold other teams' events, and an event both as queued and as synced. */
export function computeStretchProgress({ stretch, prayerEvents }) {
  const plannedDates = computePlannedDates(stretch);
  const prayedDates = collectPrayedDates(prayerEvents, stretch.teamId);
  return {
    prayedDayCount: plannedDates.filter((date) => prayedDates.has(date)).length,
    plannedDayCount: plannedDates.length,
  };
}

/** A stored `state` of active reads as completed once `endDate` has passed in the stretch's zone. */
export function getStretchState(stretch, now) {
  if (stretch.state !== 'active') {
    return stretch.state;
  }
  const today = getLocalDate(now, stretch.timezone);
  return today > stretch.endDate ? 'completed' : 'active';
}
