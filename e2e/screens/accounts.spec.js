import { startSession } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openTab, pickFile, pressButton } from '../support/controls';
import { openLink, setNotificationPermission } from '../support/device';
import { test } from '../support/fixtures';
import {
  failRequests,
  holdRequests,
  setOffline,
  stubRequests,
} from '../support/network';
import { MEDIA_PATHS } from '../support/sampleContent';
import { getSignInCodeField, submitEmailAddress } from '../support/signIn';
import { openPrayerStep } from '../support/storyWalk';

test('Sign-in', async ({ backend, openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'Welcome', 'Know their story');

  await openLink(page, 'alongside://join#K7MQ4XRA');
  await captureScreen(page, 'Welcome, invited', 'invite is waiting');

  await failRequests(page, 'POST /auth/oauth');
  await pressButton(page, 'Continue with Apple');
  await captureScreen(page, 'Welcome, failed', "can't do that");

  await pressButton(page, 'Continue with email');
  await captureScreen(page, 'Email', "What's your email?");

  await submitEmailAddress(page, 'ruth@example');
  await captureScreen(page, 'Email, malformed', 'Check that address');

  await stubRequests(page, 'POST /auth/email', {});
  await submitEmailAddress(page, 'ruth@example.org');
  await getSignInCodeField(page).fill('482');
  await captureScreen(page, 'Number', 'spam folder');

  const restoreRequests = await failRequests(page, 'POST /auth/email/verify', {
    status: 400,
    code: 'sign_in_code_incorrect',
  });
  await getSignInCodeField(page).fill('482193');
  await captureScreen(page, 'Number, incorrect', "doesn't match");
  await restoreRequests();

  const releaseRequests = await holdRequests(page, 'POST /auth/email/verify');
  await openLink(page, 'alongside://sign-in#expired-token');
  await captureScreen(page, 'Link, verifying', 'Signing you in');
  releaseRequests();
  await captureScreen(page, 'Link, expired', 'has expired');
});

test('New account', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  await captureScreen(page, 'Two paths', 'What brings you here?');

  await pressButton(page, 'Account');
  await captureScreen(page, 'Account', 'Add your name');

  await pressButton(page, 'Privacy and help');
  await pressButton(page, 'Who sees my note?');
  await captureScreen(page, 'Privacy and help', 'Your goer does');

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
  await captureScreen(page, 'Recovery', "wasn't anything you did");
});

test('Settings', async ({ backend, openApp }) => {
  const { goer } = await backend.createTeam();
  const team = await backend.createTeam({
    name: 'Harbor School',
    goerName: 'Tomás',
  });
  await backend.joinTeam(goer, team);
  const page = await openApp();
  await setNotificationPermission(page, 'granted');
  await stubRequests(page, 'GET /me', {
    ...goer.profile,
    email: 'hannah@example.org',
  });
  await startSession(page, goer);
  await openTab(page, 'Settings');
  await captureScreen(page, 'Settings', 'Your own team');

  const name = 'Riverside Literacy and Mother-Tongue Translation Partnership';
  await backend.sendRequest(`PATCH /teams/${team.id}`, {
    account: team.goer,
    data: { name },
  });
  await pressButton(page, `Leave ${name}`);
  await captureScreen(page, 'Leave a team', 'any stretch ends');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit profile');
  await pickFile(page, 'Add a photo', MEDIA_PATHS.photo);
  await captureScreen(page, 'Profile', 'Remove photo');
  await pressButton(page, 'Back');
  await captureScreen(page, 'Profile, leaving', 'Discard your changes?');
  await pressButton(page, 'Discard changes');

  await pressButton(page, 'Sign out other devices');
  await captureScreen(page, 'Sign out other devices', 'loses access');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'Delete account', 'What goes');
  await failRequests(page, 'DELETE /me');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'Delete account, failed', "can't do that");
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
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders and updates/);
  await page
    .getByRole('heading', { name: 'Teams' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'Pending and closed teams', 'A closed team');

  await openTab(page, 'Covers');
  await openPrayerStep(page, team);
  await setOffline(page, true);
  await pressButton(page, 'I prayed');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'Sign out', '1 prayer is still');
});
