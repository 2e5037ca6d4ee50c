import { addDays, getLocalDate, getTimestamp, HOUR_MS } from './calendarDates';
import { getStretchState, isPlannedDate } from './plannedDays';
import { listStretchReminders } from './reminderSchedule';

function getReminderTimestamp(stretch, date) {
  return getTimestamp(date, stretch.reminderTime, stretch.timezone);
}

/** Returns the first future `reminderTime` after the date of the reminder being snoozed. */
function computeTomorrowTimestamp({ stretch, reminderTimestamp, now }) {
  let date = addDays(getLocalDate(reminderTimestamp, stretch.timezone), 1);
  while (getReminderTimestamp(stretch, date) <= now) {
    date = addDays(date, 1);
  }
  return getReminderTimestamp(stretch, date);
}

/** Returns the options that land within the stretch, as `{ option, timestamp, isPlannedDate }`. */
export function computeSnoozeOptions({ stretch, reminderTimestamp, now }) {
  const candidates = [
    {
      option: 'oneHour',
      timestamp: Math.max(now, reminderTimestamp) + HOUR_MS,
    },
    {
      option: 'tomorrow',
      timestamp: computeTomorrowTimestamp({ stretch, reminderTimestamp, now }),
    },
  ];
  return candidates
    .filter(({ timestamp }) => getStretchState(stretch, timestamp) === 'active')
    .map(({ option, timestamp }) => {
      const date = getLocalDate(timestamp, stretch.timezone);
      return { option, timestamp, isPlannedDate: isPlannedDate(stretch, date) };
    });
}

/**
 * Returns the timestamp of the reminder that the in-app Snooze applies to: today's next one, else
 * today's last fired one. Returns null if today is unplanned, prayed or snoozed to a later date.
 */
export function findTodayReminderTimestamp({ stretch, prayerEvents, now }) {
  const today = getLocalDate(now, stretch.timezone);
  const timestamps = listStretchReminders({ stretch, prayerEvents, now })
    .filter(({ date }) => date === today)
    .map(({ timestamp }) => timestamp);
  const nextTimestamp = timestamps.find((timestamp) => timestamp > now);
  return nextTimestamp ?? timestamps.at(-1) ?? null;
}

/** The option is not stored: a "Tomorrow" snooze is one that falls exactly on `reminderTime`. */
function findPendingTomorrowSnoozeDate(stretch, now) {
  if (!stretch.snoozedUntil) {
    return null;
  }
  const timestamp = Date.parse(stretch.snoozedUntil);
  const date = getLocalDate(timestamp, stretch.timezone);
  const isOnReminderTime = timestamp === getReminderTimestamp(stretch, date);
  return isOnReminderTime && timestamp > now ? date : null;
}

/** Returns the changed stretch, with a pending "Tomorrow" snooze at the new time on its date. */
export function rescheduleStretch(
  stretch,
  { reminderTime = stretch.reminderTime, timezone = stretch.timezone },
  now,
) {
  const changedStretch = { ...stretch, reminderTime, timezone };
  const snoozeDate = findPendingTomorrowSnoozeDate(stretch, now);
  if (!snoozeDate) {
    return changedStretch;
  }
  const timestamp = getReminderTimestamp(changedStretch, snoozeDate);
  return { ...changedStretch, snoozedUntil: new Date(timestamp).toISOString() };
}
