import { createSlice } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';

import { cacheUpdated } from './cache';

export const profileSlice = createSlice({
  name: 'profile',
  /** @type {{ value: import('../api/generated/types').Profile | null }} */
  initialState: { value: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { profile } }) => {
        state.value = profile ?? state.value;
      })
      .addMatcher(
        api.endpoints.updateProfile.matchFulfilled,
        (state, { payload: profile }) => {
          state.value = profile;
        },
      ),
});
