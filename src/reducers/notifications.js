import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session';

// The server offers one message per team, so this covers every unacknowledged one.
const MAX_SHOWN_MESSAGE_COUNT = 200;

const INITIAL_SESSION_STATE = {
  isPermissionPostponed: false,
  isPushTokenRegistered: false,
  shownMessageIds: [],
  /** @type {{ teamId: string, storyId?: string } | null} */
  requestedWalk: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    /** @type {import('../services/types').NotificationSettings | null} */
    settings: null,
    // Android reports "never asked" and "denied" alike.
    hasRequestedPermission: false,
    ...INITIAL_SESSION_STATE,
  },
  reducers: {
    settingsRead(state, { payload: settings }) {
      state.settings = settings;
    },
    permissionRequested(state) {
      state.hasRequestedPermission = true;
    },
    permissionPostponed(state) {
      state.isPermissionPostponed = true;
    },
    pushTokenRegistered(state) {
      state.isPushTokenRegistered = true;
    },
    pushMessageShown(state, { payload: messageId }) {
      state.shownMessageIds = [...state.shownMessageIds, messageId].slice(
        -MAX_SHOWN_MESSAGE_COUNT,
      );
    },
    walkRequested(state, { payload: walk }) {
      state.requestedWalk = walk;
    },
    walkRequestHandled(state) {
      state.requestedWalk = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      Object.assign(state, INITIAL_SESSION_STATE);
    }),
});

export const {
  settingsRead,
  permissionRequested,
  permissionPostponed,
  pushTokenRegistered,
  pushMessageShown,
  walkRequested,
  walkRequestHandled,
} = notificationsSlice.actions;
