import {
  buildUnauthorizedResponse,
  buildUnavailableResponse,
} from '../../../testUtils/createFakeApi';
import {
  buildStory,
  buildStretch,
  buildTeam,
  buildTeams,
  TEAM_ID,
} from '../../../testUtils/factories';
import { selectRequestedWalk } from '../../selectors/notifications';
import { selectToast } from '../../selectors/toast';
import { refreshAllData } from '../sync';

import { launchReminderDevice } from './reminderDevice';

const UPDATE_WALK = { teamId: TEAM_ID, storyId: 'update-1' };

let device;

function publishUpdate() {
  const { serverData } = device;
  serverData.stories.push(buildStory({ id: 'update-1', kind: 'update' }));
  serverData.pushMessages = [
    { id: 'message-1', kind: 'update', ...UPDATE_WALK },
  ];
}

const emitPushFrame = () => device.emitLiveUpdate('push');

function openLiveConnection() {
  device.services.webSockets.getLatest().emitOpen();
  return device.waitUntilIdle();
}

async function runTaskWithAppClosed() {
  await device.terminateApp();
  await device.launchForEvent(device.services.backgroundTask.runTask);
}

describe('push messages', () => {
  beforeEach(async () => {
    device = await launchReminderDevice();
  });

  it('need one token registration per session', async () => {
    await openLiveConnection();
    await device.restartApp();

    expect(device.api.getRequests('registerPushToken')).toMatchObject([
      { body: { token: expect.any(String), platform: 'ios' } },
    ]);
  });

  it.each([
    ['on a push frame', emitPushFrame],
    ['when the live connection opens', openLiveConnection],
    ['by the background task', runTaskWithAppClosed],
  ])('are shown and acknowledged %s', async (description, collectMessages) => {
    publishUpdate();

    await collectMessages();

    expect(device.services.notifications.getDisplayed()).toMatchObject([
      {
        id: 'message-1',
        title: 'Highland Clinic',
        body: "There's something new to read.",
      },
    ]);
    expect(device.serverData.pushMessages).toEqual([]);
  });

  it('show once although the acknowledgement is lost', async () => {
    device.api.setHandler('acknowledgePushMessages', buildUnavailableResponse);
    publishUpdate();
    await emitPushFrame();

    await runTaskWithAppClosed();

    expect(device.services.notifications.deliveries).toHaveLength(1);
  });

  it('wait on the server while their story cannot be fetched', async () => {
    device.api.setHandler('listStories', buildUnavailableResponse);
    publishUpdate();

    await emitPushFrame();

    expect(device.services.notifications.deliveries).toEqual([]);
    expect(device.serverData.pushMessages).toHaveLength(1);
  });
});

describe('an approval', () => {
  it("is shown with the app closed, and its tap opens the team's walk", async () => {
    device = await launchReminderDevice({
      teams: [buildTeam({ status: 'pending' })],
    });
    device.serverData.teams = [buildTeam()];
    device.serverData.pushMessages = [
      { id: 'message-1', kind: 'approval', teamId: TEAM_ID, storyId: null },
    ];

    await runTaskWithAppClosed();
    await device.pressNotification();

    expect(device.select(selectRequestedWalk)).toEqual({ teamId: TEAM_ID });
  });
});

describe("an update's notification", () => {
  async function pressWithoutCache() {
    await device.terminateApp();
    device.services.storage.failReads(/^persist:stories/);
    await device.launchForEvent(device.pressNotification);
  }

  function deleteUpdate() {
    device.serverData.stories.pop();
    return device.dispatch(refreshAllData());
  }

  beforeEach(async () => {
    device = await launchReminderDevice();
    publishUpdate();
    await emitPushFrame();
  });

  it('requests its walk from a cold start', async () => {
    await device.terminateApp();

    await device.launchForEvent(device.pressNotification);

    expect(device.select(selectRequestedWalk)).toEqual(UPDATE_WALK);
  });

  it('fetches a story that is not cached before it requests the walk', async () => {
    await pressWithoutCache();

    expect(device.select(selectRequestedWalk)).toEqual(UPDATE_WALK);
  });

  it('says why a story that is not cached cannot open offline', async () => {
    device.services.network.setOnline(false);

    await pressWithoutCache();

    expect(device.select(selectRequestedWalk)).toBeNull();
    expect(device.select(selectToast).content.message).toMatch(/connection/);
  });

  it.each([
    ['deleted', deleteUpdate],
    ['prayed over', () => device.recordPrayer(UPDATE_WALK)],
  ])('is cleared once the story is %s', async (description, applyChange) => {
    await applyChange();

    expect(device.services.notifications.getDisplayed()).toEqual([]);
  });
});

describe('the background task, with three daily 60-day stretches', () => {
  beforeEach(async () => {
    const teams = buildTeams(3);
    const stretches = teams.map((team) =>
      buildStretch({ teamId: team.id, endDate: '2027-04-29' }),
    );
    device = await launchReminderDevice({ teams, stretches });
  });

  it('starts from the soonest 48 reminders', () => {
    expect(device.listScheduledTimes()).toHaveLength(48);
    expect(device.listScheduledTimes().at(-1)).toBe('03-16T08:00');
  });

  it('refills them offline', async () => {
    await device.terminateApp();
    device.services.network.setOnline(false);
    await device.services.clock.setNow('2027-03-10T12:00Z');

    await runTaskWithAppClosed();

    expect(device.listScheduledTimes()).toHaveLength(48);
    expect(device.listScheduledTimes().at(-1)).toBe('03-26T08:00');
  });

  it.each([
    ['a removal', () => []],
    ['a 401', buildUnauthorizedResponse],
  ])('cancels them after %s', async (description, listTeams) => {
    device.api.setHandler('listTeams', listTeams);

    await runTaskWithAppClosed();

    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('sends a queued prayer', async () => {
    device.services.network.setOnline(false);
    await device.recordPrayer();
    await device.terminateApp();
    device.services.network.setOnline(true);

    await runTaskWithAppClosed();

    expect(device.serverData.prayerEvents).toHaveLength(1);
  });

  it('fetches no stories when nothing is new', async () => {
    const initialRequestCount = device.api.getRequests().length;

    await runTaskWithAppClosed();

    expect(device.api.getRequests().slice(initialRequestCount)).toMatchObject([
      { name: 'listTeams' },
      { name: 'listStretches' },
      { name: 'listPushMessages' },
    ]);
  });
});
