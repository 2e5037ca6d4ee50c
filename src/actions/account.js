import { callEndpoint } from '../api/callEndpoint';
import { api } from '../api/generated/endpoints';
import { uploadMedia } from '../api/uploadMedia';
import { deletionRequested } from '../reducers/profile';
import {
  revocationFailed,
  revocationStarted,
  sessionRejected,
} from '../reducers/session';
import { selectUserId } from '../selectors/session';

import { eraseLocalAccount } from './session';

function updateProfile(profileUpdate) {
  return callEndpoint(api.endpoints.updateProfile, { profileUpdate });
}

/**
 * `photo` is the LocalMedia of a new avatar, null to remove the avatar, or undefined to keep it.
 * `signal` aborts the upload.
 */
export function saveProfile({ displayName, photo, signal }) {
  return async (dispatch) => {
    if (!photo) {
      return dispatch(updateProfile({ displayName, avatarKey: photo }));
    }
    const { uri, mimeType } = photo;
    const { data, error } = await dispatch(
      uploadMedia({ purpose: 'avatar', uri, mimeType, signal }),
    );
    return error
      ? { error }
      : dispatch(updateProfile({ displayName, avatarKey: data.key }));
  };
}

export function deleteAccount() {
  return async (dispatch, getState, { flushPersistedState }) => {
    const userId = selectUserId(getState());
    dispatch(deletionRequested());
    dispatch(revocationStarted());
    await flushPersistedState();
    const { error } = await dispatch(callEndpoint(api.endpoints.deleteAccount));
    if (!error) {
      await dispatch(eraseLocalAccount(userId));
      return {};
    }
    dispatch(revocationFailed());
    // The listener ignored this 401 while the revocation was in progress.
    if (error.status === 401) {
      dispatch(sessionRejected());
    }
    return { error };
  };
}
