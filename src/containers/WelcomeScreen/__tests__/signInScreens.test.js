import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../testUtils/createFakeApi';
import {
  advanceTimers,
  waitUntilSettled,
} from '../../../../testUtils/deviceEvents';
import {
  enterText,
  pressControl,
  renderApp,
  reopenApp,
} from '../../../../testUtils/renderApp';
import {
  CODE_LABEL,
  EMAIL,
  findTwoPaths,
  findWelcome,
  renderSignedOutApp,
  submitEmailAddress,
} from '../../../../testUtils/signInScreens';

describe('Welcome', () => {
  it('offers only the providers that the build has', async () => {
    await renderApp({
      isSignedIn: false,
      arrange({ services }) {
        services.identity.providers = ['google'];
      },
    });

    expect(screen.getByRole('button', { name: /Google/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Apple/ })).toBeNull();
  });

  it('shows no error when the provider prompt is cancelled', async () => {
    const { api, services } = await renderSignedOutApp();
    services.identity.setNextCredential(null);

    await pressControl('Continue with Google');
    await waitUntilSettled();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(api.getRequests('signInWithProvider')).toEqual([]);
  });

  it('suggests email when the provider prompt fails', async () => {
    const { services } = await renderSignedOutApp();
    services.identity.setNextCredential(new Error('state mismatch'));

    await pressControl('Continue with Apple');

    expect(await screen.findByRole('alert')).toHaveTextContent(/with email/);
  });

  it('says that an opened invite is waiting', async () => {
    const { services } = await renderSignedOutApp();

    await act(async () => services.links.emitUrl('alongside://join#K7MQ4XRA'));

    expect(screen.getByText('Your invite is waiting')).toBeOnTheScreen();
  });

  it("opens the server's privacy page", async () => {
    const { services } = await renderSignedOutApp();

    await pressControl('Privacy', 'link');

    expect(services.links.openedUrls).toEqual([
      'https://alongside.test/privacy',
    ]);
  });
});

describe('email entry', () => {
  it('takes the address from a pasted contact', async () => {
    const { api } = await renderSignedOutApp();

    await submitEmailAddress(` Ruth <${EMAIL}> `);

    await screen.findByLabelText(CODE_LABEL);
    expect(api.getRequests('requestSignInEmail')).toMatchObject([
      { body: { email: EMAIL } },
    ]);
  });

  it('explains a malformed address without sending it', async () => {
    const { api } = await renderSignedOutApp();

    await submitEmailAddress('ruth@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check that address/);
    expect(api.getRequests('requestSignInEmail')).toEqual([]);
  });

  it('lets a rate-limited address use a number that it already has', async () => {
    const { api } = await renderSignedOutApp();
    api.setHandler('requestSignInEmail', () =>
      buildErrorResponse(429, 'sign_in_email_rate_limited'),
    );
    await submitEmailAddress();

    await pressControl('I already have a number');

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });
});

describe('the number screen', () => {
  let device;

  beforeEach(async () => {
    device = await renderSignedOutApp();
    await submitEmailAddress();
  });

  const listSentCodes = () =>
    device.api.getRequests('verifySignInEmail').map(({ body }) => body.code);

  async function enterRefusedCode(errorCode) {
    device.api.setHandler('verifySignInEmail', () =>
      buildErrorResponse(400, errorCode),
    );
    await enterText(CODE_LABEL, '111111');
    return screen.findByRole('alert');
  }

  it('replaces typed digits with a pasted number', async () => {
    await enterText(CODE_LABEL, '48');

    await enterText(CODE_LABEL, '48482 193');

    await findTwoPaths();
    expect(listSentCodes()).toEqual(['482193']);
  });

  it('spends no attempt on a number with too many digits', async () => {
    await enterText(CODE_LABEL, '48219377');

    expect(screen.getByRole('alert')).toHaveTextContent(/too many digits/);
    expect(listSentCodes()).toEqual([]);
  });

  it.each([
    ['sign_in_code_incorrect', /doesn't match/],
    ['sign_in_expired', /send yourself a new one/],
    ['sign_in_code_locked', /tap its link/],
  ])('explains %s', async (errorCode, expectedText) => {
    expect(await enterRefusedCode(errorCode)).toHaveTextContent(expectedText);
  });

  it('starts a new number when a digit follows a refused one', async () => {
    await enterRefusedCode('sign_in_code_incorrect');

    await enterText(CODE_LABEL, '1111114');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('4');
  });

  it('sends the same number on Retry after the 15 s timeout', async () => {
    device.api.setHandler('verifySignInEmail', () => new Promise(() => {}));
    await enterText(CODE_LABEL, '482193');
    await advanceTimers(15_000);

    await pressControl('Retry');

    expect(listSentCodes()).toEqual(['482193', '482193']);
  });

  it('clears the old number when the email is sent again', async () => {
    await enterRefusedCode('sign_in_expired');

    await pressControl('Send it again');

    await screen.findByText('A new email is on its way');
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it('is not restored after Use another address', async () => {
    await pressControl('Use another address');

    await reopenApp(device);
    await waitUntilSettled();

    expect(await findWelcome()).toBeOnTheScreen();
  });
});
