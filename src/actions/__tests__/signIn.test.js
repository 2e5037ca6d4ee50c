import { buildUnavailableResponse } from '../../../testUtils/createFakeApi';
import { launchTestDevice } from '../../../testUtils/createTestDevice';
import { buildProfile } from '../../../testUtils/factories';
import { selectToken } from '../../selectors/session';
import { selectEmailRequest } from '../../selectors/signIn';
import { selectToast } from '../../selectors/toast';
import { signInWithApple, signInWithGoogle } from '../providerSignIn';
import { requestSignInEmail } from '../signIn';

const LINK = 'https://alongside.test/sign-in#link-secret';
const EMAIL = 'typed@example.org';
const FIRST_APPLE_CREDENTIAL = {
  idToken: 'id-token',
  nonce: 'nonce',
  displayName: 'Miriam Okafor',
};

let device;

beforeEach(async () => {
  device = await launchTestDevice({ isSignedIn: false });
  acceptRequests('verifySignInEmail', 'email-session');
  acceptRequests('signInWithProvider', 'provider-session');
});

const getToken = () => device.select(selectToken);
const getToast = () => device.select(selectToast).content;

function acceptRequests(endpointName, token) {
  device.api.setHandler(endpointName, () => ({
    token,
    profile: buildProfile(),
  }));
}

async function openLink(url = LINK) {
  device.services.links.emitUrl(url);
  await device.waitUntilIdle();
}

describe('an emailed link', () => {
  it('is verified once when it is both the launch URL and an event', async () => {
    await device.terminateApp();
    device.services.links.setInitialUrl(LINK);

    await device.launchApp();
    await openLink();

    expect(device.api.getRequests('verifySignInEmail')).toMatchObject([
      { body: { token: 'link-secret' } },
    ]);
    expect(getToken()).toBe('email-session');
  });

  it('shows no notice when it is reported again after signing in', async () => {
    await openLink();

    await openLink();

    expect(getToast()).toBeNull();
  });

  it('is not verified while an account is signed in', async () => {
    await device.store.dispatch(signInWithGoogle());

    await openLink();

    expect(device.api.getRequests('verifySignInEmail')).toEqual([]);
  });

  it('shows a notice while an account is signed in', async () => {
    await device.store.dispatch(signInWithGoogle());

    await openLink();

    expect(getToast().title).toBe("You're already signed in");
  });

  it('does not replace a session in an unreadable keychain', async () => {
    await device.store.dispatch(signInWithGoogle());
    device.services.secureStorage.failReads();
    await device.restartApp();

    await openLink();

    expect(device.api.getRequests('verifySignInEmail')).toEqual([]);
  });

  it('works when tapped again after a network failure', async () => {
    device.services.network.setOnline(false);
    await openLink();
    device.services.network.setOnline(true);

    await openLink();

    expect(getToken()).toBe('email-session');
  });

  it('is never written to disk', async () => {
    device.services.network.setOnline(false);

    await openLink();

    expect(await device.readStoredText()).not.toContain('link-secret');
  });

  it('is not confused with an invite link', async () => {
    await openLink('https://alongside.test/join#K7MQ4XRA');

    expect(device.api.getRequests('verifySignInEmail')).toEqual([]);
  });
});

describe('the requested address', () => {
  beforeEach(async () => {
    device.api.setHandler('requestSignInEmail', () => null);
    await device.store.dispatch(requestSignInEmail(EMAIL));
  });

  it.each([
    [29, EMAIL],
    [31, undefined],
  ])('after a launch %i minutes later is %s', async (minuteCount, expected) => {
    device.services.clock.advanceBy(minuteCount * 60_000);

    await device.restartApp();

    expect(device.select(selectEmailRequest)?.email).toBe(expected);
  });

  it('is removed from disk by a sign-in', async () => {
    await openLink();

    expect(await device.readStoredText()).not.toContain(EMAIL);
  });
});

describe('a provider', () => {
  it("sends Apple's first-time name again after a failure and a restart", async () => {
    device.services.identity.setNextCredential(FIRST_APPLE_CREDENTIAL);
    device.api.setHandler('signInWithProvider', buildUnavailableResponse);
    await device.store.dispatch(signInWithApple());
    await device.restartApp();

    await device.store.dispatch(signInWithApple());

    const [, retryRequest] = device.api.getRequests('signInWithProvider');
    expect(retryRequest.body.displayName).toBe('Miriam Okafor');
  });

  it("does not keep Apple's name after a success", async () => {
    device.services.identity.setNextCredential(FIRST_APPLE_CREDENTIAL);

    await device.store.dispatch(signInWithApple());

    expect(await device.readStoredText()).not.toContain('Miriam Okafor');
  });

  it('does not replace a session that a link started meanwhile', async () => {
    await openLink();

    await device.store.dispatch(signInWithGoogle());

    expect(getToken()).toBe('email-session');
  });
});
