import { createSelector } from '@reduxjs/toolkit';

import { selectPendingEvents } from './prayerEvents';
import { selectUnsentStretchChanges } from './stretches';

/** Counts, by kind, what exists only on this phone. */
export const selectUnsentCounts = createSelector(
  [
    selectPendingEvents,
    selectUnsentStretchChanges,
    (state) => state.storyDrafts.byStoryId,
  ],
  (pendingEvents, stretchChanges, storyDrafts) => ({
    prayers: pendingEvents.length,
    stretches: stretchChanges.length,
    storyDrafts: Object.keys(storyDrafts).length,
  }),
);
