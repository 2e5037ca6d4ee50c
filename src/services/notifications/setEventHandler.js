import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { summarizeNotification } from './payloads';

const EVENT_TYPES = {
  [EventType.PRESS]: 'press',
  [EventType.ACTION_PRESS]: 'action',
  [EventType.DELIVERED]: 'delivered',
};

const DUPLICATE_PRESS_WINDOW_MS = 10_000;

/** @type {import('../types').Notifications['setEventHandler']} */
export function setEventHandler(handler) {
  let lastPress = null;

  // Android can report the press that starts the app as an event and as the initial notification.
  const isDuplicatePress = (id) =>
    lastPress?.id === id &&
    Date.now() - lastPress.timestamp < DUPLICATE_PRESS_WINDOW_MS;

  async function handleEvent({ type, detail: { notification, pressAction } }) {
    if (!(type in EVENT_TYPES)) {
      return;
    }
    if (type === EventType.PRESS) {
      if (isDuplicatePress(notification.id)) {
        return;
      }
      lastPress = { id: notification.id, timestamp: Date.now() };
    }
    await handler({
      type: EVENT_TYPES[type],
      ...(type === EventType.ACTION_PRESS && { action: pressAction.id }),
      notification: summarizeNotification(notification),
    });
  }

  async function handleInitialNotification() {
    const detail = await notifee.getInitialNotification();
    // A launch from the recent apps list repeats an old notification, without `pressAction`.
    if (detail?.pressAction?.id === 'default') {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that starts the app as an ordinary event.
  if (Platform.OS === 'android') {
    handleInitialNotification();
  }
}
