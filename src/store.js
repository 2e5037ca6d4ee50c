import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { FLUSH, persistStore } from 'redux-persist';

import { addBackgroundTaskListeners } from './actions/backgroundTask';
import { addCacheListeners } from './actions/cache';
import { addInviteListeners } from './actions/invites';
import { addLiveUpdateListeners } from './actions/liveUpdates';
import { addMediaCacheListeners } from './actions/mediaCache';
import { addNotificationSettingsListeners } from './actions/notificationSettings';
import { reportStorageError } from './actions/persistence';
import { addPushListeners } from './actions/push';
import { addReminderListeners } from './actions/reminders';
import { addSessionListeners } from './actions/session';
import { addSignInListeners } from './actions/signIn';
import { addStoryDraftListeners } from './actions/storyDrafts';
import { addSyncListeners } from './actions/sync';
import { api } from './api/generated/endpoints';
import { createSliceStorage } from './createSliceStorage';
import { createRootReducer } from './reducers/createRootReducer';
import { selectIsForeground } from './selectors/device';

const LISTENER_GROUPS = [
  addBackgroundTaskListeners,
  addCacheListeners,
  addInviteListeners,
  addLiveUpdateListeners,
  addMediaCacheListeners,
  addNotificationSettingsListeners,
  addPushListeners,
  addReminderListeners,
  addSessionListeners,
  addSignInListeners,
  addStoryDraftListeners,
  addSyncListeners,
];

/**
 * Returns the store and a promise of its rehydration. The extra argument of thunks and listeners
 * is `services`, plus `sliceStorage`, `locks` and `flushPersistedState`.
 */
export function createAppStore(services) {
  const sliceStorage = createSliceStorage(services.storage, (error) =>
    store.dispatch(reportStorageError(error)),
  );
  const extra = {
    ...services,
    sliceStorage,
    locks: {
      mediaCache: new Mutex(),
      push: new Mutex(),
      reminders: new Mutex(),
      session: new Mutex(),
      sync: new Mutex(),
    },
    flushPersistedState: () => persistor.flush(),
  };
  const listeners = createListenerMiddleware({
    extra,
    onError: (error) => services.crashReporter.recordError(error),
  });
  for (const addListeners of LISTENER_GROUPS) {
    addListeners(listeners.startListening);
  }

  const store = configureStore({
    reducer: createRootReducer(sliceStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse the whole story cache on every action. Immer already freezes it.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  // redux-persist writes on a timer, and Android suspends timers in the background.
  listeners.startListening({
    predicate: (action, state) =>
      action.type !== FLUSH && !selectIsForeground(state),
    effect: extra.flushPersistedState,
  });
  return { store, rehydration };
}
