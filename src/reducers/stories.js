import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';
import { applyPrayerEvents } from '../domain/storySelection';
import { filterByReadableTeam, isTeamReadable } from '../domain/teams';
import { upsertById } from '../utils/upsertById';

import { cacheUpdated } from './cache';
import { prayerEventSent } from './pendingEvents';

const { createStory, deleteStory, reorderStarterStories, updateStory } =
  api.endpoints;

export const storiesSlice = createSlice({
  name: 'stories',
  /**
   * `loadedTeamIds` tells a team without stories from one whose stories have not arrived.
   * @type {{ items: import('../api/generated/types').Story[], loadedTeamIds: string[] }}
   */
  initialState: { items: [], loadedTeamIds: [] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { stories, teams } }) => {
        const items = stories ?? state.items;
        state.items = teams ? filterByReadableTeam(items, teams) : items;
        if (teams) {
          state.loadedTeamIds = teams
            .filter(isTeamReadable)
            .map((team) => team.id)
            .filter((id) => stories || state.loadedTeamIds.includes(id));
        }
      })
      .addCase(prayerEventSent, (state, { payload: event }) => {
        state.items = applyPrayerEvents(state.items, [event]);
      })
      .addMatcher(
        isAnyOf(createStory.matchFulfilled, updateStory.matchFulfilled),
        (state, { payload: story }) => {
          state.items = upsertById(state.items, story);
        },
      )
      .addMatcher(reorderStarterStories.matchFulfilled, (state, { meta }) => {
        const { storyIds } = meta.arg.originalArgs.starterOrder;
        for (const story of state.items) {
          if (storyIds.includes(story.id)) {
            story.order = storyIds.indexOf(story.id);
          }
        }
      })
      .addMatcher(deleteStory.matchFulfilled, (state, { meta }) => {
        state.items = state.items.filter(
          (story) => story.id !== meta.arg.originalArgs.storyId,
        );
      }),
});
