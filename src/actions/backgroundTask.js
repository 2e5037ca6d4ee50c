import { cacheInvalidated } from '../reducers/cache';
import { sessionStarted } from '../reducers/session';

import { collectPushMessages } from './push';
import { reconcileReminders } from './reminders';

// Enough to learn of a removal, or of a prayer on another device. Stories are the large response.
const REMINDER_RESOURCES = ['teams', 'stretches'];

export function runBackgroundTask() {
  return async (dispatch, getState, { locks }) => {
    // The refill comes first, in case the OS ends the task during a slow request.
    await dispatch(reconcileReminders());
    // This starts the sync routine, which sends the queued writes before it refreshes.
    dispatch(cacheInvalidated(REMINDER_RESOURCES));
    await locks.sync.waitForUnlock();
    await dispatch(collectPushMessages());
    // A removal or a 401 has started cancellations, which must finish before the task does.
    await dispatch(reconcileReminders());
    await locks.session.waitForUnlock();
    await locks.mediaCache.waitForUnlock();
  };
}

export function addBackgroundTaskListeners(startListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { extra }) => extra.backgroundTask.registerTask(),
  });
}
