import { createSelector } from '@reduxjs/toolkit';

import { createBlankDraft, createDraftFromStory } from '../domain/storyDraft';

import { selectStory } from './stories';

const selectDraftsByStoryId = (state) => state.storyDrafts.byStoryId;

export const selectHasUnsavedEdits = (state, storyId) =>
  storyId in selectDraftsByStoryId(state);

/** The saved story as a draft, or a blank draft when the server has no story with `storyId`. */
export const selectUneditedDraft = createSelector(
  [selectStory, (state, storyId) => storyId, (state, storyId, kind) => kind],
  (story, id, kind) =>
    story ? createDraftFromStory(story) : createBlankDraft({ id, kind }),
);

export const selectStoryDraft = (state, storyId, kind) =>
  selectDraftsByStoryId(state)[storyId] ??
  selectUneditedDraft(state, storyId, kind);

/** What a list shows: a published story as senders have it, and any other with its edits. */
export const selectListedDraft = (state, storyId, kind) =>
  selectStory(state, storyId)?.status === 'published'
    ? selectUneditedDraft(state, storyId, kind)
    : selectStoryDraft(state, storyId, kind);

/** The id of the draft of `kind` that exists only on this phone. Each kind has at most one. */
export const selectNewDraftId = (state, kind) =>
  Object.values(selectDraftsByStoryId(state)).find(
    (draft) => draft.isNew && draft.kind === kind,
  )?.id;

export const selectHasUpdateDraft = (state) =>
  Boolean(selectNewDraftId(state, 'update'));

export const selectDraftFileNames = createSelector(
  [selectDraftsByStoryId],
  (drafts) =>
    Object.values(drafts).flatMap((draft) => draft.media?.fileName ?? []),
);
