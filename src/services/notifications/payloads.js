import {
  AlarmType,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { palettes } from '../../theme';

// Android cannot change the sound or importance of a channel that exists; that takes a new id.
export const CHANNEL_IDS = { reminder: 'reminders', update: 'updates' };

// iOS fixes the buttons per category, so each combination has its own.
const ACTION_COMBINATIONS = [
  ['oneHour', 'tomorrow'],
  ['oneHour'],
  ['tomorrow'],
];

// The drawable that plugins/withNotificationIcon.js adds.
const SMALL_ICON_NAME = 'notification_icon';

const buildCategoryId = (actions) =>
  ['snooze', ...[...actions].sort()].join('-');

// On Android, notifee parses the title and body as HTML.
const encodeText = (text) =>
  Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;

export function buildChannels(labels) {
  return Object.entries(CHANNEL_IDS).map(([kind, id]) => ({
    id,
    name: labels[kind],
    sound: 'default',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
  }));
}

export function buildCategories(labels) {
  return ACTION_COMBINATIONS.map((actions) => ({
    id: buildCategoryId(actions),
    actions: actions.map((id) => ({ id, title: labels[id] })),
  }));
}

function buildAndroidOptions({ kind, actions = [], isSilent }, labels) {
  return {
    channelId: CHANNEL_IDS[kind],
    smallIcon: SMALL_ICON_NAME,
    color: palettes.light.primary,
    visibility: AndroidVisibility.PRIVATE,
    showTimestamp: true,
    // Removes the notification after a press on an action, too.
    autoCancel: true,
    // Only this id opens the app.
    pressAction: { id: 'default' },
    ...(actions.length > 0 && {
      actions: actions.map((id) => ({
        title: labels[id],
        pressAction: { id },
      })),
    }),
    // The channel decides the sound, except in a group whose alerts are left to a summary.
    ...(isSilent && {
      groupId: 'silent',
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    }),
  };
}

function buildIosOptions({ actions = [], isSilent }) {
  return {
    ...(actions.length > 0 && { categoryId: buildCategoryId(actions) }),
    ...(!isSilent && { sound: 'default' }),
  };
}

/** @param {import('../types').AppNotification} notification */
export function buildNotification(notification, labels) {
  return {
    id: notification.id,
    title: encodeText(notification.title),
    body: encodeText(notification.body),
    data: notification.data,
    android: buildAndroidOptions(notification, labels),
    ios: buildIosOptions(notification),
  };
}

export function buildTrigger(timestamp, isExactTimingEnabled) {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // Without the permission, an exact alarm is dropped and no error is raised.
    alarmManager: {
      type: isExactTimingEnabled
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

export const summarizeNotification = ({ id, data = {} }) => ({ id, data });
