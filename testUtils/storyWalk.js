import { act } from '@testing-library/react-native';

import { refreshAllData } from '../src/actions/sync';

import { buildStory, buildTeam } from './factories';
import { pressControl, renderApp } from './renderApp';

export const TEAM_COVER_NAME = /^Highland Clinic/;
export const NOTE = 'Praying for the clinic';

export const STARTERS = ['First', 'Second', 'Third'].map((ordinal, order) =>
  buildStory({
    order,
    title: `${ordinal} story`,
    steps: [`${ordinal} story, step 1`, `${ordinal} story, step 2`],
    prayerPrompt: `${ordinal} story, prayer`,
  }),
);

export function buildUpdate(overrides) {
  return buildStory({
    id: 'update-1',
    kind: 'update',
    order: null,
    title: 'The roof is on',
    steps: ['The fridge came too.'],
    publishedAt: '2027-02-28T12:00:00Z',
    ...overrides,
  });
}

/** Renders Covers for a sender of one team. `permission` is that of notifications. */
export async function renderCovers({
  permission = 'granted',
  ...options
} = {}) {
  const device = await renderApp({
    teams: [buildTeam()],
    stories: STARTERS,
    arrange: ({ services }) => services.notifications.setPermission(permission),
    ...options,
  });
  await act(device.waitUntilIdle);
  return device;
}

/** `story` is the one that the cover opens. */
export async function openPrayerStep(story = STARTERS[0]) {
  await pressControl(TEAM_COVER_NAME);
  for (let stepIndex = 0; stepIndex < story.steps.length; stepIndex += 1) {
    await pressControl('Next');
  }
}

/** Runs `changeDevice`, then the routines that it starts. */
export function actUntilIdle(device, changeDevice) {
  return act(async () => {
    await changeDevice();
    await device.waitUntilIdle();
  });
}

export function refreshWithServerData(device, serverData) {
  Object.assign(device.serverData, serverData);
  return actUntilIdle(device, () => device.store.dispatch(refreshAllData()));
}
