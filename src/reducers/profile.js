import { createSlice } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';

import { cacheUpdated } from './cache';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: {
    /** @type {import('../api/generated/types').Profile | null} */
    value: null,
    /** True from a deletion request until a refresh shows that the account still exists. */
    isDeletionRequested: false,
  },
  reducers: {
    deletionRequested(state) {
      state.isDeletionRequested = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { profile } }) =>
        profile ? { value: profile, isDeletionRequested: false } : state,
      )
      .addMatcher(
        api.endpoints.updateProfile.matchFulfilled,
        (state, { payload: profile }) => {
          state.value = profile;
        },
      ),
});

export const { deletionRequested } = profileSlice.actions;
