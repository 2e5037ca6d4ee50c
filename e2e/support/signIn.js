import { expect } from '@playwright/test';

import { getField, pressButton } from './controls';

export const getSignInCodeField = (page) => getField(page, '6-digit number');

export async function submitEmailAddress(page, email) {
  await getField(page, 'Email address').fill(email);
  await pressButton(page, 'Continue');
}

/** Starts from Welcome, and returns the emailed number. */
export async function requestSignInCode(page, backend, email) {
  await pressButton(page, 'Continue with email');
  await submitEmailAddress(page, email);
  await expect(getSignInCodeField(page)).toBeFocused();
  const { code } = await backend.readSignInEmail(email);
  return code;
}

export async function signInByEmail(
  page,
  backend,
  email = backend.createEmailAddress(),
) {
  const code = await requestSignInCode(page, backend, email);
  await getSignInCodeField(page).fill(code);
}
