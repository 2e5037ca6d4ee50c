import { callEndpoint } from '../api/callEndpoint';
import { api } from '../api/generated/endpoints';
import { i18n } from '../i18n';
import { cacheUpdated } from '../reducers/cache';
import { pendingEventsLoaded } from '../reducers/pendingEvents';
import {
  revocationStarted,
  sessionEnded,
  sessionReadFailed,
  sessionRejected,
  sessionStarted,
} from '../reducers/session';
import { toastShown } from '../reducers/toast';
import {
  selectIsDeletionRequested,
  selectIsRevoking,
  selectProfile,
  selectUserId,
} from '../selectors/session';

import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
} from './credentialStorage';
import {
  deleteAllPendingEvents,
  readPendingEvents,
} from './pendingEventStorage';
import { rehydrateUnreadSlices, reportStorageError } from './persistence';

// Someone who must clear their phone quickly does not wait for a slow connection.
const REVOCATION_TIMEOUT_MS = 2000;

/** Queued prayers load first, so that no screen or reminder is computed without them. */
function activateSession(credentials) {
  return async (dispatch, getState, { crashReporter, storage }) => {
    try {
      dispatch(
        pendingEventsLoaded(
          await readPendingEvents(storage, credentials.userId),
        ),
      );
    } catch (error) {
      // The sync routine reads them again.
      crashReporter.recordError(error);
    }
    dispatch(sessionStarted(credentials));
  };
}

/** Removes the session and the user's data from the phone, except their unsent prayers. */
export function endSession() {
  return (dispatch, getState, services) =>
    services.locks.session.runExclusive(async () => {
      dispatch(sessionEnded());
      dispatch(api.util.resetApiState());
      const removals = [
        deleteCredentials(services),
        services.sliceStorage.removeUnreadItems(),
        services.flushPersistedState(),
        services.notifications.cancelAllNotifications(),
        services.backgroundTask.unregisterTask(),
        services.draftFiles.deleteAllFiles(),
        services.imageCache.clearImages(),
      ];
      await Promise.all(
        removals.map((removal) =>
          removal.catch(services.crashReporter.recordError),
        ),
      );
    });
}

export function restoreSession() {
  return async (dispatch, getState, services) => {
    const sliceReadError = await dispatch(rehydrateUnreadSlices());
    let credentials;
    try {
      credentials = await readCredentials(services);
    } catch {
      // The keychain is locked until the first unlock after a reboot. That is not a sign-out.
      dispatch(sessionReadFailed());
      return;
    }
    if (!credentials) {
      await dispatch(endSession());
      return;
    }
    const cachedProfile = selectProfile(getState());
    if (cachedProfile && cachedProfile.id !== credentials.userId) {
      dispatch(sessionEnded());
    }
    if (sliceReadError) {
      dispatch(reportStorageError(sliceReadError));
    }
    await dispatch(activateSession(credentials));
  };
}

/** @param {import('../api/generated/types').SignInResponse} response */
export function startSession({ token, profile }) {
  return (dispatch, getState, services) =>
    services.locks.session.runExclusive(async () => {
      const credentials = { token, userId: profile.id };
      // If the write fails, the session lasts until the app closes.
      await writeCredentials(services, credentials).catch(
        services.crashReporter.recordError,
      );
      dispatch(
        cacheUpdated(
          profile.hasMembershipHistory ? { profile } : { profile, teams: [] },
        ),
      );
      await dispatch(activateSession(credentials));
    });
}

/** Ends the session on this phone and discards the user's unsent prayers. */
export function eraseLocalAccount(userId) {
  return async (dispatch, getState, { crashReporter, storage }) => {
    await dispatch(endSession());
    await deleteAllPendingEvents(storage, userId).catch(
      crashReporter.recordError,
    );
  };
}

export function signOut() {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    dispatch(revocationStarted());
    const revocation = dispatch(
      callEndpoint(api.endpoints.revokeCurrentSession),
    );
    const timeoutId = setTimeout(revocation.abort, REVOCATION_TIMEOUT_MS);
    await revocation;
    clearTimeout(timeoutId);
    await dispatch(eraseLocalAccount(userId));
  };
}

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: sessionRejected,
    async effect(action, { dispatch, getState }) {
      // Other requests get 401 as soon as the server revokes the session, before it answers.
      if (selectIsRevoking(getState())) {
        return;
      }
      // After a deletion whose response was lost, the account cannot return for its unsent prayers.
      await dispatch(
        selectIsDeletionRequested(getState())
          ? eraseLocalAccount(selectUserId(getState()))
          : endSession(),
      );
      dispatch(
        toastShown({
          variant: 'info',
          title: i18n.t('errors:sessionRejectedTitle'),
          message: i18n.t('errors:sessionRejectedMessage'),
        }),
      );
    },
  });
}
