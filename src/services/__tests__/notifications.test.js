import notifee, {
  AlarmType,
  AndroidGroupAlertBehavior,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';

import { NOW } from '../../../testUtils/factories';
import { createNotifications } from '../notifications/createNotifications';

// Only the native module is replaced, so every payload passes through notifee's validators.
jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'createChannels',
    'createTriggerNotification',
    'displayNotification',
    'getDisplayedNotifications',
    'getNotificationSettings',
    'getTriggerNotifications',
    'isChannelBlocked',
    'openNotificationSettings',
    'setNotificationCategories',
  ];
  require('react-native').NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    removeListeners: () => {},
    ...Object.fromEntries(
      methodNames.map((name) => [name, jest.fn(async () => {})]),
    ),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;

const LABELS = {
  reminder: 'Reminders',
  update: 'Updates',
  oneHour: 'Snooze 1 hour',
  tomorrow: 'Tomorrow',
};
const SUMMARY = { id: 'reminder-1', data: { teamId: 'team-1' } };
const REMINDER = {
  ...SUMMARY,
  kind: 'reminder',
  title: 'Clinic team',
  body: 'A moment to pray',
};
const FUTURE_TIMESTAMP = Date.parse(NOW) + 3_600_000;

function setNativeSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  isAlarmAllowed = true,
  isChannelBlocked = false,
}) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm: Number(isAlarmAllowed) },
  });
  nativeModule.isChannelBlocked.mockResolvedValue(isChannelBlocked);
}

let notifications;

async function scheduleReminder(overrides) {
  await notifications.scheduleNotification(
    { ...REMINDER, ...overrides },
    FUTURE_TIMESTAMP,
  );
  const [payload, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  return { payload, trigger };
}

function getActionTitles({ android, ios }) {
  if (Platform.OS === 'android') {
    return android.actions?.map(({ title }) => title) ?? [];
  }
  const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
  const category = categories.find(({ id }) => id === ios.categoryId);
  return category?.actions.map(({ title }) => title) ?? [];
}

const isAudible = ({ android, ios }) =>
  Platform.OS === 'android'
    ? android.groupAlertBehavior === AndroidGroupAlertBehavior.ALL
    : 'sound' in ios;

beforeEach(async () => {
  jest.clearAllMocks();
  setNativeSettings({});
  notifications = createNotifications();
  await notifications.configureChannels(LABELS);
});

describe('scheduleNotification', () => {
  it('creates a trigger that does not repeat', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger).toMatchObject({
      timestamp: FUTURE_TIMESTAMP,
      repeatFrequency: -1,
    });
  });

  it('uses an exact alarm when exact alarms are allowed', async () => {
    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(
      AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
    );
  });

  it('uses an inexact alarm when Android denies exact alarms', async () => {
    setNativeSettings({ isAlarmAllowed: false });

    const { trigger } = await scheduleReminder();

    expect(trigger.alarmManager.type).toBe(
      Platform.select({
        android: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        ios: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
      }),
    );
  });

  it('rejects a past timestamp', async () => {
    await expect(
      notifications.scheduleNotification(REMINDER, 1),
    ).rejects.toThrow('must be in the future');
  });

  it('sets the presentation options of the platform', async () => {
    const { payload } = await scheduleReminder();

    expect(payload[Platform.OS]).toMatchObject(
      Platform.select({
        android: {
          channelId: 'reminders',
          smallIcon: 'notification_icon',
          visibility: AndroidVisibility.PRIVATE,
          pressAction: { id: 'default', launchActivity: 'default' },
        },
        ios: {
          sound: 'default',
          foregroundPresentationOptions: { banner: true },
        },
      }),
    );
  });

  it.each([[[]], [['oneHour']], [['tomorrow']], [['oneHour', 'tomorrow']]])(
    'offers exactly the actions %j',
    async (actions) => {
      const { payload } = await scheduleReminder({ actions });

      expect(getActionTitles(payload)).toEqual(
        actions.map((action) => LABELS[action]),
      );
    },
  );

  it.each([false, true])('applies isSilent=%s', async (isSilent) => {
    const { payload } = await scheduleReminder({ isSilent });

    expect(isAudible(payload)).toBe(!isSilent);
  });

  it('escapes markup only where the text is parsed as HTML', async () => {
    const { payload } = await scheduleReminder({ title: '<b>Ann & Jo' });

    expect(payload.title).toBe(
      Platform.select({ android: '&lt;b&gt;Ann &amp; Jo', ios: '<b>Ann & Jo' }),
    );
  });
});

it('creates audible channels', async () => {
  const createChannels = jest.spyOn(notifee, 'createChannels');

  await notifications.configureChannels(LABELS);

  expect(createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'reminders', name: 'Reminders', sound: 'default' },
    { id: 'updates', name: 'Updates', sound: 'default' },
  ]);
});

it('displays an update on the update channel', async () => {
  const displayNotification = jest.spyOn(notifee, 'displayNotification');

  await notifications.displayNotification({ ...REMINDER, kind: 'update' });

  expect(displayNotification.mock.lastCall).toMatchObject([
    { ...SUMMARY, android: { channelId: 'updates' } },
  ]);
});

it.each([
  ['listScheduled', 'getTriggerNotifications'],
  ['listDisplayed', 'getDisplayedNotifications'],
])(
  '%s returns the id and data from %s',
  async (methodName, nativeMethodName) => {
    nativeModule[nativeMethodName].mockResolvedValue([
      { notification: REMINDER },
    ]);

    expect(await notifications[methodName]()).toEqual([SUMMARY]);
  },
);

describe('settings', () => {
  it.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps status %s to isAuthorized=%s', async (statusName, isAuthorized) => {
    setNativeSettings({ authorizationStatus: AuthorizationStatus[statusName] });

    expect(await notifications.getSettings()).toMatchObject({ isAuthorized });
  });

  it('opens the blocked channel on Android and the app settings on iOS', async () => {
    setNativeSettings({ isChannelBlocked: true });

    await notifications.openSettings();

    expect(nativeModule.openNotificationSettings.mock.calls).toEqual(
      Platform.select({ android: [['reminders']], ios: [] }),
    );
    expect(Linking.openSettings).toHaveBeenCalledTimes(
      Platform.select({ android: 0, ios: 1 }),
    );
  });
});
