import { isAnyOf } from '@reduxjs/toolkit';

import { addTagTypes, api } from '../api/generated/endpoints';
import {
  CACHED_RESOURCES,
  cacheInvalidated,
  serverWriteCompleted,
  syncRequested,
} from '../reducers/cache';
import { selectIsForeground } from '../selectors/device';
import { selectIsSessionLive, selectToken } from '../selectors/session';
import { computeRetryDelayMs } from '../utils/computeRetryDelayMs';

import { refreshStaleResources } from './cache';
import { sendPendingEvents } from './prayerEvents';
import { sendStretchChanges } from './stretchSync';

const SYNC_STEPS = [
  sendPendingEvents,
  sendStretchChanges,
  refreshStaleResources,
];

/** Sends queued writes, then refreshes stale resources. Resolves to false if a step needs a retry. */
export function syncWithServer() {
  return (dispatch, getState, { crashReporter, locks }) =>
    locks.sync.runExclusive(async () => {
      const outcomes = [];
      for (const createStep of SYNC_STEPS) {
        if (selectToken(getState())) {
          outcomes.push(
            await dispatch(createStep()).catch(crashReporter.recordError),
          );
        }
      }
      return outcomes.every(Boolean);
    });
}

/** Refetches the persisted resources and every query on screen. */
export function refreshAllData() {
  return async (dispatch, getState, { locks }) => {
    dispatch(api.util.invalidateTags(addTagTypes));
    dispatch(cacheInvalidated(CACHED_RESOURCES));
    await locks.sync.waitForUnlock();
  };
}

export function hasSessionBecomeLive(action, state, previousState) {
  return selectIsSessionLive(state) && !selectIsSessionLive(previousState);
}

export function addSyncListeners(startListening) {
  startListening({
    predicate: hasSessionBecomeLive,
    effect: (action, { dispatch }) => dispatch(syncRequested()),
  });

  startListening({
    matcher: isAnyOf(syncRequested, cacheInvalidated, serverWriteCompleted),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      for (
        let retryIndex = 0;
        !(await dispatch(syncWithServer())) && selectIsForeground(getState());
        retryIndex += 1
      ) {
        await delay(computeRetryDelayMs(retryIndex));
      }
    },
  });
}
