import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { setEventHandler } from '../notifications/setEventHandler';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const SUMMARY = { id: 'reminder-1', data: { teamId: 'team-1' } };
const REMINDER = { ...SUMMARY, title: 'Clinic team' };
const PRESS_DETAIL = { notification: REMINDER, pressAction: { id: 'default' } };

async function registerEventHandler(initialNotification = null) {
  const handler = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  setEventHandler(handler);
  await notifee.getInitialNotification();
  return {
    handler,
    emitForegroundEvent: notifee.onForegroundEvent.mock.lastCall[0],
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.lastCall[0],
  };
}

it('reports a background action', async () => {
  const { handler, emitBackgroundEvent } = await registerEventHandler();

  await emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification: REMINDER, pressAction: { id: 'oneHour' } },
  });

  expect(handler).toHaveBeenCalledWith({
    type: 'action',
    action: 'oneHour',
    notification: SUMMARY,
  });
});

it('reads the initial notification on Android only', async () => {
  const { handler } = await registerEventHandler(PRESS_DETAIL);

  expect(handler).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

it('reports a cold-start press once when it is also an event', async () => {
  const { handler, emitForegroundEvent } =
    await registerEventHandler(PRESS_DETAIL);

  await emitForegroundEvent({ type: EventType.PRESS, detail: PRESS_DETAIL });

  expect(handler.mock.calls).toEqual([
    [{ type: 'press', notification: SUMMARY }],
  ]);
});

it.each([
  ['no press action', undefined],
  ['a snooze action', { id: 'oneHour' }],
])(
  'ignores an initial notification with %s',
  async (description, pressAction) => {
    const { handler } = await registerEventHandler({
      notification: REMINDER,
      pressAction,
    });

    expect(handler).not.toHaveBeenCalled();
  },
);

it('ignores an event that has no notification', async () => {
  const { handler, emitForegroundEvent } = await registerEventHandler();

  await emitForegroundEvent({
    type: EventType.APP_BLOCKED,
    detail: { blocked: true },
  });

  expect(handler).not.toHaveBeenCalled();
});
