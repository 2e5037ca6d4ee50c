import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '../api/generated/endpoints';

import { buildPersistConfig } from './buildPersistConfig';
import { cacheSlice } from './cache';
import { deviceSlice } from './device';
import { invitesSlice } from './invites';
import { noteDraftsSlice } from './noteDrafts';
import { notificationsSlice } from './notifications';
import { pendingEventsSlice } from './pendingEvents';
import { prayerEventsSlice } from './prayerEvents';
import { profileSlice } from './profile';
import { sessionEnded, sessionSlice } from './session';
import { signInSlice } from './signIn';
import { storiesSlice } from './stories';
import { storyDraftsSlice } from './storyDrafts';
import { stretchesSlice } from './stretches';
import { teamsSlice } from './teams';
import { toastSlice } from './toast';

// Each has its own storage key, so that a large or unreadable value costs no other slice.
const PERSISTED_SLICES = [
  invitesSlice,
  noteDraftsSlice,
  notificationsSlice,
  prayerEventsSlice,
  profileSlice,
  signInSlice,
  storiesSlice,
  storyDraftsSlice,
  stretchesSlice,
  teamsSlice,
];

const TRANSIENT_SLICES = [
  cacheSlice,
  deviceSlice,
  pendingEventsSlice,
  sessionSlice,
  toastSlice,
];

// Every other slice belongs to the signed-in user, and resets when the session ends.
const USER_INDEPENDENT_SLICES = [
  deviceSlice,
  invitesSlice,
  notificationsSlice,
  sessionSlice,
  signInSlice,
];

function createSliceReducer(slice, storage) {
  const reducer = USER_INDEPENDENT_SLICES.includes(slice)
    ? slice.reducer
    : (state, action) =>
        slice.reducer(sessionEnded.match(action) ? undefined : state, action);
  return PERSISTED_SLICES.includes(slice)
    ? persistReducer(buildPersistConfig(slice.name, storage), reducer)
    : reducer;
}

export function createRootReducer(storage) {
  const sliceEntries = [...PERSISTED_SLICES, ...TRANSIENT_SLICES].map(
    (slice) => [slice.name, createSliceReducer(slice, storage)],
  );
  return combineReducers({
    ...Object.fromEntries(sliceEntries),
    [api.reducerPath]: api.reducer,
  });
}
