import { expect } from '@playwright/test';

import { restartApp } from './support/app';
import { getButton, openTab, pickFile, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { MEDIA_PATHS } from './support/sampleContent';
import {
  getSignInCodeField,
  requestSignInCode,
  signInByEmail,
} from './support/signIn';

test('the emailed number signs in after the app was closed', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  const email = backend.createEmailAddress();
  const code = await requestSignInCode(page, backend, email);
  await restartApp(page);

  await getSignInCodeField(page).pressSequentially(code);

  await expect(getButton(page, 'I have an invite')).toBeVisible();
});

test('the emailed link signs in from a cold start', async ({
  backend,
  openApp,
}) => {
  const email = backend.createEmailAddress();
  await backend.sendRequest('POST /auth/email', { data: { email } });
  const { link } = await backend.readSignInEmail(email);

  const page = await openApp({ link });

  await expect(getButton(page, 'I have an invite')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider}`, async ({ openApp }) => {
    const page = await openApp();

    await pressButton(page, `Continue with ${provider}`);

    await expect(getButton(page, 'I have an invite')).toBeVisible();
  });
}

test("a sender's new avatar reaches the goer", async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const sender = await backend.createSender(team);
  const page = await openApp({ account: sender });
  await openTab(page, 'Settings');
  await pressButton(page, 'Edit profile');

  await pickFile(page, 'Add a photo', MEDIA_PATHS.photo);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(
    await backend.sendRequest(`GET /memberships/${sender.membershipId}`, {
      account: team.goer,
    }),
  ).toMatchObject({ avatarKey: expect.any(String) });
});

test('Sign out other devices returns only the other phone to Welcome', async ({
  backend,
  openApp,
}) => {
  const account = await backend.createAccount();
  const otherPage = await openApp({
    account: await backend.createSession(account.email),
  });
  const page = await openApp({ account });
  await pressButton(page, 'Account');

  await pressButton(page, 'Sign out other devices');
  await pressButton(page, 'Sign them out');

  await expect(getButton(otherPage, 'Continue with email')).toBeVisible();
  await expect(getButton(page, 'Edit profile')).toBeVisible();
});

test("deleting a goer's account closes the team for its sender", async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  const senderPage = await openApp({
    account: await backend.createSender(team),
  });
  const goerPage = await openApp({ account: team.goer });
  await openTab(goerPage, 'Settings');

  await pressButton(goerPage, 'Delete account');
  await pressButton(goerPage, 'Delete my account');
  await pressButton(goerPage, 'Delete for good');

  await expect(goerPage.getByText('Your account is deleted')).toBeVisible();
  await expect(senderPage.getByText('This team has closed')).toBeVisible();
});

test('a second account on one phone has nothing of the first', async ({
  backend,
  openApp,
}) => {
  const firstTeam = await backend.createTeam({ name: 'Highland Clinic' });
  const secondTeam = await backend.createTeam({ name: 'Harbor School' });
  const { email } = await backend.createSender(secondTeam);
  const page = await openApp({
    account: await backend.createSender(firstTeam),
  });
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign me out');

  await signInByEmail(page, backend, email);

  await expect(page.getByText(secondTeam.name)).toBeVisible();
  await expect(page.getByText(firstTeam.name)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    firstTeam.name,
  );
});
