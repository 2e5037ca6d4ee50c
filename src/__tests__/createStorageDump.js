import { buildLocalVideo } from '../../dev/app/fakes/buildLocalMedia';
import { launchTestDevice } from '../../testUtils/createTestDevice';
import {
  buildPrayerEvent,
  buildStory,
  buildTeam,
  TEAM_ID,
} from '../../testUtils/factories';
import { requestNotificationPermission } from '../actions/notificationSettings';
import { recordPrayer } from '../actions/prayerEvents';
import { collectPushMessages } from '../actions/push';
import { attachDraftMedia, editStoryDraft } from '../actions/storyDrafts';
import { startStretch } from '../actions/stretches';
import { linkOpened } from '../reducers/device';
import { noteDraftEdited } from '../reducers/noteDrafts';
import { appleDisplayNameReceived, emailRequested } from '../reducers/signIn';
import { draftUploadChanged } from '../reducers/storyDrafts';

const DRAFT = { id: 'draft-1', kind: 'update' };
const WALK = { teamId: TEAM_ID, storyId: 'story-1' };

/** Fills every persisted slice through the real store, and returns the contents of both storages. */
export async function createStorageDump() {
  const device = await launchTestDevice({
    teams: [
      buildTeam(),
      buildTeam({ id: 'team-2', role: 'goer', name: 'Harbor School' }),
    ],
    stories: [
      buildStory({ id: 'story-1' }),
      buildStory({ id: 'story-2', title: 'The clinic', order: 1 }),
    ],
    prayerEvents: [buildPrayerEvent()],
    pushMessages: [{ id: 'message-1', kind: 'approval', teamId: TEAM_ID }],
  });
  const { dispatch } = device.store;
  const { clock, network, secureStorage, storage } = device.services;

  await dispatch(requestNotificationPermission());
  await dispatch(collectPushMessages());
  network.setOnline(false);
  dispatch(
    startStretch({
      teamId: TEAM_ID,
      lengthDays: 3,
      cadence: 'daily',
      reminderTime: '20:30',
    }),
  );
  await clock.setTimeZone('Europe/London');
  await dispatch(
    recordPrayer({ ...WALK, id: 'event-1', note: 'For the clinic' }),
  );
  dispatch(noteDraftEdited({ ...WALK, text: 'For the school' }));
  dispatch(editStoryDraft(DRAFT, { title: 'The roof is on' }));
  await dispatch(attachDraftMedia(DRAFT, buildLocalVideo()));
  dispatch(draftUploadChanged({ storyId: DRAFT.id, isUploadUnfinished: true }));
  dispatch(linkOpened('https://alongside.test/join#K7MQ4XRA'));
  dispatch(
    emailRequested({ email: 'ruth@example.org', requestedAt: clock.getNow() }),
  );
  dispatch(appleDisplayNameReceived('Ruth'));
  await device.waitUntilIdle();
  await device.terminateApp();

  return {
    storage: Object.fromEntries(storage.items),
    secureStorage: Object.fromEntries(secureStorage.items),
  };
}
