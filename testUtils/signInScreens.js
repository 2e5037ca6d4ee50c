import { screen } from '@testing-library/react-native';

import { buildProfile } from './factories';
import { enterText, pressControl, renderApp } from './renderApp';

export const EMAIL = 'ruth@example.org';

export const CODE_LABEL = '6-digit number';

/** Renders Welcome against an API that gives every sign-in method a new account. */
export function renderSignedOutApp() {
  const profile = buildProfile({ hasMembershipHistory: false });
  const createSession = () => ({ token: 'token-1', profile });
  return renderApp({
    isSignedIn: false,
    profile,
    arrange({ api }) {
      api.setHandler('requestSignInEmail', () => null);
      api.setHandler('verifySignInEmail', createSession);
      api.setHandler('signInWithProvider', createSession);
    },
  });
}

export async function submitEmailAddress(text = EMAIL) {
  await pressControl('Continue with email');
  await enterText('Email address', text);
  await pressControl('Continue');
}

export const findWelcome = () =>
  screen.findByRole('button', { name: 'Continue with email' });

export const findTwoPaths = () =>
  screen.findByRole('button', { name: 'I have an invite' });
