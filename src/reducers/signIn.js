import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './session';

export const signInSlice = createSlice({
  name: 'signIn',
  initialState: {
    /**
     * Persisted, because the OS may end the app while the user reads their mail.
     * @type {{ email: string, requestedAt: number } | null}
     */
    emailRequest: null,
    /**
     * The latest emailed link. It is never persisted.
     * @type {{ token: string, error?: object } | null}
     */
    linkAttempt: null,
    // Apple sends the name with the first authorization only, even if that sign-in then fails.
    appleDisplayName: null,
  },
  reducers: {
    emailRequested(state, { payload: emailRequest }) {
      state.emailRequest = emailRequest;
    },
    emailRequestCleared(state) {
      state.emailRequest = null;
    },
    linkAttemptChanged(state, { payload: linkAttempt }) {
      state.linkAttempt = linkAttempt;
    },
    appleDisplayNameReceived(state, { payload: displayName }) {
      state.appleDisplayName = displayName;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        state.emailRequest = null;
        state.appleDisplayName = null;
      })
      .addCase(sessionEnded, (state) => {
        state.linkAttempt = null;
      }),
});

export const {
  emailRequested,
  emailRequestCleared,
  linkAttemptChanged,
  appleDisplayNameReceived,
} = signInSlice.actions;
