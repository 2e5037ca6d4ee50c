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

export const selectOwnPublishedCount = (state) =>
  selectOwnStories(state).filter((story) => story.status === 'published')
    .length;
