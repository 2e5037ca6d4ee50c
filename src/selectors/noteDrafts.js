export const selectNoteDraft = (state, teamId) =>
  state.noteDrafts.items.find((draft) => draft.teamId === teamId);

export const selectNoteText = (state, teamId) =>
  selectNoteDraft(state, teamId)?.text ?? '';

export const selectHasNoteDraft = (state, teamId) =>
  selectNoteText(state, teamId).trim() !== '';
