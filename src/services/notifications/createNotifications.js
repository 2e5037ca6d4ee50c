import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import {
  buildCategories,
  buildChannels,
  buildNotification,
  buildTrigger,
  CHANNEL_IDS,
  summarizeNotification,
} from './payloads';
import { setEventHandler } from './setEventHandler';

const summarizeEntries = (entries) =>
  entries.map(({ notification }) => summarizeNotification(notification));

async function getSettings() {
  const [settings, isReminderChannelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(CHANNEL_IDS.reminder),
  ]);
  return {
    isAuthorized:
      settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    isReminderChannelBlocked,
    isExactTimingEnabled:
      settings.android.alarm === AndroidNotificationSetting.ENABLED,
  };
}

async function openSettings() {
  if (Platform.OS === 'ios') {
    await Linking.openSettings();
    return;
  }
  // The channel's page has no switch for the app's permission.
  const { isAuthorized, isReminderChannelBlocked } = await getSettings();
  await notifee.openNotificationSettings(
    isAuthorized && isReminderChannelBlocked ? CHANNEL_IDS.reminder : undefined,
  );
}

/** @returns {import('../types').Notifications} */
export function createNotifications() {
  let configuredLabels;

  return {
    async configureChannels(labels) {
      configuredLabels = labels;
      // Each call does nothing on the other platform.
      await notifee.createChannels(buildChannels(labels));
      await notifee.setNotificationCategories(buildCategories(labels));
    },
    getSettings,
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },
    openSettings,
    openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),
    async scheduleNotification(notification, timestamp) {
      const { isExactTimingEnabled } = await getSettings();
      await notifee.createTriggerNotification(
        buildNotification(notification, configuredLabels),
        buildTrigger(timestamp, isExactTimingEnabled),
      );
    },
    async displayNotification(notification) {
      await notifee.displayNotification(
        buildNotification(notification, configuredLabels),
      );
    },
    listScheduled: async () =>
      summarizeEntries(await notifee.getTriggerNotifications()),
    listDisplayed: async () =>
      summarizeEntries(await notifee.getDisplayedNotifications()),
    cancelNotification: (id) => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    setEventHandler,
  };
}
