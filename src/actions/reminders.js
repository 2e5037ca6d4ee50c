import { pendingEventsLoaded } from '../reducers/pendingEvents';
import {
  selectIsForeground,
  selectTimeZone,
  selectToday,
} from '../selectors/device';
import { selectNotificationSettings } from '../selectors/notifications';
import { selectPrayerEvents } from '../selectors/prayerEvents';
import { selectProfile, selectSessionStatus } from '../selectors/session';
import { selectStories } from '../selectors/stories';
import { selectStoredStretches, selectStretch } from '../selectors/stretches';
import { selectAreTeamsLoaded, selectTeams } from '../selectors/teams';

import { readClock } from './device';
import { computeNotificationChanges } from './notificationChanges';
import { parseReminder } from './notificationContent';
import { configureChannels } from './notificationSettings';
import { readPendingEvents } from './pendingEventStorage';
import { applyTimeZoneChange } from './stretchTimeZone';

const INPUT_SELECTORS = [
  selectIsForeground,
  selectNotificationSettings,
  selectPrayerEvents,
  selectSessionStatus,
  selectStoredStretches,
  selectStories,
  selectTeams,
  selectTimeZone,
  selectToday,
];

/** Without the teams, as after a failed read of the cache, every reminder would look obsolete. */
function selectCanReconcile(state) {
  const status = selectSessionStatus(state);
  return (
    status === 'signedOut' ||
    (status !== 'restoring' && selectAreTeamsLoaded(state))
  );
}

/** Unsent prayers load with the session. They must also suppress reminders while it is locked. */
function loadPendingEventsWithoutSession() {
  return async (dispatch, getState, { storage }) => {
    const isUnreadable = () => selectSessionStatus(getState()) === 'unreadable';
    const profile = selectProfile(getState());
    if (!isUnreadable() || !profile) {
      return;
    }
    const events = await readPendingEvents(storage, profile.id);
    if (isUnreadable()) {
      dispatch(pendingEventsLoaded(events));
    }
  };
}

async function readOsState(notifications) {
  const [scheduled, displayed, settings] = await Promise.all([
    notifications.listScheduled(),
    notifications.listDisplayed(),
    notifications.getSettings(),
  ]);
  return {
    pendingReminders: scheduled.map(parseReminder),
    displayed,
    settings,
  };
}

function updateOsNotifications({ shouldRecreateAll }) {
  return async (dispatch, getState, { crashReporter, notifications }) => {
    await dispatch(configureChannels());
    const osState = await readOsState(notifications);
    if (!selectCanReconcile(getState())) {
      return;
    }
    dispatch(readClock());
    dispatch(applyTimeZoneChange(osState.pendingReminders));
    const { obsoleteIds, newTriggers } = computeNotificationChanges(
      getState(),
      osState,
      shouldRecreateAll,
    );

    // Cancelling first keeps the number of pending triggers within the limit.
    await Promise.all(
      obsoleteIds.map((id) =>
        notifications.cancelNotification(id).catch(crashReporter.recordError),
      ),
    );
    for (const { notification, timestamp } of newTriggers) {
      // The session can end between two calls, and takes its stretches with it.
      if (selectStretch(getState(), notification.data.stretchId)) {
        await notifications
          .scheduleNotification(notification, timestamp)
          .catch(crashReporter.recordError);
      }
    }
  };
}

/**
 * Makes the OS's triggers and displayed notifications match the store, without any request.
 * No other module schedules or cancels a reminder, except that `endSession` cancels them all.
 */
export function reconcileReminders() {
  return async (dispatch, getState, { locks }) => {
    await locks.reminders.waitForUnlock();
    if (locks.reminders.isLocked()) {
      // Another waiting caller has just started a run, which sees this caller's change too.
      await locks.reminders.waitForUnlock();
    } else {
      await locks.reminders.runExclusive(() =>
        dispatch(updateOsNotifications({ shouldRecreateAll: false })),
      );
    }
  };
}

function reconcileAtLaunch() {
  return (dispatch, getState, { config, locks }) =>
    locks.reminders.runExclusive(async () => {
      await dispatch(loadPendingEventsWithoutSession());
      // Android lists a trigger even after a reboot or a force stop has removed its alarm.
      const shouldRecreateAll = config.platform === 'android';
      await dispatch(updateOsNotifications({ shouldRecreateAll }));
    });
}

export function addReminderListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectSessionStatus(state) !== 'restoring' &&
      INPUT_SELECTORS.some((select) => select(state) !== select(previousState)),
    effect(action, { dispatch, getOriginalState }) {
      const isLaunch = selectSessionStatus(getOriginalState()) === 'restoring';
      return dispatch(isLaunch ? reconcileAtLaunch() : reconcileReminders());
    },
  });
}
