import { selectPendingEvents } from './prayerEvents';
import { selectUnsentStretchChanges } from './stretches';

/** Counts, by kind, what exists only on this phone. Compare results with `shallowEqual`. */
export const selectUnsentCounts = (state) => ({
  prayers: selectPendingEvents(state).length,
  stretches: selectUnsentStretchChanges(state).length,
  storyDrafts: Object.keys(state.storyDrafts.byStoryId).length,
  noteDrafts: state.noteDrafts.items.filter(({ text }) => text.trim()).length,
});
