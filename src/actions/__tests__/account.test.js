import { buildErrorResponse } from '../../../testUtils/createFakeApi';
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

const getStatus = () => selectSessionStatus(device.store.getState());
const rejectToken = () => buildErrorResponse(401, 'invalid_session');
const reportOutage = () => buildErrorResponse(503, 'service_unavailable');

async function refreshWithRevokedToken() {
  device.api.setHandler('getProfile', rejectToken);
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
      toasts.push(selectToast(device.store.getState()).content),
    );

    await device.store.dispatch(createThunk());
    await device.waitUntilIdle();

    expect(getStatus()).toBe('signedOut');
    expect(toasts.filter(Boolean)).toEqual([]);
  },
);

it('erases unsent prayers with the account', async () => {
  device.api.setHandler('createPrayerEvent', reportOutage);
  device.api.setHandler('deleteAccount', () => null);
  await device.store.dispatch(
    recordPrayer(buildPrayerEvent({ note: 'For the clinic' })),
  );

  await device.store.dispatch(deleteAccount());

  expect([...device.services.storage.items.values()].join()).not.toContain(
    'For the clinic',
  );
});

it('ends the session on a 401 that follows a failed deletion', async () => {
  device.api.setHandler('deleteAccount', reportOutage);
  await device.store.dispatch(deleteAccount());

  await refreshWithRevokedToken();

  expect(getStatus()).toBe('signedOut');
});

it('signs out and reports a failure when the deletion itself gets a 401', async () => {
  device.api.setHandler('deleteAccount', rejectToken);

  const { error } = await device.store.dispatch(deleteAccount());
  await device.waitUntilIdle();

  expect(error.status).toBe(401);
  expect(getStatus()).toBe('signedOut');
});

describe('after a deletion without a response', () => {
  const getStoredText = () =>
    [...device.services.storage.items.values()].join();

  beforeEach(async () => {
    device.api.setHandler('createPrayerEvent', reportOutage);
    device.api.setHandler('deleteAccount', () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await device.store.dispatch(
      recordPrayer(buildPrayerEvent({ note: 'For the clinic' })),
    );
    await device.store.dispatch(deleteAccount());
  });

  it('erases unsent prayers when the next launch gets a 401', async () => {
    device.api.setHandler('getProfile', rejectToken);

    await device.restartApp();

    expect(getStoredText()).not.toContain('For the clinic');
  });

  it('retains them at a 401 once a refresh has shown that the account exists', async () => {
    await device.store.dispatch(refreshAllData());

    await refreshWithRevokedToken();
    await device.waitUntilIdle();

    expect(getStoredText()).toContain('For the clinic');
  });
});
