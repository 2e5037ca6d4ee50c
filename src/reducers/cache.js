import { createAction, createSlice } from '@reduxjs/toolkit';

export const CACHED_RESOURCES = ['profile', 'teams', 'stories', 'stretches'];

/** The payload maps some of CACHED_RESOURCES to their endpoints' responses. */
export const cacheUpdated = createAction('cache/cacheUpdated');

/** Starts the sync routine, which sends queued writes and refreshes stale resources. */
export const syncRequested = createAction('cache/syncRequested');

function addStaleResources(state, resources) {
  state.staleResources = [...new Set([...state.staleResources, ...resources])];
}

/** Tracks the refresh of the persisted copies of server data. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: { staleResources: [], writeCount: 0, refreshError: null },
  reducers: {
    cacheInvalidated(state, { payload: resources }) {
      addStaleResources(state, resources);
    },
    serverWriteCompleted(state, { payload: resources }) {
      addStaleResources(state, resources);
      state.writeCount += 1;
    },
    refreshStarted(state) {
      state.staleResources = [];
    },
    refreshFailed(state, { payload: { resources, error } }) {
      addStaleResources(state, resources);
      state.refreshError = error;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(cacheUpdated, (state) => {
      state.refreshError = null;
    }),
});

export const {
  cacheInvalidated,
  serverWriteCompleted,
  refreshStarted,
  refreshFailed,
} = cacheSlice.actions;
