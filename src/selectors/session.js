import { selectIsForeground, selectIsOnline } from './device';

/** @returns {'restoring' | 'unreadable' | 'signedOut' | 'signedIn'} */
export const selectSessionStatus = (state) => state.session.status;

export const selectToken = (state) => state.session.token;

export const selectUserId = (state) => state.session.userId;

/** True while the user's own sign-out or account deletion awaits the server. */
export const selectIsRevoking = (state) => state.session.isRevoking;

/** Null until the first refresh when the persisted copy could not be read. */
export const selectProfile = (state) => state.profile.value;

export const selectIsDeletionRequested = (state) =>
  state.profile.isDeletionRequested;

/** True while the app should hold a WebSocket and keep its data fresh. */
export const selectIsSessionLive = (state) =>
  Boolean(selectToken(state)) &&
  selectIsForeground(state) &&
  selectIsOnline(state);
