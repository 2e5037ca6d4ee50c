import { TEAM_ID } from '../../../testUtils/factories';
import { noteDraftEdited } from '../../reducers/noteDrafts';
import { selectToast } from '../../selectors/toast';
import { selectUnsentCounts } from '../../selectors/unsentCounts';
import { signOut } from '../session';
import { editStoryDraft } from '../storyDrafts';

import { launchReminderDevice } from './reminderDevice';

const SLICE_KEY_PATTERN = /^persist:/;
const UNSENT_COUNTS = { noteDrafts: 1, storyDrafts: 1, stretches: 1 };
const WARNING_TITLE = "This phone isn't saving your changes";

let device;

const editNote = (text) =>
  device.dispatch(
    noteDraftEdited({ teamId: TEAM_ID, storyId: 'story-1', text }),
  );

beforeEach(async () => {
  device = await launchReminderDevice();
  device.services.network.setOnline(false);
  await editNote('For the clinic');
  await device.dispatch(
    editStoryDraft({ id: 'story-2', kind: 'update' }, { title: 'The roof' }),
  );
  await device.startStretch();
});

it('restores unsent work when each read throws once at launch', async () => {
  await device.terminateApp();
  device.services.storage.failReads(SLICE_KEY_PATTERN);

  const launch = device.launchApp();
  device.services.storage.clearFailures();
  await launch;

  expect(device.select(selectUnsentCounts)).toMatchObject(UNSENT_COUNTS);
});

it('restores unsent work on foreground after a launch before the first unlock', async () => {
  const { secureStorage, storage } = device.services;
  storage.failReads();
  secureStorage.failReads();
  await device.restartApp();

  await device.returnToForeground(() => {
    storage.clearFailures();
    secureStorage.clearFailures();
  });

  expect(device.select(selectUnsentCounts)).toMatchObject(UNSENT_COUNTS);
});

describe('when reads throw for a whole launch', () => {
  beforeEach(async () => {
    device.services.storage.failReads(SLICE_KEY_PATTERN);
    await device.restartApp();
  });

  it('warns the user', () => {
    expect(device.select(selectToast).content.title).toBe(WARNING_TITLE);
  });

  it('restores unsent work at the next launch', async () => {
    device.services.storage.clearFailures();

    await device.restartApp();

    expect(device.select(selectUnsentCounts)).toMatchObject(UNSENT_COUNTS);
  });

  it('removes the unread values at sign-out', async () => {
    await device.dispatch(signOut());

    expect(await device.readStoredText()).not.toMatch(
      /Ruth|Hannah|clinic|roof|midwife/i,
    );
  });
});

describe('when writes throw', () => {
  beforeEach(async () => {
    device.services.storage.failWrites(SLICE_KEY_PATTERN);
    await editNote('For the school');
    await device.dispatch(
      editStoryDraft({ id: 'story-2', kind: 'update' }, { title: 'The well' }),
    );
    await device.terminateApp();
  });

  it('warns the user', () => {
    expect(device.select(selectToast).content.title).toBe(WARNING_TITLE);
  });

  it('reports one error', () => {
    expect(device.services.crashReporter.recordedErrors).toHaveLength(1);
  });
});
