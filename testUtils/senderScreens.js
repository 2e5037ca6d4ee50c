import { act, screen } from '@testing-library/react-native';

import { buildStory, buildStretch, buildTeam } from './factories';
import { pressControl, renderApp } from './renderApp';

export const TEAM_COVER_NAME = /^Highland Clinic/;
export const EMPTY_COVERS_TITLE = 'Ask your goer for an invite code';

export const STARTERS = ['First', 'Second', 'Third'].map((ordinal, order) =>
  buildStory({
    order,
    title: `${ordinal} story`,
    steps: [`${ordinal} story, step 1`, `${ordinal} story, step 2`],
    prayerPrompt: `${ordinal} story, prayer`,
  }),
);

export const findTeamCover = () =>
  screen.findByRole('button', { name: TEAM_COVER_NAME });

/** Renders Covers for a sender of one team with STARTERS. `permission` is that of notifications. */
export async function renderSenderApp({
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

/** Presses Next through the open walk of `story`. */
export async function advanceToPrayerStep(story = STARTERS[0]) {
  for (let stepIndex = 0; stepIndex < story.steps.length; stepIndex += 1) {
    await pressControl('Next');
  }
}

/** `story` is the one that the cover opens. */
export async function openPrayerStep(story) {
  await pressControl(TEAM_COVER_NAME);
  await advanceToPrayerStep(story);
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
