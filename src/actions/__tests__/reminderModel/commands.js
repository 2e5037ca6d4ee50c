// Each command applies one step of a history to the app and to the oracles.
import {
  changeReminderTime,
  endStretch,
  snoozeReminder,
} from '../../stretches';

import { TICK_MS } from './wallClock';

const formatTimeOfDay = (timeOfDay) =>
  new Date(timeOfDay * TICK_MS).toISOString().slice(11, 16);

const getStretchId = (device, teamId) => device.getSummary(teamId)?.stretch.id;

function advanceClock({ device, oracles }, { tickCount, delayTicks }) {
  oracles.forEach((oracle) => oracle.advanceTime({ tickCount, delayTicks }));
  device.services.notifications.setDeliveryDelay(delayTicks * TICK_MS);
  return device.services.clock.advanceBy(tickCount * TICK_MS);
}

export const commands = {
  advanceClock,

  startStretch(
    { device, oracles },
    { teamId, lengthDays, cadence, timeOfDay },
  ) {
    oracles.get(teamId).startStretch({ lengthDays, cadence, timeOfDay });
    const reminderTime = formatTimeOfDay(timeOfDay);
    return device.startStretch({ teamId, lengthDays, cadence, reminderTime });
  },

  endStretch({ device, oracles }, { teamId }) {
    oracles.get(teamId).endStretch();
    return device.dispatch(endStretch(getStretchId(device, teamId)));
  },

  recordPrayer({ device, oracles }, { teamId }) {
    oracles.get(teamId).recordPrayer();
    return device.recordPrayer({ teamId });
  },

  snoozeInApp({ device, oracles }, { teamId, option }) {
    oracles.get(teamId).snoozeToday(option);
    const stretchId = getStretchId(device, teamId);
    return device.dispatch(snoozeReminder({ stretchId, option }));
  },

  async snoozeNotification({ device, oracles }, { option }) {
    const { notifications } = device.services;
    const notification = notifications
      .getDisplayed()
      .find(({ actions }) => actions.includes(option));
    if (notification) {
      oracles
        .get(notification.data.teamId)
        .snoozeReminder(option, notification.timestamp / TICK_MS);
      await notifications.pressAction(notification.id, option);
    }
  },

  changeReminderTime({ device, oracles }, { teamId, timeOfDay }) {
    oracles.get(teamId).changeReminderTime(timeOfDay);
    return device.dispatch(
      changeReminderTime({
        stretchId: getStretchId(device, teamId),
        reminderTime: formatTimeOfDay(timeOfDay),
      }),
    );
  },

  changeTimeZone({ device, oracles }, { timeZone }) {
    oracles.forEach((oracle) => oracle.changeTimeZone(timeZone));
    return device.services.clock.setTimeZone(timeZone);
  },

  toggleNetwork({ device }) {
    const { network } = device.services;
    network.setOnline(!network.isOnline());
  },

  async restartApp(context, closedPeriod) {
    await context.device.terminateApp();
    await advanceClock(context, closedPeriod);
    await context.device.launchApp();
  },
};
