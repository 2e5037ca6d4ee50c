// Events from outside the app, for tests that render it.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { refreshAllData } from '../src/actions/sync';

const SETTLE_STEP_MS = 500;

/** Runs `changeDevice(services)` between the pending routines and the ones that it starts. */
export function actUntilIdle(device, changeDevice) {
  return act(async () => {
    await device.waitUntilIdle();
    await changeDevice(device.services);
    await device.waitUntilIdle();
  });
}

export const advanceTimers = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets responses arrive and transitions end. Call it before asserting that nothing happened. */
export async function waitUntilSettled() {
  await advanceTimers(SETTLE_STEP_MS);
  // The render that ends the first step can start another timer.
  await advanceTimers(SETTLE_STEP_MS);
}

export const setNow = (device, instant) =>
  actUntilIdle(device, ({ clock }) => clock.setNow(instant));

export const setOnline = (device, isOnline) =>
  act(() => device.setOnline(isOnline));

export const emitLiveUpdate = (device, topic) =>
  actUntilIdle(device, () => device.emitLiveUpdate(topic));

export const openLink = ({ services }, url) =>
  act(async () => services.links.emitUrl(url));

export const pressHardwareBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

export function refreshWithServerData(device, serverData) {
  Object.assign(device.serverData, serverData);
  return act(() => device.dispatch(refreshAllData()));
}
