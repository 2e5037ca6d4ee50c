import { createSlice } from '@reduxjs/toolkit';

import { filterByReadableTeam } from '../domain/teams';

import { cacheUpdated } from './cache';
import { prayerEventQueued } from './pendingEvents';

function removeDraft(state, { payload: { teamId } }) {
  state.items = state.items.filter((draft) => draft.teamId !== teamId);
}

/**
 * Notes that were typed and not submitted. A draft belongs to its team, so that the next walk
 * offers it even if that walk opens another story.
 */
export const noteDraftsSlice = createSlice({
  name: 'noteDrafts',
  /** @type {{ items: { teamId: string, storyId: string, text: string }[] }} */
  initialState: { items: [] },
  reducers: {
    noteDraftEdited(state, action) {
      removeDraft(state, action);
      state.items.push(action.payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(prayerEventQueued, removeDraft)
      .addCase(cacheUpdated, (state, { payload: { teams } }) => {
        if (teams) {
          state.items = filterByReadableTeam(state.items, teams);
        }
      }),
});

export const { noteDraftEdited } = noteDraftsSlice.actions;
