import { createSelector } from '@reduxjs/toolkit';

import { compareInstants } from '../domain/calendarDates';

import { selectAreStoriesLoaded, selectTeamStories } from './stories';
import { selectGoerTeam } from './teams';

export const selectGoerTeamId = (state) => selectGoerTeam(state)?.id;

const selectOwnStories = (state) =>
  selectTeamStories(state, selectGoerTeamId(state));

export const selectAreOwnStoriesLoaded = (state) =>
  selectAreStoriesLoaded(state, selectGoerTeamId(state));

export const selectOwnStarters = createSelector([selectOwnStories], (stories) =>
  stories
    .filter((story) => story.kind === 'starter')
    .sort((first, second) => first.order - second.order),
);

/** Newest first. */
export const selectOwnUpdates = createSelector([selectOwnStories], (stories) =>
  stories
    .filter((story) => story.kind === 'update')
    .sort((first, second) =>
      compareInstants(second.publishedAt, first.publishedAt),
    ),
);

/** The goer's published stories: updates, newest first, then the starter set in order. */
export const selectOwnPublishedStories = createSelector(
  [selectOwnUpdates, selectOwnStarters],
  (updates, starters) =>
    [...updates, ...starters].filter((story) => story.status === 'published'),
);

export const selectOwnPublishedCount = (state) =>
  selectOwnPublishedStories(state).length;
