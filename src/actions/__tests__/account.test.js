import {
  buildUnauthorizedResponse,
  buildUnavailableResponse,
} from '../../../testUtils/createFakeApi';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { buildPrayerEvent, buildTeam } from '../../../testUtils/factories';
import { selectSessionStatus } from '../../selectors/session';
import { selectToast } from '../../selectors/toast';
import { deleteAccount } from '../account';
import { recordPrayer } from '../prayerEvents';
import { signOut } from '../session';
import { refreshAllData } from '../sync';

let device;

beforeEach(async () => {
  device = await launchTestDevice({ teams: [buildTeam()] });
});

const getStatus = () => device.select(selectSessionStatus);

async function refreshWithRevokedToken() {
  device.api.setHandler('getProfile', buildUnauthorizedResponse);
  await device.store.dispatch(refreshAllData());
}

it.each([
  ['revokeCurrentSession', signOut],
  ['deleteAccount', deleteAccount],
])(
  'shows no signed-out notice when a 401 precedes the response to %s',
  async (endpointName, createThunk) => {
    device.api.setHandler(endpointName, refreshWithRevokedToken);
    const toasts = [];
    device.store.subscribe(() =>
      toasts.push(device.select(selectToast).content),
    );

    await device.dispatch(createThunk());

    expect(getStatus()).toBe('signedOut');
    expect(toasts.filter(Boolean)).toEqual([]);
  },
);

it('erases unsent prayers with the account', async () => {
  device.api.setHandler('createPrayerEvent', buildUnavailableResponse);
  device.api.setHandler('deleteAccount', () => null);
  await device.store.dispatch(
    recordPrayer(buildPrayerEvent({ note: 'For the clinic' })),
  );

  await device.store.dispatch(deleteAccount());

  expect(await device.readStoredText()).not.toContain('For the clinic');
});

it('ends the session on a 401 that follows a failed deletion', async () => {
  device.api.setHandler('deleteAccount', buildUnavailableResponse);
  await device.store.dispatch(deleteAccount());

  await refreshWithRevokedToken();

  expect(getStatus()).toBe('signedOut');
});

it('signs out and reports a failure when the deletion itself gets a 401', async () => {
  device.api.setHandler('deleteAccount', buildUnauthorizedResponse);

  const { error } = await device.dispatch(deleteAccount());

  expect(error.status).toBe(401);
  expect(getStatus()).toBe('signedOut');
});

describe('after a deletion without a response', () => {
  beforeEach(async () => {
    device.api.setHandler('createPrayerEvent', buildUnavailableResponse);
    device.api.setHandler('deleteAccount', () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await device.store.dispatch(
      recordPrayer(buildPrayerEvent({ note: 'For the clinic' })),
    );
    await device.store.dispatch(deleteAccount());
  });

  it('erases unsent prayers when the next launch gets a 401', async () => {
    device.api.setHandler('getProfile', buildUnauthorizedResponse);

    await device.restartApp();

    expect(await device.readStoredText()).not.toContain('For the clinic');
  });

  it('retains them at a 401 once a refresh has shown that the account exists', async () => {
    await device.store.dispatch(refreshAllData());

    await refreshWithRevokedToken();
    await device.waitUntilIdle();

    expect(await device.readStoredText()).toContain('For the clinic');
  });
});
