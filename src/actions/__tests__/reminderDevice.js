import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { buildStory, buildTeams, TEAM_ID } from '../../../testUtils/factories';
import { selectStretchSummary } from '../../selectors/stretches';
import { recordPrayer } from '../prayerEvents';
import { startStretch } from '../stretches';

/** Returns 'MM-DDTHH:mm' in UTC. */
const formatTime = ({ timestamp }) =>
  new Date(timestamp).toISOString().slice(5, 16);

function createHelpers(device) {
  const { appState, clock, createId, notifications } = device.services;
  return {
    getSummary: (teamId = TEAM_ID) =>
      device.select(selectStretchSummary, teamId),
    startStretch: (overrides) =>
      device.dispatch(
        startStretch({
          teamId: TEAM_ID,
          lengthDays: 3,
          cadence: 'daily',
          reminderTime: '08:00',
          ...overrides,
        }),
      ),
    recordPrayer: (overrides) =>
      device.dispatch(
        recordPrayer({
          id: createId(),
          teamId: TEAM_ID,
          storyId: 'story-1',
          ...overrides,
        }),
      ),
    async setNow(instant) {
      await clock.setNow(instant);
      await device.waitUntilIdle();
    },
    /** `arrange()` runs while the app is in the background. */
    async returnToForeground(arrange) {
      appState.setForeground(false);
      await arrange?.();
      appState.setForeground(true);
      await device.waitUntilIdle();
    },
    /** Starts the terminated app without screens, as the OS does to deliver `emitEvent()`. */
    async launchForEvent(emitEvent) {
      appState.setForeground(false);
      await Promise.all([device.launchApp(), emitEvent()]);
    },
    pressAction: (option) =>
      notifications.pressAction(notifications.getDisplayed()[0].id, option),
    pressNotification: () =>
      notifications.pressNotification(notifications.getDisplayed()[0].id),
    listScheduledTimes: () => notifications.getScheduled().map(formatTime),
    listDeliveredTimes: () => notifications.deliveries.map(formatTime),
  };
}

/** A launched test device of a sender with one team and one story, who allows notifications. */
export async function launchReminderDevice({
  permission = 'granted',
  ...options
} = {}) {
  const device = await launchTestDevice({
    teams: buildTeams(1),
    stories: [buildStory({ id: 'story-1' })],
    arrange: ({ services }) => services.notifications.setPermission(permission),
    ...options,
  });
  return Object.assign(device, createHelpers(device));
}
