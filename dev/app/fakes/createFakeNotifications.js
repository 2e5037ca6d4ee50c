import { createFakeNotificationSettings } from './createFakeNotificationSettings';

// The limit on Android; iOS allows 64.
const MAX_TRIGGER_COUNT = 50;

const KINDS = ['reminder', 'update'];

const summarizeNotification = ({ id, data }) => ({ id, data });

function validateNotification({ id, kind, title, body, data }) {
  if (!KINDS.includes(kind)) {
    throw new Error(`kind=${kind} is not one of ${KINDS}`);
  }
  for (const [key, value] of [
    ...Object.entries({ id, title, body }),
    ...Object.entries(data),
  ]) {
    if (typeof value !== 'string') {
      throw new Error(`${key}=${value} must be a string`);
    }
  }
}

/** Call `deliverDueNotifications` whenever `clock` changes. */
export function createFakeNotifications({ clock, appState, platform }) {
  const { isKindAllowed, ...settingsMethods } =
    createFakeNotificationSettings(platform);
  const scheduledById = new Map();
  const displayedById = new Map();
  const deliveries = [];
  let channelLabels = null;
  let eventHandler = null;
  let deliveryDelayMs = 0;
  let lastCheckedAt = clock.getNow();

  const getScheduled = () =>
    [...scheduledById.values()].sort((a, b) => a.timestamp - b.timestamp);
  const getDisplayed = () => [...displayedById.values()];

  function assertDisplayable(notification) {
    if (!channelLabels) {
      throw new Error('configureChannels must precede any notification');
    }
    validateNotification(notification);
  }

  async function emitEvent(event, notification) {
    await eventHandler?.({
      ...event,
      notification: summarizeNotification(notification),
    });
  }

  async function deliverNotification(notification, deliveredAt) {
    if (!isKindAllowed(notification.kind)) {
      return;
    }
    displayedById.set(notification.id, notification);
    deliveries.push({ ...notification, deliveredAt });
    // iOS runs no JavaScript for a delivery in the background.
    if (platform === 'android' || appState.isForeground()) {
      await emitEvent({ type: 'delivered' }, notification);
    }
  }

  async function deliverDueNotifications() {
    const previousCheckedAt = lastCheckedAt;
    lastCheckedAt = clock.getNow();
    const dueNotifications = getScheduled().filter(
      ({ timestamp }) => timestamp + deliveryDelayMs <= lastCheckedAt,
    );
    dueNotifications.forEach(({ id }) => scheduledById.delete(id));
    await Promise.all(
      dueNotifications.map((notification) =>
        deliverNotification(
          notification,
          Math.max(notification.timestamp + deliveryDelayMs, previousCheckedAt),
        ),
      ),
    );
  }

  function dismissNotification(id) {
    const notification = displayedById.get(id);
    if (!notification) {
      throw new Error(`No displayed notification has id=${id}`);
    }
    displayedById.delete(id);
    return notification;
  }

  return {
    ...settingsMethods,
    async configureChannels(labels) {
      channelLabels = labels;
    },
    async scheduleNotification(notification, timestamp) {
      assertDisplayable(notification);
      if (!(timestamp > clock.getNow())) {
        throw new Error(`timestamp=${timestamp} is not in the future`);
      }
      if (
        !scheduledById.has(notification.id) &&
        scheduledById.size >= MAX_TRIGGER_COUNT
      ) {
        throw new Error(
          `id=${notification.id} exceeds MAX_TRIGGER_COUNT=${MAX_TRIGGER_COUNT}`,
        );
      }
      scheduledById.set(notification.id, { ...notification, timestamp });
    },
    async displayNotification(notification) {
      assertDisplayable(notification);
      // Like the OS, resolves without waiting for the handler of the delivered event.
      deliverNotification(notification, clock.getNow());
    },
    listScheduled: async () => getScheduled().map(summarizeNotification),
    listDisplayed: async () => getDisplayed().map(summarizeNotification),
    async cancelNotification(id) {
      scheduledById.delete(id);
      displayedById.delete(id);
    },
    async cancelAllNotifications() {
      scheduledById.clear();
      displayedById.clear();
    },
    setEventHandler(handler) {
      eventHandler = handler;
    },

    /** Every notification shown, with `deliveredAt` and, if it was scheduled, `timestamp`. */
    deliveries,
    getScheduled,
    getDisplayed,
    getChannelLabels: () => channelLabels,
    restoreNotifications({ scheduled, displayed }) {
      scheduled.forEach((entry) => scheduledById.set(entry.id, entry));
      displayed.forEach((entry) => displayedById.set(entry.id, entry));
    },
    deliverDueNotifications,
    setDeliveryDelay(delayMs) {
      deliveryDelayMs = delayMs;
    },
    dismissNotification,
    async pressNotification(id) {
      await emitEvent({ type: 'press' }, dismissNotification(id));
    },
    async pressAction(id, action) {
      const notification = dismissNotification(id);
      if (!notification.actions?.includes(action)) {
        throw new Error(`Notification id=${id} has no action=${action}`);
      }
      await emitEvent({ type: 'action', action }, notification);
    },
  };
}
