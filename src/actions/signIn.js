import { callEndpoint } from '../api/callEndpoint';
import { api } from '../api/generated/endpoints';
import { MINUTE_MS } from '../domain/calendarDates';
import { parseSignInLink } from '../domain/signInInput';
import { i18n } from '../i18n';
import { linkOpened } from '../reducers/device';
import { sessionEnded } from '../reducers/session';
import {
  emailRequestCleared,
  emailRequested,
  linkAttemptChanged,
} from '../reducers/signIn';
import { toastShown } from '../reducers/toast';
import { selectSessionStatus, selectToken } from '../selectors/session';
import { selectEmailRequest, selectLinkAttempt } from '../selectors/signIn';

import { startSession } from './session';

// An email can wait 15 minutes in the server's queue, and is then valid for 15.
const EMAIL_REQUEST_LIFETIME_MS = 30 * MINUTE_MS;

/** Starts the session that `endpoint` returns, unless another method has started one meanwhile. */
export function requestSession(endpoint, argument) {
  return async (dispatch, getState, { locks }) => {
    const { data, error } = await dispatch(callEndpoint(endpoint, argument));
    await locks.session.waitForUnlock();
    if (data && !selectToken(getState())) {
      await dispatch(startSession(data));
    }
    return { error };
  };
}

export function requestSignInEmail(email) {
  return async (dispatch, getState, { clock }) => {
    const { error } = await dispatch(
      callEndpoint(api.endpoints.requestSignInEmail, {
        signInEmailRequest: { email },
      }),
    );
    if (!error && !selectToken(getState())) {
      dispatch(emailRequested({ email, requestedAt: clock.getNow() }));
    }
    return { error };
  };
}

/** @param {import('../api/generated/types').SignInEmailVerification} signInEmailVerification */
export function verifySignInEmail(signInEmailVerification) {
  return requestSession(api.endpoints.verifySignInEmail, {
    signInEmailVerification,
  });
}

export function signInWithLink(token) {
  return async (dispatch) => {
    dispatch(linkAttemptChanged({ token }));
    const { error } = await dispatch(verifySignInEmail({ token }));
    if (error) {
      dispatch(linkAttemptChanged({ token, error }));
    }
  };
}

async function handleLink({ payload: url }, { condition, dispatch, getState }) {
  const token = parseSignInLink(url);
  if (!token) {
    return;
  }
  // An unreadable keychain may hold another account's session.
  const isSessionKnown = () => selectSessionStatus(getState()) !== 'unreadable';
  if (!isSessionKnown()) {
    await condition(isSessionKnown);
  }

  // The OS can report one link both as the launch URL and as an event.
  const previousAttempt = selectLinkAttempt(getState());
  if (previousAttempt?.token === token && !previousAttempt.error) {
    return;
  }
  if (selectToken(getState())) {
    dispatch(
      toastShown({
        variant: 'info',
        title: i18n.t('signInLink:alreadySignedInTitle'),
        message: i18n.t('signInLink:alreadySignedInMessage'),
      }),
    );
  } else {
    await dispatch(signInWithLink(token));
  }
}

function clearExpiredEmailRequest(action, { dispatch, extra, getState }) {
  const emailRequest = selectEmailRequest(getState());
  if (
    emailRequest &&
    extra.clock.getNow() - emailRequest.requestedAt > EMAIL_REQUEST_LIFETIME_MS
  ) {
    dispatch(emailRequestCleared());
  }
}

export function addSignInListeners(startListening) {
  startListening({ actionCreator: linkOpened, effect: handleLink });
  // Every signed-out launch dispatches `sessionEnded`.
  startListening({
    actionCreator: sessionEnded,
    effect: clearExpiredEmailRequest,
  });
}
