import { buildGoerData } from '../../../testUtils/authoring';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { TEAM_ID } from '../../../testUtils/factories';
import { buildInvite } from '../../../testUtils/invites';
import { api } from '../../api/generated/endpoints';
import { selectTeams } from '../../selectors/teams';

const JOIN_COUNT = 300;
const JOIN_INTERVAL_MS = 200;
const DRAIN_DURATION_MS = 30_000;

const { getInvite } = api.endpoints;
let device;
let serverUses;

const getCachedUses = () =>
  getInvite.select({ teamId: TEAM_ID })(device.store.getState()).data.uses;

const emitFrame = (topic) =>
  device.services.webSockets.getLatest().emitMessage({ topic });

/** Each response holds the state at the time of its request, and arrives `latencyMs` later. */
async function subscribeToInvite(latencyMs) {
  device.api.setHandler('getInvite', () => {
    const invite = buildInvite({ uses: serverUses });
    return new Promise((resolve) => setTimeout(resolve, latencyMs, invite));
  });
  device.store.dispatch(getInvite.initiate({ teamId: TEAM_ID }));
  await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
}

async function emitJoins(joinCount) {
  for (let index = 0; index < joinCount; index += 1) {
    serverUses += 1;
    emitFrame('memberships');
    await jest.advanceTimersByTimeAsync(JOIN_INTERVAL_MS);
  }
}

beforeEach(async () => {
  serverUses = 0;
  device = await launchTestDevice(buildGoerData());
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(() => jest.useRealTimers());

it('refetches at once for a single frame', async () => {
  await subscribeToInvite(50);

  await emitJoins(1);

  expect(getCachedUses()).toBe(1);
});

describe.each([
  { latencyMs: 50, maxRequestCount: 22 },
  { latencyMs: 10_000, maxRequestCount: 9 },
])(
  '300 joins in a minute at a latency of $latencyMs ms',
  ({ latencyMs, maxRequestCount }) => {
    beforeEach(async () => {
      await subscribeToInvite(latencyMs);
      await emitJoins(JOIN_COUNT);
      await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
    });

    it(`take at most ${maxRequestCount} requests`, () => {
      expect(device.api.getRequests('getInvite').length).toBeLessThanOrEqual(
        maxRequestCount,
      );
    });

    it('end with the state after the last frame', () => {
      expect(getCachedUses()).toBe(JOIN_COUNT);
    });
  },
);

it('throttles each topic separately', async () => {
  await subscribeToInvite(50);
  emitFrame('activity');

  await emitJoins(1);

  expect(getCachedUses()).toBe(1);
});

it('does not throttle the frame that takes a team away', async () => {
  emitFrame('teams');
  await device.waitUntilIdle();
  device.serverData.teams = [];

  emitFrame('teams');
  await device.waitUntilIdle();

  expect(selectTeams(device.store.getState())).toEqual([]);
});
