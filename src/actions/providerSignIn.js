import { api } from '../api/generated/endpoints';
import { appleDisplayNameReceived } from '../reducers/signIn';
import { selectAppleDisplayName } from '../selectors/signIn';

import { requestSession } from './signIn';

// A failed prompt gets the same advice as a token that the server refuses.
const PROMPT_ERROR = { data: { code: 'id_token_invalid' } };

/** Resolves to `{ credential }` or `{ error }`. Both are empty when the user cancels. */
function requestCredential(provider) {
  return async (dispatch, getState, { crashReporter, identity }) => {
    try {
      return { credential: await identity.requestCredential(provider) };
    } catch (error) {
      crashReporter.recordError(error);
      return { error: PROMPT_ERROR };
    }
  };
}

function sendCredential(providerCredential) {
  return requestSession(api.endpoints.signInWithProvider, {
    providerCredential,
  });
}

export function signInWithApple() {
  return async (dispatch, getState) => {
    const { credential, error } = await dispatch(requestCredential('apple'));
    if (!credential) {
      return { error };
    }
    if (credential.displayName) {
      dispatch(appleDisplayNameReceived(credential.displayName));
    }
    const displayName = selectAppleDisplayName(getState());
    return dispatch(
      sendCredential({ ...credential, provider: 'apple', displayName }),
    );
  };
}

export function signInWithGoogle() {
  return async (dispatch) => {
    const { credential, error } = await dispatch(requestCredential('google'));
    if (!credential) {
      return { error };
    }
    return dispatch(sendCredential({ ...credential, provider: 'google' }));
  };
}
