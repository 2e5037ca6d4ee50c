import { createSlice } from '@reduxjs/toolkit';

import { api } from '../api/generated/endpoints';
import {
  buildStoryContent,
  createDraftFromStory,
  hasSameContent,
} from '../domain/storyDraft';

import { cacheUpdated } from './cache';

/** True when the server has deleted the story of `draft`, or already has all of its content. */
function isDraftObsolete(draft, story) {
  if (!story) {
    return !draft.isNew;
  }
  const submittedDraft = { ...draft, ...buildStoryContent(draft) };
  return hasSameContent(submittedDraft, createDraftFromStory(story));
}

/** The goer's edits that the server does not have yet. */
export const storyDraftsSlice = createSlice({
  name: 'storyDrafts',
  /** @type {{ byStoryId: Record<string, import('../domain/storyDraft').StoryDraft> }} */
  initialState: { byStoryId: {} },
  reducers: {
    storyDraftEdited(state, { payload: draft }) {
      state.byStoryId[draft.id] = draft;
    },
    storyDraftRemoved(state, { payload: storyId }) {
      delete state.byStoryId[storyId];
    },
    draftUploadChanged(state, { payload: { storyId, ...uploadFields } }) {
      const media = state.byStoryId[storyId]?.media;
      if (media) {
        Object.assign(media, uploadFields);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload: { stories } }) => {
        if (!stories) {
          return;
        }
        for (const draft of Object.values(state.byStoryId)) {
          const story = stories.find(({ id }) => id === draft.id);
          if (isDraftObsolete(draft, story)) {
            delete state.byStoryId[draft.id];
          } else {
            // A new story is on the server if only the response to its POST was lost.
            draft.isNew = !story;
          }
        }
      })
      .addMatcher(
        api.endpoints.deleteStory.matchFulfilled,
        (state, { meta }) => {
          delete state.byStoryId[meta.arg.originalArgs.storyId];
        },
      ),
});

export const { storyDraftEdited, storyDraftRemoved, draftUploadChanged } =
  storyDraftsSlice.actions;
