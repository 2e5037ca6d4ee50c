import { addDays, getLocalDate, getTimestamp } from './calendarDates';
import { rescheduleStretch } from './snooze';

/** Until then a stretch follows the phone's zone, in which its last day may still be running. */
export function isStretchClosed(stretch) {
  return stretch.state === 'ended' || stretch.isAcknowledged;
}

/** Returns `stretch` as a phone in `timeZone` reads it, whichever device set its `timezone`. */
export function convertToTimeZone(stretch, timeZone) {
  if (stretch.timezone === timeZone || isStretchClosed(stretch)) {
    return stretch;
  }
  // With now=0 a "Tomorrow" snooze moves even after it has fired on the other device.
  const convertedStretch = rescheduleStretch(
    stretch,
    { timezone: timeZone },
    0,
  );
  // The server derives `completed` in the stored zone; getStretchState derives it in this one.
  return { ...convertedStretch, state: 'active' };
}

/** Returns the last date whose regular reminder had fired or been snoozed at `timestamp`. */
function computeLastRemindedDate(stretch, timestamp) {
  const { reminderTime, snoozedUntil, timezone } = stretch;
  const date = getLocalDate(timestamp, timezone);
  const reminderTimestamp = getTimestamp(date, reminderTime, timezone);
  const isReminded =
    reminderTimestamp <= timestamp ||
    (snoozedUntil !== null && reminderTimestamp < Date.parse(snoozedUntil));
  return isReminded ? date : addDays(date, -1);
}

/**
 * Returns `stretch` after the phone has moved to `timeZone`. Travel west repeats wall-clock times,
 * so `lastRemindedDate` records the reminders that the OS had delivered by `deliveredUntil`.
 */
export function moveToTimeZone(stretch, timeZone, deliveredUntil) {
  const date = computeLastRemindedDate(stretch, deliveredUntil);
  return {
    ...rescheduleStretch(stretch, { timezone: timeZone }, deliveredUntil),
    lastRemindedDate:
      stretch.lastRemindedDate > date ? stretch.lastRemindedDate : date,
  };
}
