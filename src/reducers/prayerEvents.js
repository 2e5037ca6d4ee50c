import { createSlice } from '@reduxjs/toolkit';

import { filterByReadableTeam } from '../domain/teams';
import { upsertById } from '../utils/upsertById';

import { cacheUpdated } from './cache';
import { prayerEventSent } from './pendingEvents';

/** The user's recent prayers that the server has stored, without their notes. */
export const prayerEventsSlice = createSlice({
  name: 'prayerEvents',
  /** @type {{ items: import('../api/generated/types').PrayerEvent[] }} */
  initialState: { items: [] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { stretches, teams } }) => {
        const items = stretches?.prayerEvents ?? state.items;
        state.items = teams ? filterByReadableTeam(items, teams) : items;
      })
      .addCase(prayerEventSent, (state, { payload: { note, ...event } }) => {
        state.items = upsertById(state.items, event);
      }),
});
