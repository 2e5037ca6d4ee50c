import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addFakeViews } from '../dev/app/fakes/addFakeViews';
import { App } from '../src/App';

import { createTestDevice } from './createTestDevice';
import { waitUntilSettled } from './deviceEvents';

export async function mountApp({ services, store }) {
  render(<App services={addFakeViews(services)} store={store} />);
  // Fonts load asynchronously.
  await act(async () => {});
}

/**
 * Launches the whole app on a `createTestDevice(options)` and renders it. `arrange(device)` runs
 * before the launch, to set API handlers and the state of the fakes.
 */
export async function renderApp({ arrange, ...options } = {}) {
  const device = await createTestDevice({ platform: Platform.OS, ...options });
  await arrange?.(device);
  await device.launchApp();
  await mountApp(device);
  return device;
}

/** Closes the app and starts it cold. `arrange()` runs while it is closed. */
export async function reopenApp(device, arrange) {
  screen.unmount();
  await device.terminateApp();
  await arrange?.();
  await device.launchApp();
  await mountApp(device);
}

/** Waits for the control with the accessible `name`, and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export async function enableSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', true));
}

/** Presses a row of an ActionSheet, and waits until the closed sheet has run its action. */
export async function chooseSheetAction(name) {
  await pressControl(name);
  await waitUntilSettled();
}

/** `fieldLabel` names both the row that opens the time picker and the picker. */
export async function pickTime(fieldLabel, time) {
  await pressControl(new RegExp(`^${fieldLabel}`));
  await enterText(fieldLabel, time);
  await pressControl('Done');
}

function buildTabQuery(title) {
  // iOS has no tab role; React Navigation puts the word in the label instead.
  return Platform.OS === 'ios'
    ? ['button', { name: new RegExp(`^${title}, tab`) }]
    : ['tab', { name: title }];
}

export const findTab = (title) => screen.findByRole(...buildTabQuery(title));

export const queryTab = (title) => screen.queryByRole(...buildTabQuery(title));

export function openTab(title) {
  const [role, { name }] = buildTabQuery(title);
  return pressControl(name, role);
}
