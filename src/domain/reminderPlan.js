import { getLocalDate, MINUTE_MS } from './calendarDates';
import { collectPrayedDates, getStretchState } from './plannedDays';
import {
  computeOverdueReminders,
  computeReminderSchedule,
  MAX_PENDING_REMINDER_COUNT,
} from './reminderSchedule';
import { computeSnoozeOptions } from './snooze';

const getMinuteIndex = ({ timestamp }) => Math.floor(timestamp / MINUTE_MS);

function listSnoozeActions(stretch, timestamp) {
  return computeSnoozeOptions({
    stretch,
    reminderTimestamp: timestamp,
    now: timestamp,
  }).map(({ option }) => option);
}

/**
 * Returns the reminders that the OS should hold, each with `actions` and `isSilent`: the overdue
 * ones for which `isPending(reminder)` is true, then the soonest future ones.
 */
export function planReminders({ stretches, prayerEvents, now }, isPending) {
  const reminders = [
    ...computeOverdueReminders({ stretches, prayerEvents, now }),
    ...computeReminderSchedule({ stretches, prayerEvents, now }),
  ];
  return reminders
    .map((reminder, index) => ({
      ...reminder,
      actions: listSnoozeActions(
        stretches.find(({ id }) => id === reminder.stretchId),
        reminder.timestamp,
      ),
      isSilent:
        index > 0 &&
        getMinuteIndex(reminder) === getMinuteIndex(reminders[index - 1]),
    }))
    .filter((reminder) => reminder.timestamp > now || isPending(reminder))
    .slice(0, MAX_PENDING_REMINDER_COUNT);
}

/** False once a displayed reminder is from a past day, prayed or snoozed, or its stretch is over. */
export function isReminderCurrent(reminder, { stretches, prayerEvents, now }) {
  const stretch = stretches.find(({ id }) => id === reminder.stretchId);
  if (!stretch || getStretchState(stretch, now) !== 'active') {
    return false;
  }
  const today = getLocalDate(now, stretch.timezone);
  const isSnoozed = Date.parse(stretch.snoozedUntil) > reminder.timestamp;
  return (
    !isSnoozed &&
    getLocalDate(reminder.timestamp, stretch.timezone) === today &&
    !collectPrayedDates(prayerEvents, stretch.teamId).has(today)
  );
}
