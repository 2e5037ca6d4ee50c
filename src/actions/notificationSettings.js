import { i18n } from '../i18n';
import { foregroundChanged } from '../reducers/device';
import { permissionRequested, settingsRead } from '../reducers/notifications';
import {
  selectHasRequestedPermission,
  selectNotificationSettings,
} from '../selectors/notifications';

/** Idempotent. It must precede any notification, also in a process that has no screens. */
export function configureChannels() {
  return (dispatch, getState, { notifications }) =>
    notifications.configureChannels(
      i18n.t('notifications:labels', { returnObjects: true }),
    );
}

function readNotificationSettings() {
  return async (dispatch, getState, { notifications }) => {
    dispatch(settingsRead(await notifications.getSettings()));
  };
}

/** Shows the system prompt, and resolves once the store has the answer. */
export function requestNotificationPermission() {
  return async (dispatch, getState, { notifications }) => {
    await notifications.requestPermission();
    // In the other order, a granted permission would briefly read as denied.
    await dispatch(readNotificationSettings());
    dispatch(permissionRequested());
  };
}

/** Asks for permission if the system prompt can still help, and otherwise opens the settings. */
export function enableNotifications() {
  return (dispatch, getState, { notifications }) =>
    selectHasRequestedPermission(getState()) ||
    selectNotificationSettings(getState())?.isAuthorized
      ? notifications.openSettings()
      : dispatch(requestNotificationPermission());
}

export function addNotificationSettingsListeners(startListening) {
  startListening({
    actionCreator: foregroundChanged,
    async effect({ payload: isForeground }, { dispatch }) {
      if (isForeground) {
        await dispatch(readNotificationSettings());
      }
    },
  });
}
