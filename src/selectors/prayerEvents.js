import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from './device';

export const selectPendingEvents = (state) => state.pendingEvents;

/** The user's recent prayers, sent or queued. */
export const selectPrayerEvents = createSelector(
  [(state) => state.prayerEvents.items, selectPendingEvents],
  (sentEvents, pendingEvents) => [...sentEvents, ...pendingEvents],
);

export function selectHasPrayedToday(state, teamId) {
  const today = selectToday(state);
  return selectPrayerEvents(state).some(
    (event) => event.teamId === teamId && event.localDate === today,
  );
}
