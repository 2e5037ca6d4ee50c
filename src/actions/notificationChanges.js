import { isReminderCurrent, planReminders } from '../domain/reminderPlan';
import { selectNow } from '../selectors/device';
import { selectIsWalkCached } from '../selectors/notifications';
import { selectPrayerEvents } from '../selectors/prayerEvents';
import { selectStory } from '../selectors/stories';
import { selectStretch, selectStretches } from '../selectors/stretches';
import { selectTeam } from '../selectors/teams';

import {
  buildReminderNotification,
  isReminderNotification,
  parseReminder,
} from './notificationContent';

// notifee rejects a past timestamp, and iOS truncates one to the second, so it can fire early.
const MIN_LEAD_TIME_MS = 2000;

function selectScheduleInput(state) {
  return {
    stretches: selectStretches(state),
    prayerEvents: selectPrayerEvents(state),
    now: selectNow(state),
  };
}

/** An overdue trigger from another time setting is dropped, or the day could get two reminders. */
function selectTimeSetting(state, stretchId) {
  const { reminderTime, timezone } = selectStretch(state, stretchId);
  return `${reminderTime} ${timezone}`;
}

function listExpectedTriggers(state, { pendingReminders, settings }) {
  if (!settings.isAuthorized) {
    return [];
  }
  const isPending = (reminder) =>
    pendingReminders.some(
      (pending) =>
        pending.id === reminder.id &&
        pending.timestamp === reminder.timestamp &&
        pending.timeSetting === selectTimeSetting(state, reminder.stretchId),
    );
  return planReminders(selectScheduleInput(state), isPending).map(
    (reminder) => ({
      timestamp: reminder.timestamp,
      notification: buildReminderNotification(reminder, {
        teamName: selectTeam(state, reminder.teamId).name,
        timeSetting: selectTimeSetting(state, reminder.stretchId),
        isExactTimingEnabled: settings.isExactTimingEnabled,
      }),
    }),
  );
}

function isNotificationCurrent(state, notification) {
  if (isReminderNotification(notification)) {
    return isReminderCurrent(
      parseReminder(notification),
      selectScheduleInput(state),
    );
  }
  const isPrayed =
    selectStory(state, notification.data.storyId)?.prayerCount > 0;
  return selectIsWalkCached(state, notification.data) && !isPrayed;
}

/**
 * Compares the store's `state` with `osState` (`{ pendingReminders, displayed, settings }`), and
 * returns the ids to cancel and the triggers to create, soonest first.
 */
export function computeNotificationChanges(state, osState, shouldRecreateAll) {
  const { pendingReminders, displayed } = osState;
  const expectedTriggers = listExpectedTriggers(state, osState);
  const expectedIds = expectedTriggers.map(
    ({ notification }) => notification.id,
  );
  const isUpToDate = ({ id, data }) =>
    pendingReminders.some(
      (pending) =>
        pending.id === id && pending.fingerprint === data.fingerprint,
    );
  const outdatedNotifications = displayed.filter(
    (notification) => !isNotificationCurrent(state, notification),
  );

  return {
    // An expected id is overwritten and never cancelled, because the two calls race on Android.
    obsoleteIds: [...pendingReminders, ...outdatedNotifications]
      .map(({ id }) => id)
      .filter((id) => !expectedIds.includes(id)),
    newTriggers: expectedTriggers.filter(
      ({ notification, timestamp }) =>
        timestamp > selectNow(state) + MIN_LEAD_TIME_MS &&
        (shouldRecreateAll || !isUpToDate(notification)),
    ),
  };
}
