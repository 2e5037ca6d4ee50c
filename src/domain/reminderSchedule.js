import { addDays, getLocalDate, getTimestamp } from './calendarDates';
import {
  collectPrayedDates,
  computePlannedDates,
  getStretchState,
} from './plannedDays';
import { compareIds } from './text';

// iOS drops pending notifications beyond 64; Android beyond 50.
export const MAX_PENDING_REMINDER_COUNT = 48;

function listRegularReminders(stretch, now) {
  // After travel west, the time of a reminder that has fired can lie in the future again.
  const isRepeated = ({ date, timestamp }) =>
    timestamp > now && date <= (stretch.lastRemindedDate ?? '');
  return computePlannedDates(stretch)
    .map((date) => ({
      id: `${stretch.id}:${date}`,
      date,
      timestamp: getTimestamp(date, stretch.reminderTime, stretch.timezone),
    }))
    .filter((reminder) => !isRepeated(reminder));
}

/** `snoozedUntil` replaces every reminder up to and including that instant with exactly one. */
function applySnooze(reminders, stretch) {
  if (!stretch.snoozedUntil) {
    return reminders;
  }
  const timestamp = Date.parse(stretch.snoozedUntil);
  const date = getLocalDate(timestamp, stretch.timezone);
  return [
    // Each snooze has its own id: on Android, cancelling an id and then reusing it can race.
    { id: `${stretch.id}:snooze:${timestamp}`, date, timestamp },
    ...reminders.filter((reminder) => reminder.timestamp > timestamp),
  ];
}

/** Returns an active stretch's past and future reminders in order, as `{ id, date, timestamp }`. */
export function listStretchReminders({ stretch, prayerEvents, now }) {
  if (getStretchState(stretch, now) !== 'active') {
    return [];
  }
  const prayedDates = collectPrayedDates(prayerEvents, stretch.teamId);
  const dateAfterEnd = addDays(stretch.endDate, 1);
  const endTimestamp = getTimestamp(dateAfterEnd, '00:00', stretch.timezone);
  return applySnooze(listRegularReminders(stretch, now), stretch).filter(
    ({ date, timestamp }) => timestamp < endTimestamp && !prayedDates.has(date),
  );
}

function compareReminders(first, second) {
  return first.timestamp - second.timestamp || compareIds(first.id, second.id);
}

function collectReminders({ stretches, prayerEvents, now }, isIncluded) {
  return stretches
    .flatMap((stretch) =>
      listStretchReminders({ stretch, prayerEvents, now })
        .filter((reminder) => isIncluded(reminder, stretch))
        .map(({ id, timestamp }) => ({
          id,
          stretchId: stretch.id,
          teamId: stretch.teamId,
          timestamp,
        })),
    )
    .sort(compareReminders);
}

/** Returns the soonest reminders after `now` across all teams, sorted by `timestamp`. */
export function computeReminderSchedule({ stretches, prayerEvents, now }) {
  return collectReminders(
    { stretches, prayerEvents, now },
    ({ timestamp }) => timestamp > now,
  ).slice(0, MAX_PENDING_REMINDER_COUNT);
}

/**
 * Returns today's reminders that are already due and still apply. Android delivers late, so a
 * pending trigger with the same `id` and `timestamp` must not be cancelled.
 */
export function computeOverdueReminders({ stretches, prayerEvents, now }) {
  return collectReminders(
    { stretches, prayerEvents, now },
    ({ date, timestamp }, stretch) =>
      timestamp <= now && date === getLocalDate(now, stretch.timezone),
  );
}
