import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../testUtils/createFakeApi';
import {
  enterText,
  openTab,
  pressControl,
  renderApp,
  reopenApp,
} from '../../../testUtils/renderApp';
import {
  CODE_LABEL,
  EMAIL,
  findTwoPaths,
  findWelcome,
  renderSignedOutApp,
  submitEmailAddress,
} from '../../../testUtils/signInScreens';

const LINK = 'https://alongside.test/sign-in#link-secret';

it('signs in on the last digit of the emailed number', async () => {
  const device = await renderSignedOutApp();
  await submitEmailAddress();

  await enterText(CODE_LABEL, '48219');
  await enterText(CODE_LABEL, '482193');

  expect(await findTwoPaths()).toBeOnTheScreen();
  expect(device.api.getRequests('verifySignInEmail')).toMatchObject([
    { body: { email: EMAIL, code: '482193' } },
  ]);
});

it('returns to the number screen after the OS closed the app', async () => {
  const device = await renderSignedOutApp();
  await submitEmailAddress();
  await screen.findByLabelText(CODE_LABEL);

  await reopenApp(device);

  expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
});

it('shows progress while the link that launched the app is verified', async () => {
  await renderApp({
    isSignedIn: false,
    arrange({ api, services }) {
      api.setHandler('verifySignInEmail', () => new Promise(() => {}));
      services.links.setInitialUrl(LINK);
    },
  });

  expect(await screen.findByText('Signing you in')).toBeOnTheScreen();
});

it('leads from an expired link to the address field', async () => {
  const device = await renderSignedOutApp();
  device.api.setHandler('verifySignInEmail', () =>
    buildErrorResponse(400, 'sign_in_expired'),
  );

  await act(async () => device.services.links.emitUrl(LINK));
  await pressControl('Get a new email');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

it('signs in on Retry after a link was opened offline', async () => {
  const { services } = await renderSignedOutApp();
  await act(async () => {
    services.network.setOnline(false);
    services.links.emitUrl(LINK);
  });
  await screen.findByText(/couldn't reach Alongside/);
  await act(async () => services.network.setOnline(true));

  await pressControl('Retry');

  expect(await findTwoPaths()).toBeOnTheScreen();
});

it('returns to Welcome after Sign out', async () => {
  await renderApp();
  await openTab('Settings');

  await pressControl('Sign out');
  await pressControl('Sign me out');

  expect(await findWelcome()).toBeOnTheScreen();
});

it('deletes an account that has no membership', async () => {
  const device = await renderSignedOutApp();
  device.api.setHandler('deleteAccount', () => null);
  await pressControl('Continue with Apple');
  await pressControl('Account');

  await pressControl('Delete account');
  await pressControl('Delete my account');
  await pressControl('Delete for good');

  expect(await findWelcome()).toBeOnTheScreen();
  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});
