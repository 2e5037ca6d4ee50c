import { buildStoryContent, listWrittenSteps } from '../domain/storyDraft';
import { i18n } from '../i18n';
import { selectGoerTeamId } from '../selectors/ownStories';

/** A thunk that returns the params of the story preview. Placeholders fill the blank fields. */
export function buildPreviewParams(draft) {
  return (dispatch, getState, { draftFiles }) => {
    const t = i18n.getFixedT(null, 'storyForm', 'previewPlaceholders');
    const { id, kind, media } = draft;
    const content = buildStoryContent(draft);
    const steps = listWrittenSteps(content);
    const story = {
      ...content,
      id,
      kind,
      teamId: selectGoerTeamId(getState()),
      title: content.title || t('title'),
      steps: steps.length > 0 ? steps : [t('step')],
      prayerPrompt: content.prayerPrompt || t('prayerPrompt'),
      mediaType: kind === 'update' && media ? media.mediaType : 'none',
    };
    const localMedia = media?.fileName && {
      uri: draftFiles.getFileUri(media.fileName),
      mediaType: media.mediaType,
    };
    return { story, localMedia };
  };
}
