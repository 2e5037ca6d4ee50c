import { createAction, createSlice } from '@reduxjs/toolkit';

/** The server refused the current token. */
export const sessionRejected = createAction('session/sessionRejected');

const NO_CREDENTIALS = { token: null, userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', ...NO_CREDENTIALS },
  reducers: {
    sessionStarted: (state, { payload: { token, userId } }) => ({
      status: 'signedIn',
      token,
      userId,
    }),
    sessionEnded: () => ({ status: 'signedOut', ...NO_CREDENTIALS }),
    sessionReadFailed: () => ({ status: 'unreadable', ...NO_CREDENTIALS }),
    revocationStarted(state) {
      state.isRevoking = true;
    },
    revocationFailed(state) {
      state.isRevoking = false;
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  sessionReadFailed,
  revocationStarted,
  revocationFailed,
} = sessionSlice.actions;
