import { getErrorMessage } from '../api/errors';
import { i18n } from '../i18n';
import { walkRequested } from '../reducers/notifications';
import { toastShown } from '../reducers/toast';
import { selectRefreshError } from '../selectors/cache';
import { selectIsWalkCached } from '../selectors/notifications';
import { selectToken } from '../selectors/session';

import { parseReminder } from './notificationContent';
import { reconcileReminders } from './reminders';
import { snoozeReminder } from './stretches';
import { refreshAllData } from './sync';

function requestWalk({ teamId, storyId }) {
  return async (dispatch, getState) => {
    const walk = storyId ? { teamId, storyId } : { teamId };
    if (!selectIsWalkCached(getState(), walk)) {
      await dispatch(refreshAllData());
    }
    if (selectIsWalkCached(getState(), walk)) {
      dispatch(walkRequested(walk));
    } else if (selectToken(getState())) {
      dispatch(
        toastShown({
          variant: 'info',
          title: i18n.t('notifications:walkUnavailableTitle'),
          message:
            getErrorMessage(selectRefreshError(getState())) ??
            i18n.t('notifications:walkUnavailableMessage'),
        }),
      );
    }
  };
}

/**
 * A snooze waits for no request, because iOS suspends the app 15 s after the action.
 * @param {import('../services/types').NotificationEvent} event
 */
export function handleNotificationEvent({ type, action, notification }) {
  return async (dispatch) => {
    if (type === 'press') {
      await dispatch(requestWalk(notification.data));
    } else if (type === 'action') {
      const { stretchId, timestamp } = parseReminder(notification);
      dispatch(
        snoozeReminder({
          stretchId,
          option: action,
          reminderTimestamp: timestamp,
        }),
      );
    }
    await dispatch(reconcileReminders());
  };
}
