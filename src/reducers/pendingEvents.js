import { createSlice } from '@reduxjs/toolkit';

import { upsertById } from '../utils/upsertById';

function removeEvent(events, { payload: { id } }) {
  return events.filter((event) => event.id !== id);
}

/** The signed-in user's unsent prayers, oldest first. `pendingEventStorage` holds them on disk. */
export const pendingEventsSlice = createSlice({
  name: 'pendingEvents',
  /** @type {import('../api/generated/types').PrayerEventCreate[]} */
  initialState: [],
  reducers: {
    pendingEventsLoaded: (events, { payload: storedEvents }) =>
      events.reduce(upsertById, storedEvents),
    prayerEventQueued: (events, { payload: event }) =>
      upsertById(events, event),
    prayerEventSent: removeEvent,
    prayerEventRefused: removeEvent,
  },
});

export const {
  pendingEventsLoaded,
  prayerEventQueued,
  prayerEventSent,
  prayerEventRefused,
} = pendingEventsSlice.actions;
