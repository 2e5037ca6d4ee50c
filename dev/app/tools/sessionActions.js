import { endSession, startSession } from '../../../src/actions/session';
import { selectUserId } from '../../../src/selectors/session';

import { fetchDevApi } from './fetchDevApi';

export function replaceSession({ token, profile }) {
  return async (dispatch, getState) => {
    if (selectUserId(getState())) {
      await dispatch(endSession());
    }
    await dispatch(startSession({ token, profile }));
  };
}

export function signInAsTestAccount(email) {
  return async (dispatch, getState, { config }) => {
    await dispatch(
      replaceSession(await fetchDevApi(config.apiUrl, 'sessions', { email })),
    );
  };
}
