import * as NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import moment from 'moment-timezone';
import { AppState, Platform } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-background-task');
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { apiUrl: 'https://alongside.test', clientIds: {} },
  },
}));
jest.mock('expo-linking');
jest.mock('expo-localization');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-task-manager');
jest.mock('expo-video', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const services = createDeviceServices();

const emitAppState = (state) =>
  AppState.addEventListener.mock.lastCall[1](state);

function collectValues(service) {
  const values = [];
  service.addListener((value) => values.push(value));
  return values;
}

it('reads config from the app configuration', () => {
  expect(services.config).toEqual({
    apiUrl: 'https://alongside.test',
    appVersion: '1.2.3',
    platform: Platform.OS,
  });
});

describe('clock', () => {
  it('returns a time zone that changed since the previous call', () => {
    getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
    services.clock.getTimeZone();

    getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);

    expect(services.clock.getTimeZone()).toBe('Europe/London');
  });

  it('replaces a zone name that moment lacks with a known one', () => {
    getCalendars.mockReturnValue([{ timeZone: 'GMT+05:30' }]);

    expect(moment.tz.names()).toContain(services.clock.getTimeZone());
  });

  it('calls a listener at the start of each minute until it unsubscribes', () => {
    jest.useFakeTimers({ now: 45_000 });
    const timestamps = [];
    const unsubscribe = services.clock.addListener(() =>
      timestamps.push(Date.now()),
    );

    jest.advanceTimersByTime(100_000);
    unsubscribe();
    jest.advanceTimersByTime(100_000);

    expect(timestamps).toEqual([60_000, 120_000]);
  });
});

describe('network', () => {
  it('disables the reachability request', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  it('reports only changes, and counts an unknown state as online', () => {
    const values = collectValues(services.network);

    for (const isConnected of [null, true, false]) {
      NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
    }

    expect(values).toEqual([true, false]);
  });
});

it('counts the inactive app state as foreground', () => {
  AppState.currentState = 'active';
  const values = collectValues(services.appState);

  ['inactive', 'active', 'background'].forEach(emitAppState);

  expect(values).toEqual([true, false]);
});

describe('links', () => {
  const INVITE_URL = 'https://alongside.test/join#K7MQ4XRA';

  const setLaunchUrl = (url) => Linking.getLinkingURL.mockReturnValue(url);

  beforeEach(() => {
    AppState.currentState = 'background';
    Linking.clearInitialURL.mockImplementation(() => setLaunchUrl(null));
  });

  it('reports the launch URL once', () => {
    setLaunchUrl(INVITE_URL);

    const urls = collectValues(services.links);
    emitAppState('active');

    expect(urls).toEqual([INVITE_URL]);
  });

  it('reports a launch URL that is set after a headless start', () => {
    const urls = collectValues(services.links);

    setLaunchUrl(INVITE_URL);
    emitAppState('active');

    expect(urls).toEqual([INVITE_URL]);
  });

  it('reports a URL event', () => {
    const urls = collectValues(services.links);

    Linking.addEventListener.mock.lastCall[1]({ url: INVITE_URL });

    expect(urls).toEqual([INVITE_URL]);
  });
});

describe('backgroundTask', () => {
  it('runs the handler as the defined task', async () => {
    const handler = jest.fn();
    services.backgroundTask.setHandler(handler);

    const result = await defineTask.mock.lastCall[1]();

    expect(handler).toHaveBeenCalledTimes(1);
    expect(result).toBe(BackgroundTaskResult.Success);
  });

  it('registers the defined task with a 15-minute interval', async () => {
    services.backgroundTask.setHandler(jest.fn());

    await services.backgroundTask.registerTask();

    expect(registerTaskAsync).toHaveBeenCalledWith(
      defineTask.mock.lastCall[0],
      { minimumInterval: 15 },
    );
  });
});

it('stores a secret so that a locked phone can read it', async () => {
  await services.secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

describe('imageCache', () => {
  const source = {
    uri: 'https://alongside.test/card.jpg',
    headers: { Authorization: 'Bearer token' },
  };

  beforeEach(() => {
    jest.spyOn(Image, 'prefetch').mockClear().mockResolvedValue(true);
  });

  it('prefetches an image to disk with its headers', async () => {
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(null);

    await services.imageCache.prefetchImage(source);

    expect(Image.prefetch).toHaveBeenCalledWith(source.uri, {
      headers: source.headers,
      cachePolicy: 'disk',
    });
  });

  it('does not download a cached image again', async () => {
    jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue('/cache/card');

    await services.imageCache.prefetchImage(source);

    expect(Image.prefetch).not.toHaveBeenCalled();
  });
});

it.each([
  ['getPermission', 'camera', 'getCameraPermissionsAsync'],
  ['getPermission', 'microphone', 'getMicrophonePermissionsAsync'],
  ['requestPermission', 'camera', 'requestCameraPermissionsAsync'],
  ['requestPermission', 'microphone', 'requestMicrophonePermissionsAsync'],
])(
  'camera.%s(%s) returns the status from %s',
  async (methodName, device, libraryMethodName) => {
    jest
      .spyOn(Camera, libraryMethodName)
      .mockResolvedValueOnce({ status: 'denied' });

    expect(await services.camera[methodName](device)).toBe('denied');
  },
);
