import { buildUnauthorizedResponse } from '../../../testUtils/createFakeApi';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { buildStory, buildTeam, TEAM_ID } from '../../../testUtils/factories';
import { selectSessionStatus } from '../../selectors/session';
import { selectTeams } from '../../selectors/teams';
import { recordPrayer } from '../prayerEvents';
import { signOut } from '../session';
import { refreshAllData } from '../sync';

let device;

beforeEach(async () => {
  device = await launchTestDevice({
    teams: [buildTeam()],
    stories: [buildStory()],
  });
});

const getStatus = () => device.select(selectSessionStatus);

async function rejectSession() {
  device.api.setHandler('getProfile', buildUnauthorizedResponse);
  await device.store.dispatch(refreshAllData());
}

it('restores the session and the cache offline', async () => {
  device.services.network.setOnline(false);

  await device.restartApp();

  expect(getStatus()).toBe('signedIn');
  expect(device.select(selectTeams)).toHaveLength(1);
});

it('discards a token that the keychain retained across a reinstall', async () => {
  await device.terminateApp();
  device.services.storage.items.clear();

  await device.launchApp();

  expect(getStatus()).toBe('signedOut');
  expect(await device.readStoredText()).not.toContain('token-1');
});

it('restores the session on foreground after a failed keychain read', async () => {
  device.services.appState.setForeground(false);
  device.services.secureStorage.failReads();
  await device.restartApp();

  device.services.secureStorage.clearFailures();
  device.services.appState.setForeground(true);
  await device.waitUntilIdle();

  expect(getStatus()).toBe('signedIn');
});

it('stays signed in after a network error', async () => {
  device.api.setHandler('getProfile', () =>
    Promise.reject(new TypeError('Network request failed')),
  );

  await device.store.dispatch(refreshAllData());

  expect(getStatus()).toBe('signedIn');
});

describe.each([
  ['a sign-out', () => device.store.dispatch(signOut())],
  ['a 401', rejectSession],
])('after %s', (description, endCurrentSession) => {
  beforeEach(async () => {
    await endCurrentSession();
    await device.waitUntilIdle();
  });

  it('is signed out', () => {
    expect(getStatus()).toBe('signedOut');
  });

  it('leaves no token, name or story on disk', async () => {
    expect(await device.readStoredText()).not.toMatch(
      /token-1|Ruth|Hannah|Highland|midwife/,
    );
  });
});

it('revokes the session on the server at sign-out', async () => {
  await device.store.dispatch(signOut());

  expect(device.api.getRequests('revokeCurrentSession')).toMatchObject([
    { token: 'token-1' },
  ]);
});

it('stays signed out when the keychain refuses to remove the token', async () => {
  device.services.secureStorage.failWrites();
  await device.store.dispatch(signOut());

  await device.restartApp();

  expect(getStatus()).toBe('signedOut');
});

it('discards unsent prayers at an offline sign-out', async () => {
  device.services.network.setOnline(false);
  await device.store.dispatch(
    recordPrayer({
      id: 'event-1',
      teamId: TEAM_ID,
      storyId: 'story-1',
      note: 'For the clinic',
    }),
  );

  await device.store.dispatch(signOut());

  expect(await device.readStoredText()).not.toContain('For the clinic');
});

it('discards a refresh that is answered after sign-out', async () => {
  device.api.setHandler('listTeams', async () => {
    await device.store.dispatch(signOut());
    return device.serverData.teams;
  });

  await device.dispatch(refreshAllData());

  expect(device.select(selectTeams)).toEqual([]);
});
