import { act } from '@testing-library/react-native';

import {
  buildPrayerEvent,
  buildStory,
  buildStretch,
  buildTeam,
} from './factories';
import { enterText, pressControl, renderApp } from './renderApp';

export const buildPrayerEvents = (localDates) =>
  localDates.map((localDate) => buildPrayerEvent({ localDate }));

/** Renders the app of a sender with one team and one story, who by default allows notifications. */
export function renderSenderApp({ permission = 'granted', ...options } = {}) {
  return renderApp({
    teams: [buildTeam()],
    stories: [buildStory({ id: 'story-1' })],
    arrange: ({ services }) => services.notifications.setPermission(permission),
    ...options,
  });
}

export async function renderStretchSetup(options) {
  const device = await renderSenderApp(options);
  await pressControl(/^Start a stretch for/);
  return device;
}

/** By default the stretch is daily at 08:00, from Monday 1 March to Sunday 7 March. */
export async function renderActiveStretch(options) {
  const device = await renderSenderApp({
    stretches: [buildStretch()],
    ...options,
  });
  await pressControl(/^Your stretch for/);
  return device;
}

/** Runs `change` between the device's pending routines and the ones that it causes. */
export function changeDevice(device, change) {
  return act(async () => {
    await device.waitUntilIdle();
    await change(device.services);
    await device.waitUntilIdle();
  });
}

export const setNow = (device, instant) =>
  changeDevice(device, ({ clock }) => clock.setNow(instant));

/** `fieldLabel` names both the row that opens the time picker and the picker. */
export async function pickTime(fieldLabel, time) {
  await pressControl(new RegExp(`^${fieldLabel}`));
  await enterText(fieldLabel, time);
  await pressControl('Done');
}
