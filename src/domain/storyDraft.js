/**
 * The editable form of a starter story or an update.
 * @typedef {object} StoryDraft
 * @property {string} id The story's id. For a new story the client generates it, once.
 * @property {'starter' | 'update'} kind
 * @property {boolean} isNew True until the server is known to have the story.
 * @property {string} title
 * @property {string[]} steps An update's caption is its one step.
 * @property {string} prayerPrompt
 * @property {string} scene
 * @property {DraftMedia | null} media
 *
 * @typedef {object} DraftMedia Only a file that was picked on this phone has the optional fields.
 * @property {'photo' | 'video'} mediaType
 * @property {string | null} key Null until the upload completes.
 * @property {string} [fileName]
 * @property {string} [mimeType]
 * @property {number} [byteCount]
 * @property {number | null} [durationSeconds]
 * @property {boolean} [isUploadUnfinished] An upload started, and neither completed nor was stopped.
 */

const DEFAULT_SCENES = { starter: 'city', update: 'terraces' };
const GUIDED_STEP_COUNT = 2;

/** @returns {StoryDraft} */
export function createBlankDraft({ id, kind }) {
  return {
    id,
    kind,
    isNew: true,
    title: '',
    steps: [''],
    prayerPrompt: '',
    scene: DEFAULT_SCENES[kind],
    media: null,
  };
}

function getStoryMedia({ coverKey, mediaKey, mediaType }) {
  if (coverKey) {
    return { mediaType: 'photo', key: coverKey };
  }
  return mediaKey ? { mediaType, key: mediaKey } : null;
}

/** @returns {StoryDraft} */
export function createDraftFromStory(story) {
  const { id, kind, title, steps, prayerPrompt, scene } = story;
  return {
    id,
    kind,
    isNew: false,
    title,
    steps: steps.length > 0 ? steps : Array(GUIDED_STEP_COUNT).fill(''),
    prayerPrompt,
    scene,
    media: getStoryMedia(story),
  };
}

function serializeContent({ title, steps, prayerPrompt, scene, media }) {
  const mediaId = media?.key ?? media?.fileName;
  return JSON.stringify({ title, steps, prayerPrompt, scene, mediaId });
}

export function hasSameContent(firstDraft, secondDraft) {
  return serializeContent(firstDraft) === serializeContent(secondDraft);
}

export function listWrittenSteps({ steps }) {
  return steps.filter((step) => step.trim());
}

/** Returns the content fields that the API takes for `draft`. */
export function buildStoryContent(draft) {
  const key = draft.media?.key ?? null;
  return {
    title: draft.title.trim(),
    steps: draft.steps.map((step) => step.trim()),
    prayerPrompt: draft.prayerPrompt.trim(),
    scene: draft.scene,
    coverKey: draft.kind === 'starter' ? key : null,
    mediaKey: draft.kind === 'update' ? key : null,
  };
}
