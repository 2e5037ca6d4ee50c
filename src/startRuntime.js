import { runBackgroundTask } from './actions/backgroundTask';
import { observeDevice, readClock, resumeApp } from './actions/device';
import { handleNotificationEvent } from './actions/notificationEvents';
import { restoreSession } from './actions/session';
import { createAppStore } from './store';

/**
 * Starts everything that runs without React. The screens and the background handlers share this
 * one store, because a second store would overwrite its persisted state.
 * @param {import('./services/types').Services} services
 */
export function startRuntime(services) {
  const { store, rehydration } = createAppStore(services);
  store.dispatch(readClock());

  const startup = rehydration.then(async () => {
    await store.dispatch(restoreSession());
    store.dispatch(observeDevice());
  });

  // The OS may end the process as soon as a handler resolves.
  function runHandler(thunk) {
    return store.dispatch(
      async (dispatch, getState, { flushPersistedState }) => {
        await startup;
        await dispatch(resumeApp());
        await dispatch(thunk);
        await flushPersistedState();
      },
    );
  }

  services.notifications.setEventHandler((event) =>
    runHandler(handleNotificationEvent(event)),
  );
  services.backgroundTask.setHandler(() => runHandler(runBackgroundTask()));
  return { store, startup };
}
