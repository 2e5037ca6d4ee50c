import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const PATHS_BY_PAGE_NAME = {
  'Home page': '/',
  'Invite page': '/join#K7MQ4XRA',
  'Invite page, no code': '/join',
  'Sign-in page': `/sign-in#${'a'.repeat(43)}`,
  'Privacy page': '/privacy',
  'Terms page': '/terms',
  'Account deletion page': '/delete-account',
};

test('Sign-in email', async ({ backend, page }) => {
  const email = backend.createEmailAddress();
  await backend.sendRequest('POST /auth/email', { data: { email } });
  const { code, html } = await backend.readSignInEmail(email);

  await page.setContent(html);

  await expect(page.getByText(code, { exact: true })).toBeVisible();
  await captureScreen(page, 'Sign-in email');
});

for (const [name, path] of Object.entries(PATHS_BY_PAGE_NAME)) {
  test(name, async ({ backend, page }) => {
    await page.goto(backend.url + path);

    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await captureScreen(page, name);
  });
}
