import {
  buildErrorResponse,
  buildUnauthorizedResponse,
  buildUnavailableResponse,
} from '../../../testUtils/createFakeApi';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import {
  buildProfile,
  buildStory,
  buildTeam,
  TEAM_ID,
} from '../../../testUtils/factories';
import { selectPendingEvents } from '../../selectors/prayerEvents';
import { selectStory } from '../../selectors/stories';
import { selectToast } from '../../selectors/toast';
import { recordPrayer } from '../prayerEvents';
import { startSession } from '../session';
import { refreshAllData, syncWithServer } from '../sync';

const story = buildStory();
let device;

beforeEach(async () => {
  device = await launchTestDevice({ teams: [buildTeam()], stories: [story] });
});

async function submitPrayer(id = 'event-1') {
  await device.dispatch(
    recordPrayer({
      id,
      teamId: TEAM_ID,
      storyId: story.id,
      note: 'For the clinic',
    }),
  );
}

const getPendingIds = () =>
  device.select(selectPendingEvents).map(({ id }) => id);
const getSentIds = () =>
  device.api.getRequests('createPrayerEvent').map(({ body }) => body.id);

describe('a prayer recorded offline', () => {
  beforeEach(async () => {
    await device.setOnline(false);
    await submitPrayer();
  });

  it('is sent once when the connection returns', async () => {
    await device.setOnline(true);

    expect(getSentIds()).toEqual(['event-1']);
  });

  it('is sent once after a restart while offline', async () => {
    await device.restartApp();
    await device.setOnline(true);
    await device.restartApp();

    expect(getSentIds()).toEqual(['event-1']);
  });

  it('retains the localDate on which it was recorded', async () => {
    await device.services.clock.setNow('2027-03-02T07:00:00Z');
    await device.setOnline(true);

    expect(device.serverData.prayerEvents).toMatchObject([
      { localDate: '2027-03-01' },
    ]);
  });

  it('is sent when the cache read throws at launch', async () => {
    device.services.storage.failReads(/^persist:/);
    await device.restartApp();
    await device.setOnline(true);

    expect(getSentIds()).toEqual(['event-1']);
  });

  it('is sent when its own read throws at launch and succeeds later', async () => {
    device.services.storage.failReads();
    await device.restartApp();
    device.services.storage.clearFailures();
    await device.setOnline(true);

    expect(getSentIds()).toEqual(['event-1']);
  });

  it('is sent when the cache read takes 6 seconds at launch', async () => {
    await device.terminateApp();
    const resumeReads = device.services.storage.pauseReads(/^persist:/);
    const launch = device.launchApp();
    await jest.advanceTimersByTimeAsync(6000);
    resumeReads();
    await launch;
    await device.setOnline(true);

    expect(getSentIds()).toEqual(['event-1']);
  });
});

it('rejects and queues nothing when the storage write fails', async () => {
  device.services.storage.failWrites(/^pendingEvent:/);

  await expect(submitPrayer()).rejects.toThrow('Storage write failed');
  expect(getPendingIds()).toEqual([]);
});

it.each([
  [
    'a 403 from a proxy',
    () => new Response('<html>Forbidden</html>', { status: 403 }),
  ],
  ['a 503 from the API', buildUnavailableResponse],
])('leaves the event queued after %s', async (description, handler) => {
  device.api.setHandler('createPrayerEvent', handler);

  await submitPrayer();

  expect(getPendingIds()).toEqual(['event-1']);
});

it('retries by itself after a 503', async () => {
  device.api.setHandler(
    'createPrayerEvent',
    jest.fn().mockReturnValueOnce(buildUnavailableResponse()),
  );

  await submitPrayer();
  await jest.advanceTimersByTimeAsync(1000);
  await device.waitUntilIdle();

  expect(getSentIds()).toEqual(['event-1', 'event-1']);
});

describe('a queue with a refused event, a repeated 503 and a lost response', () => {
  const storedIds = new Set();

  beforeEach(async () => {
    storedIds.clear();
    await device.setOnline(false);
    for (const id of ['refused', 'unavailable', 'responseLost']) {
      await submitPrayer(id);
    }
    device.api.setHandler('createPrayerEvent', ({ body: { id } }) => {
      const attemptCount = getSentIds().filter(
        (sentId) => sentId === id,
      ).length;
      if (id === 'refused') {
        return buildErrorResponse(403, 'membership_not_active');
      }
      if (id === 'unavailable' && attemptCount <= 5) {
        return buildUnavailableResponse();
      }
      storedIds.add(id);
      return id === 'responseLost' && attemptCount === 1
        ? Promise.reject(new TypeError('Network request failed'))
        : null;
    });
    await device.setOnline(true);
    for (let retryIndex = 0; retryIndex < 6; retryIndex += 1) {
      await device.store.dispatch(syncWithServer());
    }
  });

  it('stores the two accepted events and empties', () => {
    expect([...storedIds]).toEqual(['unavailable', 'responseLost']);
    expect(getPendingIds()).toEqual([]);
  });

  it('shows one notice for the refused event', () => {
    expect(device.select(selectToast)).toMatchObject({
      id: 1,
      content: { title: "A prayer couldn't be passed on" },
    });
  });
});

it('counts a sent prayer once on its story', async () => {
  await submitPrayer();
  await device.store.dispatch(refreshAllData());

  expect(device.select(selectStory, story.id).prayerCount).toBe(1);
});

describe('a prayer that was answered with 401', () => {
  const handleEvent = jest.fn();

  beforeEach(async () => {
    device.api.setHandler('createPrayerEvent', buildUnauthorizedResponse);
    await submitPrayer();
    device.api.setHandler('createPrayerEvent', handleEvent.mockClear());
  });

  async function signInAs(userId) {
    device.serverData.profile = buildProfile({ id: userId });
    await device.dispatch(
      startSession({ token: 'token-2', profile: device.serverData.profile }),
    );
  }

  it('is not sent as another account', async () => {
    await signInAs('user-2');

    expect(handleEvent).not.toHaveBeenCalled();
  });

  it("is absent from another account's state", async () => {
    await signInAs('user-2');

    expect(JSON.stringify(device.store.getState())).not.toContain(
      'For the clinic',
    );
  });

  it('is sent once when its own account signs in again', async () => {
    await signInAs('user-1');

    expect(handleEvent).toHaveBeenCalledTimes(1);
  });
});
