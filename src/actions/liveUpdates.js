import { createAction } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';
import { receiveLiveUpdates } from '../api/liveUpdates';
import { CACHED_RESOURCES, cacheInvalidated } from '../reducers/cache';
import { selectIsSessionLive, selectToken } from '../selectors/session';
import { computeRetryDelayMs } from '../utils/computeRetryDelayMs';

import { hasSessionBecomeLive, refreshAllData } from './sync';

const INVALID_SESSION_CLOSE_CODE = 4401;
const CONNECTION_TIMEOUT_MS = 2000;
const MIN_REFETCH_INTERVAL_MS = 3000;

// A changed membership also changes which stories and stretches the user has.
const RESOURCES_BY_TOPIC = {
  teams: CACHED_RESOURCES,
  stories: ['stories'],
  stretches: ['stretches'],
};

export const liveConnectionOpened = createAction(
  'liveUpdates/liveConnectionOpened',
);

/** The payload is the frame's topic, which is the OpenAPI tag of the stale queries. */
export const liveUpdateReceived = createAction(
  'liveUpdates/liveUpdateReceived',
);

async function maintainConnection({
  delay,
  dispatch,
  extra,
  getState,
  pause,
  signal,
}) {
  let retryIndex = 0;
  while (!signal.aborted) {
    const closeCode = await pause(
      receiveLiveUpdates({
        services: extra,
        token: selectToken(getState()),
        signal,
        onOpen() {
          retryIndex = 0;
          dispatch(liveConnectionOpened());
        },
        onTopic: (topic) => dispatch(liveUpdateReceived(topic)),
      }),
    );
    if (closeCode === INVALID_SESSION_CLOSE_CODE) {
      // The 401 that answers this refresh ends the session.
      dispatch(cacheInvalidated(['profile']));
    }
    await delay(computeRetryDelayMs(retryIndex));
    retryIndex += 1;
  }
}

/**
 * Returns a listener effect that invalidates a frame's topic at once, and then at most once per
 * MIN_REFETCH_INTERVAL_MS. An invalidation always follows the last frame of a burst.
 */
function createThrottledInvalidation() {
  const staleTopics = new Set();
  const throttledTopics = new Set();

  return async ({ payload: topic }, { delay, dispatch }) => {
    staleTopics.add(topic);
    if (throttledTopics.has(topic)) {
      return;
    }
    throttledTopics.add(topic);
    while (staleTopics.has(topic)) {
      staleTopics.delete(topic);
      dispatch(api.util.invalidateTags([topic]));
      await delay(MIN_REFETCH_INTERVAL_MS);
    }
    throttledTopics.delete(topic);
  };
}

export function addLiveUpdateListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsSessionLive(state) !== selectIsSessionLive(previousState),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectIsSessionLive(listenerApi.getState())) {
        await maintainConnection(listenerApi);
      }
    },
  });

  // Frames sent before the connection opened are not replayed.
  startListening({
    actionCreator: liveConnectionOpened,
    effect: (action, { dispatch }) => dispatch(refreshAllData()),
  });

  // Some networks block WebSockets, so that refresh does not wait for one indefinitely.
  startListening({
    predicate: hasSessionBecomeLive,
    async effect(
      action,
      { cancelActiveListeners, condition, dispatch, getState },
    ) {
      cancelActiveListeners();
      const isOpen = await condition(
        liveConnectionOpened.match,
        CONNECTION_TIMEOUT_MS,
      );
      if (!isOpen && selectIsSessionLive(getState())) {
        dispatch(refreshAllData());
      }
    },
  });

  startListening({
    actionCreator: liveUpdateReceived,
    effect: createThrottledInvalidation(),
  });

  startListening({
    actionCreator: liveUpdateReceived,
    effect({ payload: topic }, { dispatch }) {
      if (topic in RESOURCES_BY_TOPIC) {
        dispatch(cacheInvalidated(RESOURCES_BY_TOPIC[topic]));
      }
    },
  });
}
