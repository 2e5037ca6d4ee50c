import { clearAllListeners } from '@reduxjs/toolkit';

import { createFakeServices } from '../dev/app/fakes/createFakeServices';
import { writeCredentials } from '../src/actions/credentialStorage';
import { api as appApi } from '../src/api/generated/endpoints';
import { startRuntime } from '../src/startRuntime';

import { createDefaultHandlers } from './createDefaultHandlers';
import { createFakeApi } from './createFakeApi';
import { buildProfile, NOW } from './factories';

const runningDevices = new Set();

afterEach(() =>
  Promise.all([...runningDevices].map((device) => device.terminateApp())),
);

const getExtraArgument = (store) =>
  store.dispatch((dispatch, getState, extra) => extra);

/**
 * A phone of fake services with a fake API, on which the real store runs without React.
 * `serverData` is what the API serves; a test may change it at any time.
 */
export async function createTestDevice({
  isSignedIn = true,
  now = NOW,
  timeZone,
  platform,
  ...initialData
} = {}) {
  const serverData = {
    profile: buildProfile(),
    teams: [],
    stories: [],
    stretches: [],
    prayerEvents: [],
    pushMessages: [],
    ...initialData,
  };
  const fakes = createFakeServices({ now, timeZone, platform });
  const api = createFakeApi(fakes.network, createDefaultHandlers(serverData));
  const services = {
    ...fakes,
    fetch: api.fetch,
    openWebSocket(url, token) {
      const socket = fakes.openWebSocket(url, token);
      Promise.resolve().then(() => {
        if (!device.areWebSocketsBlocked && !socket.isClosed) {
          socket.emitOpen();
        }
      });
      return socket;
    },
  };
  if (isSignedIn) {
    await writeCredentials(services, {
      token: 'token-1',
      userId: serverData.profile.id,
    });
  }

  const device = {
    api,
    serverData,
    services,
    store: null,
    areWebSocketsBlocked: false,

    /** Resolves once the session is restored, without waiting for the network. */
    async launchApp() {
      const { store, startup } = startRuntime(services);
      device.store = store;
      runningDevices.add(device);
      await startup;
    },

    /** Resolves when no sync, reminder, push or session routine is running. */
    async waitUntilIdle() {
      const locks = Object.values(getExtraArgument(device.store).locks);
      do {
        await Promise.all(locks.map((lock) => lock.waitForUnlock()));
        await new Promise(jest.requireActual('node:timers').setImmediate);
      } while (locks.some((lock) => lock.isLocked()));
    },

    async dispatch(action) {
      const result = await device.store.dispatch(action);
      await device.waitUntilIdle();
      return result;
    },

    select: (selector, ...args) => selector(device.store.getState(), ...args),

    setOnline(isOnline) {
      services.network.setOnline(isOnline);
      return device.waitUntilIdle();
    },

    emitLiveUpdate(topic) {
      services.webSockets.getLatest().emitMessage({ topic });
      return device.waitUntilIdle();
    },

    flushStorage: () => getExtraArgument(device.store).flushPersistedState(),

    /** Returns every value in both storages, once pending writes have finished. */
    async readStoredText() {
      await device.flushStorage();
      const { secureStorage, storage } = services;
      return [
        ...storage.items.values(),
        ...secureStorage.items.values(),
      ].join();
    },

    async terminateApp() {
      runningDevices.delete(device);
      device.store.dispatch(clearAllListeners());
      device.store.dispatch(appApi.util.resetApiState());
      await device.flushStorage();
      services.terminateApp();
    },

    async restartApp() {
      await device.terminateApp();
      await device.launchApp();
      await device.waitUntilIdle();
    },
  };
  return device;
}

/** Returns a `createTestDevice` whose app has launched, and finished and saved its first sync. */
export async function launchTestDevice({ arrange, ...options } = {}) {
  const device = await createTestDevice(options);
  await arrange?.(device);
  await device.launchApp();
  await device.waitUntilIdle();
  await device.flushStorage();
  return device;
}
