import { createAction, createSlice } from '@reduxjs/toolkit';

/** The server refused the current token. */
export const sessionRejected = createAction('session/sessionRejected');

const initialState = {
  status: 'restoring',
  token: null,
  userId: null,
  isRevoking: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: { token, userId } }) => ({
      ...initialState,
      status: 'signedIn',
      token,
      userId,
    }),
    sessionEnded: () => ({ ...initialState, status: 'signedOut' }),
    sessionReadFailed: () => ({ ...initialState, status: 'unreadable' }),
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
