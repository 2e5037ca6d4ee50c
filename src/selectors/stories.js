import { createSelector } from '@reduxjs/toolkit';

import { applyPrayerEvents } from '../domain/storySelection';

import { selectPendingEvents } from './prayerEvents';

/** Every cached story, with queued prayers counted. */
export const selectStories = createSelector(
  [(state) => state.stories.items, selectPendingEvents],
  applyPrayerEvents,
);

export const selectTeamStories = createSelector(
  [selectStories, (state, teamId) => teamId],
  (stories, teamId) => stories.filter((story) => story.teamId === teamId),
);

export const selectStory = (state, storyId) =>
  selectStories(state).find((story) => story.id === storyId);

export const selectAreStoriesLoaded = (state, teamId) =>
  state.stories.loadedTeamIds.includes(teamId);
