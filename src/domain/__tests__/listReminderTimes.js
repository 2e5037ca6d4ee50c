import { computeReminderSchedule } from '../reminderSchedule';

/** Returns the schedule of `stretch` at the ISO `instant`, as 'MM-DDTHH:mm' strings in UTC. */
export function listReminderTimes(stretch, instant, prayerEvents = []) {
  return computeReminderSchedule({
    stretches: [stretch],
    prayerEvents,
    now: Date.parse(instant),
  }).map(({ timestamp }) => new Date(timestamp).toISOString().slice(5, 16));
}
