import { createSelector } from '@reduxjs/toolkit';

import { selectOwnStarters, selectOwnUpdates } from './ownStories';

/** The goer's published stories: updates, newest first, then the starter set in order. */
export const selectOwnPublishedStories = createSelector(
  [selectOwnUpdates, selectOwnStarters],
  (updates, starters) =>
    [...updates, ...starters].filter((story) => story.status === 'published'),
);
