import { createFakePermission } from './createFakePermission';

/** The permission and settings methods of the notifications service. */
export function createFakeNotificationSettings(platform) {
  const permission = createFakePermission();
  const openedSettings = [];
  let isReminderChannelBlocked = false;
  // Android 14 denies exact alarms to a new installation.
  let isExactTimingEnabled = platform === 'ios';

  const isAuthorized = () => permission.status === 'granted';

  return {
    getSettings: async () => ({
      isAuthorized: isAuthorized(),
      isReminderChannelBlocked,
      isExactTimingEnabled,
    }),
    async requestPermission() {
      permission.requestStatus();
    },
    async openSettings() {
      openedSettings.push('notifications');
    },
    async openExactTimingSettings() {
      openedSettings.push('exactTiming');
    },

    openedSettings,
    isKindAllowed: (kind) =>
      isAuthorized() && !(kind === 'reminder' && isReminderChannelBlocked),
    getPermission: () => permission.status,
    getPermissionRequestCount: () => permission.requestCount,
    /** @param {import('../../../src/services/types').PermissionStatus} status */
    setPermission(status) {
      permission.status = status;
    },
    setPermissionResponse(status) {
      permission.response = status;
    },
    setReminderChannelBlocked(isBlocked) {
      isReminderChannelBlocked = isBlocked;
    },
    setExactTimingEnabled(isEnabled) {
      isExactTimingEnabled = isEnabled;
    },
  };
}
