import { combineReducers } from '@reduxjs/toolkit';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';

import { api } from '../api/generated/endpoints';
import { limitCachedStories } from '../domain/storyCache';
import { PERSIST_VERSION, persistMigrations } from '../persistMigrations';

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

const persistTransforms = {
  stories: [
    createTransform(limitCachedStories, null, { whitelist: ['items'] }),
  ],
};

const unpersistedFields = {
  notifications: ['requestedWalk', 'settings'],
  signIn: ['linkAttempt'],
};

function createSliceReducer(slice, storage) {
  const reducer = USER_INDEPENDENT_SLICES.includes(slice)
    ? slice.reducer
    : (state, action) =>
        slice.reducer(sessionEnded.match(action) ? undefined : state, action);
  if (!PERSISTED_SLICES.includes(slice)) {
    return reducer;
  }
  const persistConfig = {
    key: slice.name,
    storage,
    version: PERSIST_VERSION,
    migrate: createMigrate(persistMigrations[slice.name] ?? {}),
    transforms: persistTransforms[slice.name],
    blacklist: unpersistedFields[slice.name],
    // After its default timeout of 5 s, redux-persist overwrites the value with the initial state.
    timeout: 0,
  };
  return persistReducer(persistConfig, reducer);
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
