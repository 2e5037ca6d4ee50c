import {
  buildLocalPhoto,
  buildLocalVideo,
} from '../../../dev/app/fakes/buildLocalMedia';
import {
  buildErrorResponse,
  buildUnavailableResponse,
} from '../../../testUtils/createFakeApi';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import {
  buildGoerData,
  buildStory,
  UPLOAD_RESPONSE,
} from '../../../testUtils/factories';
import { addStoryHandlers } from '../../../testUtils/goerHandlers';
import { storyDraftRemoved } from '../../reducers/storyDrafts';
import {
  selectHasUnsavedEdits,
  selectHasUpdateDraft,
  selectStoryDraft,
} from '../../selectors/storyDrafts';
import { endSession } from '../session';
import { attachDraftMedia, editStoryDraft } from '../storyDrafts';
import { submitStoryDraft } from '../storySubmission';

const NEW_UPDATE = { id: 'update-1', kind: 'update' };
const TEXT = {
  title: 'The roof is on ',
  steps: ['At last.'],
  prayerPrompt: 'Give thanks.',
};
const savedStarter = buildStory();

let device;

const dispatch = (action) => device.store.dispatch(action);
const getDraft = () => device.select(selectStoryDraft, NEW_UPDATE.id, 'update');
const hasUpdateDraft = () => device.select(selectHasUpdateDraft);
const hasStarterEdits = () =>
  device.select(selectHasUnsavedEdits, savedStarter.id);
const listSavedFileUris = () => [...device.services.draftFiles.files.values()];

function submitDraft(signal = new AbortController().signal) {
  return dispatch(
    submitStoryDraft(getDraft(), {
      status: 'published',
      signal,
      onPhaseChange: jest.fn(),
    }),
  );
}

async function submitWithFailingSave() {
  device.api.setHandler('createStory', buildUnavailableResponse);
  await submitDraft();
  addStoryHandlers(device);
}

beforeEach(async () => {
  device = await launchTestDevice(buildGoerData([savedStarter]));
  addStoryHandlers(device);
  device.services.uploader.setHandler(() => UPLOAD_RESPONSE);
  dispatch(editStoryDraft(NEW_UPDATE, TEXT));
  await dispatch(attachDraftMedia(NEW_UPDATE, buildLocalVideo()));
});

describe('editing', () => {
  it('keeps the text and the media through a restart', async () => {
    const expectedDraft = getDraft();

    await device.restartApp();

    expect(getDraft()).toEqual(expectedDraft);
  });

  it('keeps no draft once an edit is undone', () => {
    dispatch(editStoryDraft(savedStarter, { title: 'Changed' }));

    dispatch(editStoryDraft(savedStarter, { title: savedStarter.title }));

    expect(hasStarterEdits()).toBe(false);
  });

  it('keeps the edits of a saved story through a refresh', async () => {
    dispatch(editStoryDraft(savedStarter, { title: 'Changed' }));

    await device.restartApp();

    expect(hasStarterEdits()).toBe(true);
  });

  it('drops the edits of a story that another device deleted', async () => {
    dispatch(editStoryDraft(savedStarter, { title: 'Changed' }));
    device.serverData.stories = [];

    await device.restartApp();

    expect(hasStarterEdits()).toBe(false);
  });
});

describe('draft files', () => {
  it('deletes a file that another replaces', async () => {
    await dispatch(attachDraftMedia(NEW_UPDATE, buildLocalPhoto()));

    expect(listSavedFileUris()).toEqual([buildLocalPhoto().uri]);
  });

  it.each([
    [
      'removed from the draft',
      () => dispatch(editStoryDraft(NEW_UPDATE, { media: null })),
    ],
    [
      'discarded with the draft',
      () => dispatch(storyDraftRemoved(NEW_UPDATE.id)),
    ],
    ['posted', submitDraft],
  ])('deletes a file that is %s', async (description, releaseFile) => {
    await releaseFile();

    expect(listSavedFileUris()).toEqual([]);
  });

  it('keeps nothing from a pick that finishes after sign-out', async () => {
    await dispatch(endSession());

    await dispatch(attachDraftMedia(NEW_UPDATE, buildLocalPhoto()));

    expect(listSavedFileUris()).toEqual([]);
    expect(hasUpdateDraft()).toBe(false);
  });
});

describe('submitting', () => {
  it('keeps the screen awake only during the upload', async () => {
    const { display } = device.services;

    const submission = submitDraft();
    const countDuringUpload = display.wakeLockCount;
    await submission;

    expect([countDuringUpload, display.wakeLockCount]).toEqual([1, 0]);
  });

  it('posts nothing when the stop coincides with the end of the upload', async () => {
    device.services.uploader.setHandler(null);
    const abortController = new AbortController();
    const submission = submitDraft(abortController.signal);

    device.services.uploader.getLatest().emitResponse(UPLOAD_RESPONSE);
    abortController.abort();
    await submission;

    expect(device.api.getRequests('createStory')).toEqual([]);
  });

  it('does not repeat a finished upload after a restart', async () => {
    await submitWithFailingSave();
    await device.restartApp();

    const { data: story } = await submitDraft();

    expect(story.mediaKey).toBe(UPLOAD_RESPONSE.body.key);
    expect(device.services.uploader.uploads).toHaveLength(1);
  });

  it('uploads again when the server has deleted the earlier upload', async () => {
    await submitWithFailingSave();
    device.services.uploader.setHandler(() => ({
      status: 200,
      body: { key: 'media-2' },
    }));
    device.api.setHandler('createStory', ({ body }) =>
      body.mediaKey === 'media-2'
        ? buildStory(body)
        : buildErrorResponse(422, 'media_not_found'),
    );

    const { data: story } = await submitDraft();

    expect(story.mediaKey).toBe('media-2');
  });

  it('drops the draft when a refresh shows that only the response was lost', async () => {
    await submitWithFailingSave();
    const [{ body }] = device.api.getRequests('createStory');
    device.serverData.stories = [buildStory(body)];

    await device.restartApp();

    expect(hasUpdateDraft()).toBe(false);
  });
});
