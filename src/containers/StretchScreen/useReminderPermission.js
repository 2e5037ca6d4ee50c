import { useSelector } from 'react-redux';

import {
  selectHasRequestedPermission,
  selectNotificationSettings,
} from '../../selectors/notifications';

/**
 * Reads as granted until the settings are known, so that no banner flashes at launch.
 * @returns {'granted' | 'notRequested' | 'denied' | 'channelBlocked'}
 */
export function useReminderPermission() {
  const settings = useSelector(selectNotificationSettings);
  const hasRequestedPermission = useSelector(selectHasRequestedPermission);

  if (settings?.isAuthorized === false) {
    return hasRequestedPermission ? 'denied' : 'notRequested';
  }
  return settings?.isReminderChannelBlocked ? 'channelBlocked' : 'granted';
}
