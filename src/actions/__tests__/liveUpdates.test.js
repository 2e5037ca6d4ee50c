import { launchTestDevice } from '../../../testUtils/createTestDevice';
import {
  buildGoerData,
  buildInvite,
  TEAM_ID,
} from '../../../testUtils/factories';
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
    await device.emitLiveUpdate('memberships');
    await jest.advanceTimersByTimeAsync(JOIN_INTERVAL_MS);
  }
}

beforeEach(async () => {
  serverUses = 0;
  device = await launchTestDevice(buildGoerData());
});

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
  await device.emitLiveUpdate('activity');

  await emitJoins(1);

  expect(getCachedUses()).toBe(1);
});

it('does not throttle the frame that removes a team', async () => {
  await device.emitLiveUpdate('teams');
  device.serverData.teams = [];

  await device.emitLiveUpdate('teams');

  expect(device.select(selectTeams)).toEqual([]);
});
