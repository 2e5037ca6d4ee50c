import { hasSameContent } from '../domain/storyDraft';
import { storyDraftEdited, storyDraftRemoved } from '../reducers/storyDrafts';
import { selectToken } from '../selectors/session';
import {
  selectDraftFileNames,
  selectStoryDraft,
  selectUneditedDraft,
} from '../selectors/storyDrafts';

/** Applies `changes`. A draft is stored only while it differs from the saved story. */
export function editStoryDraft({ id, kind }, changes) {
  return (dispatch, getState) => {
    const draft = { ...selectStoryDraft(getState(), id, kind), ...changes };
    const uneditedDraft = selectUneditedDraft(getState(), id, kind);
    dispatch(
      hasSameContent(draft, uneditedDraft)
        ? storyDraftRemoved(id)
        : storyDraftEdited(draft),
    );
  };
}

/**
 * Stores the file where it survives a restart, and adds it to the draft. Resolves to false on failure.
 * @param {import('../services/types').LocalMedia} localMedia
 */
export function attachDraftMedia({ id, kind }, localMedia) {
  return async (dispatch, getState, { crashReporter, draftFiles }) => {
    const { uri, ...fileDetails } = localMedia;
    const token = selectToken(getState());
    try {
      const fileName = await draftFiles.saveFile(uri);
      if (!token || selectToken(getState()) !== token) {
        // The session ended before the copy did, so its cleanup missed this file.
        await draftFiles.deleteFile(fileName);
        return false;
      }
      const media = { ...fileDetails, fileName, key: null };
      dispatch(editStoryDraft({ id, kind }, { media }));
      return true;
    } catch (error) {
      crashReporter.recordError(error);
      return false;
    }
  };
}

/** Deletes each draft file as soon as no draft refers to it. */
export function addStoryDraftListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) =>
      selectDraftFileNames(state) !== selectDraftFileNames(previousState),
    async effect(action, { extra, getOriginalState, getState }) {
      const usedFileNames = selectDraftFileNames(getState());
      await Promise.all(
        selectDraftFileNames(getOriginalState())
          .filter((fileName) => !usedFileNames.includes(fileName))
          .map((fileName) => extra.draftFiles.deleteFile(fileName)),
      );
    },
  });
}
