import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';
import { upsertById } from '../utils/upsertById';

import { cacheUpdated } from './cache';

const { createTeam, redeemInviteCode, renameTeam } = api.endpoints;

export const teamsSlice = createSlice({
  name: 'teams',
  /** @type {{ items: import('../api/generated/types').Team[], isLoaded: boolean }} */
  initialState: { items: [], isLoaded: false },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { teams } }) =>
        teams ? { items: teams, isLoaded: true } : state,
      )
      .addMatcher(
        isAnyOf(createTeam.matchFulfilled, renameTeam.matchFulfilled),
        (state, { payload: team }) => {
          state.items = upsertById(state.items, team);
        },
      )
      .addMatcher(
        redeemInviteCode.matchFulfilled,
        (state, { payload: { team } }) => {
          state.items = upsertById(state.items, team);
        },
      ),
});
