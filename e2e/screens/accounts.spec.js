import { expect } from '@playwright/test';

import {
  getCodeField,
  openSettings,
  pressButton,
  submitEmailAddress,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, holdRequests, setOffline } from '../support/network';
import { MEDIA_PATHS } from '../support/sampleContent';
import { openPrayerStep } from '../support/storyWalk';

async function captureWithText(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('Sign-in', async ({ backend, openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Know their story', 'Welcome');

  await page.evaluate(() =>
    window.services.links.emitUrl('alongside://join#K7MQ4XRA'),
  );
  await captureWithText(page, 'invite is waiting', 'Welcome, invited');

  await failRequests(page, 'POST /auth/oauth');
  await pressButton(page, 'Continue with Apple');
  await captureWithText(page, "can't do that", 'Welcome, failed');

  await pressButton(page, 'Continue with email');
  await submitEmailAddress(page, 'ruth@example');
  await captureWithText(page, 'Check that address', 'Email, malformed');

  await submitEmailAddress(page, backend.createEmailAddress());
  await getCodeField(page).fill('482');
  await captureWithText(page, 'spam folder', 'Number');

  const restoreRequests = await failRequests(page, 'POST /auth/email/verify', {
    status: 400,
    code: 'sign_in_code_incorrect',
  });
  await getCodeField(page).fill('482193');
  await captureWithText(page, "doesn't match", 'Number, incorrect');
  await restoreRequests();

  const releaseRequests = await holdRequests(page, 'POST /auth/email/verify');
  await page.evaluate(() =>
    window.services.links.emitUrl('alongside://sign-in#expired-token'),
  );
  await captureWithText(page, 'Signing you in', 'Link, verifying');
  releaseRequests();
  await captureWithText(page, 'has expired', 'Link, expired');
});

test('New account', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  await captureWithText(page, 'What brings you here?', 'Two paths');

  await pressButton(page, 'Account');
  await captureWithText(page, 'Add your name', 'Account');

  await pressButton(page, 'Privacy and help');
  await pressButton(page, 'Who sees my note?');
  await captureWithText(page, 'Your goer does', 'Privacy and help');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.evaluate(() =>
    Object.defineProperty(window.services.config, 'appVersion', {
      get() {
        throw new Error('Render error injected by the test');
      },
    }),
  );
  await pressButton(page, 'Account');
  await captureWithText(page, "wasn't anything you did", 'Recovery');
});

test('Settings', async ({ backend, openApp }) => {
  const { goer } = await backend.createTeam();
  const name = 'Riverside Literacy and Mother-Tongue Translation Partnership';
  await backend.joinTeam(
    goer,
    await backend.createTeam({ name, goerName: 'Tomás' }),
  );
  const page = await openApp({ account: goer });
  await openSettings(page);
  await captureWithText(page, 'Your own team', 'Settings');

  await pressButton(page, `Leave ${name}`);
  await captureWithText(page, 'any stretch ends', 'Leave a team');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit profile');
  page.once('filechooser', (chooser) => chooser.setFiles(MEDIA_PATHS.photo));
  await page.getByRole('button', { name: /(Add a|Change) photo/ }).click();
  await captureWithText(page, 'Remove photo', 'Profile');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');

  await pressButton(page, 'Sign out other devices');
  await captureWithText(page, 'loses access', 'Sign out other devices');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureWithText(page, 'What goes', 'Delete account');
  await failRequests(page, 'DELETE /me');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await captureWithText(page, "can't do that", 'Delete account, failed');
});

test('Settings of a sender with an unsent prayer', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  const account = await backend.createSender(team);
  const pendingTeam = await backend.createTeam({
    name: 'Harbor School',
    goerName: 'Tomás',
    invite: { requiresApproval: true },
  });
  const closedTeam = await backend.createTeam({ name: 'Desert Wells' });
  await backend.joinTeam(account, pendingTeam);
  await backend.joinTeam(account, closedTeam);
  await backend.sendRequest('DELETE /me', { account: closedTeam.goer });
  const page = await openApp({ account });
  await openSettings(page);
  await pressButton(page, /^Reminders and updates/);
  await page
    .getByRole('heading', { name: 'Teams' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureWithText(page, 'A closed team', 'Pending and closed teams');

  await page.getByRole('tab', { name: 'Covers' }).click();
  await openPrayerStep(page, team);
  await setOffline(page, true);
  await pressButton(page, 'I prayed');
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await captureWithText(page, '1 prayer is still', 'Sign out');
});
