import {
  buildUnauthorizedResponse,
  buildUnavailableResponse,
} from '../../../testUtils/createFakeApi';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { buildStory, buildTeam, TEAM_ID } from '../../../testUtils/factories';
import { callEndpoint } from '../../api/callEndpoint';
import { getErrorMessage } from '../../api/errors';
import { api } from '../../api/generated/endpoints';
import { cacheInvalidated, cacheUpdated } from '../../reducers/cache';
import { selectRefreshError } from '../../selectors/cache';
import { selectSessionStatus } from '../../selectors/session';
import { selectAreStoriesLoaded, selectStories } from '../../selectors/stories';
import { selectTeam } from '../../selectors/teams';
import { refreshAllData } from '../sync';

const team = buildTeam();
let device;

beforeEach(async () => {
  device = await launchTestDevice({ teams: [team], stories: [buildStory()] });
});

describe('refresh', () => {
  it.each([1, 20])('takes 4 requests for %i teams', async (teamCount) => {
    device.serverData.teams = Array.from({ length: teamCount }, (_, index) =>
      buildTeam({ id: `team-${index + 1}` }),
    );
    const initialRequestCount = device.api.getRequests().length;

    await device.dispatch(refreshAllData());

    expect(device.api.getRequests()).toHaveLength(initialRequestCount + 4);
  });

  it('times out after 15 seconds', async () => {
    device.api.setHandler('listTeams', () => new Promise(() => {}));

    const refresh = device.store.dispatch(refreshAllData());
    await jest.advanceTimersByTimeAsync(15_000);
    await refresh;

    expect(getErrorMessage(device.select(selectRefreshError))).toMatch(
      /took too long/,
    );
  });

  it('drops a lost team even when the stories request fails', async () => {
    device.serverData.teams = [];
    device.api.setHandler('listStories', buildUnavailableResponse);

    await device.store.dispatch(refreshAllData());

    expect(device.select(selectTeam, TEAM_ID)).toBeUndefined();
    expect(device.select(selectStories)).toEqual([]);
  });

  it('stores a response whose tag was invalidated while it was in flight', async () => {
    device.api.setHandler('listStories', () => {
      device.store.dispatch(api.util.invalidateTags(['stories']));
      return [];
    });

    device.store.dispatch(cacheInvalidated(['stories']));
    await device.waitUntilIdle();

    expect(device.select(selectStories)).toEqual([]);
  });

  it('never undoes a write that completed while it was in flight', async () => {
    const renamedTeam = { ...team, name: 'Valley Clinic' };
    device.api.setHandler('renameTeam', () => renamedTeam);
    device.api.setHandler('listTeams', async () => {
      device.api.setHandler('listTeams', buildUnavailableResponse);
      await device.store.dispatch(
        callEndpoint(api.endpoints.renameTeam, {
          teamId: TEAM_ID,
          teamUpdate: { name: renamedTeam.name },
        }),
      );
      return [team];
    });

    await device.dispatch(refreshAllData());

    expect(device.select(selectTeam, TEAM_ID).name).toBe('Valley Clinic');
  });

  it("is not needed to drop a team's stories after leaving it", async () => {
    device.api.setHandler('endMembership', () =>
      device.services.network.setOnline(false),
    );

    await device.store.dispatch(
      callEndpoint(api.endpoints.endMembership, {
        membershipId: team.membershipId,
      }),
    );

    expect(device.select(selectStories)).toEqual([]);
  });

  it("is needed again for a team's stories after rejoining it", () => {
    device.store.dispatch(cacheUpdated({ teams: [] }));

    device.store.dispatch(cacheUpdated({ teams: [team] }));

    expect(device.select(selectAreStoriesLoaded, TEAM_ID)).toBe(false);
  });
});

describe('a return to the foreground', () => {
  async function returnToForeground() {
    device.services.appState.setForeground(false);
    device.services.appState.setForeground(true);
    await jest.advanceTimersByTimeAsync(2000);
    await device.waitUntilIdle();
  }

  it.each([false, true])(
    'refreshes once when areWebSocketsBlocked=%s',
    async (areWebSocketsBlocked) => {
      device.areWebSocketsBlocked = areWebSocketsBlocked;
      const initialRequestCount = device.api.getRequests('listStories').length;

      await returnToForeground();

      expect(device.api.getRequests('listStories')).toHaveLength(
        initialRequestCount + 1,
      );
    },
  );
});

describe('the WebSocket', () => {
  const getSocket = () => device.services.webSockets.getLatest();

  it.each([
    ['a stories frame arrives', () => device.emitLiveUpdate('stories')],
    ['a teams frame arrives', () => device.emitLiveUpdate('teams')],
    ['it opens', () => getSocket().emitOpen()],
  ])('refreshes the stories when %s', async (description, emitEvent) => {
    device.serverData.stories = [];

    emitEvent();
    await device.waitUntilIdle();

    expect(device.select(selectStories)).toEqual([]);
  });

  it('reconnects after it drops', async () => {
    getSocket().emitClose();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getSocket().isClosed).toBe(false);
  });

  it('closes in the background', () => {
    device.services.appState.setForeground(false);

    expect(getSocket().isClosed).toBe(true);
  });

  it('ends a revoked session', async () => {
    device.api.setHandler('getProfile', buildUnauthorizedResponse);

    getSocket().emitClose(4401);
    await device.waitUntilIdle();

    expect(device.select(selectSessionStatus)).toBe('signedOut');
  });
});
