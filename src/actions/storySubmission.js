import { callEndpoint } from '../api/callEndpoint';
import { getErrorCode } from '../api/errors';
import { api } from '../api/generated/endpoints';
import { uploadMedia } from '../api/uploadMedia';
import { buildStoryContent } from '../domain/storyDraft';
import { draftUploadChanged, storyDraftRemoved } from '../reducers/storyDrafts';
import { selectGoerTeamId } from '../selectors/ownStories';

function replaceMediaKey(draft, key) {
  return { ...draft, media: { ...draft.media, key } };
}

function uploadDraftMedia({ id: storyId, media }, { signal, onProgress }) {
  return async (dispatch, getState, { display, draftFiles }) => {
    const releaseWakeLock = display.keepAwake();
    dispatch(
      draftUploadChanged({ storyId, key: null, isUploadUnfinished: true }),
    );

    const result = await dispatch(
      uploadMedia({
        purpose: 'story',
        uri: draftFiles.getFileUri(media.fileName),
        mimeType: media.mimeType,
        signal,
        onProgress,
      }),
    ).finally(releaseWakeLock);

    dispatch(
      draftUploadChanged({
        storyId,
        key: result.data?.key ?? null,
        isUploadUnfinished: Boolean(result.error) && !signal.aborted,
      }),
    );
    return result;
  };
}

/** Sends the content of `draft`, whose media is already uploaded. Resolves to `{ data, error }`. */
export function saveStory(draft, status) {
  return (dispatch, getState) => {
    const { id, kind, isNew } = draft;
    const content = { ...buildStoryContent(draft), status };
    const teamId = selectGoerTeamId(getState());
    return dispatch(
      isNew
        ? callEndpoint(api.endpoints.createStory, {
            storyCreate: { ...content, id, kind, teamId },
          })
        : callEndpoint(api.endpoints.updateStory, {
            storyId: id,
            storyUpdate: content,
          }),
    );
  };
}

/**
 * Uploads the media of `draft` unless an earlier attempt did, saves the story, and then removes the
 * draft. Resolves to `{ data, error }`, or to neither when `options.signal` stopped the upload.
 * @param {{ status: 'draft' | 'published', signal: AbortSignal, onProgress: Function,
 *   onPhaseChange: (phase: 'uploading' | 'saving') => void }} options
 */
export function submitStoryDraft(draft, options) {
  return async (dispatch) => {
    const { media } = draft;
    let uploadedDraft = draft;
    if (media && !media.key) {
      options.onPhaseChange('uploading');
      const upload = await dispatch(uploadDraftMedia(draft, options));
      if (options.signal.aborted) {
        return {};
      }
      if (upload.error) {
        return upload;
      }
      uploadedDraft = replaceMediaKey(draft, upload.data.key);
    }

    options.onPhaseChange('saving');
    const result = await dispatch(saveStory(uploadedDraft, options.status));
    const isKeyReused = Boolean(media?.key && media.fileName);
    if (isKeyReused && getErrorCode(result.error) === 'media_not_found') {
      // The server deletes an upload that no story refers to after a day.
      return dispatch(submitStoryDraft(replaceMediaKey(draft, null), options));
    }
    if (!result.error) {
      dispatch(storyDraftRemoved(draft.id));
    }
    return result;
  };
}
