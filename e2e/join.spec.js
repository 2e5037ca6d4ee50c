import { expect } from '@playwright/test';

import { restartApp } from './support/app';
import { getField, openTab, pressButton } from './support/controls';
import { openLink } from './support/device';
import { test } from './support/fixtures';
import { NOT_ACTIVE_MESSAGE } from './support/join';
import { failRequests } from './support/network';
import { getSignInCodeField } from './support/signIn';
import { getTeamCover } from './support/storyWalk';

async function enterCodeFromEmptyCovers(page, code) {
  await expect(
    page.getByText('Ask your goer for an invite code'),
  ).toBeVisible();
  await pressButton(page, 'Join');
  await getField(page, 'Invite code').fill(code);
}

/** Returns a function that resolves to the number of taps since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

/** Unlike `fill`, this fails unless the app or a tap has focused `field`. */
async function typeIntoFocusedField(field, text) {
  await expect(field).toBeFocused();
  await field.page().keyboard.type(text);
}

test('acceptance 1: a revoked code is refused and creates no membership', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  await backend.sendRequest(`POST /teams/${team.id}/invite/regenerate`, {
    account: team.goer,
  });
  const account = await backend.createAccount();
  const page = await openApp({ account });
  await pressButton(page, 'I have an invite');

  await typeIntoFocusedField(getField(page, 'Invite code'), team.invite.code);

  await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  expect(await backend.sendRequest('GET /teams', { account })).toEqual([]);
});

test.describe('a removed sender', () => {
  let team;
  let sender;
  let page;

  test.beforeEach(async ({ backend, openApp }) => {
    team = await backend.createTeam();
    sender = await backend.createSender(team);
    page = await openApp({ account: sender });
    await expect(getTeamCover(page, team)).toBeVisible();
  });

  test('acceptance 12: loses the cover on the next launch, and the old code is refused', async ({
    backend,
  }) => {
    const appUrl = page.url();
    await page.goto('about:blank');
    await backend.removeSender(team, sender);

    await page.goto(appUrl);
    await enterCodeFromEmptyCovers(page, team.invite.code);

    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  });

  test('acceptance 12: loses the cover while the app is open, and the old code is refused', async ({
    backend,
  }) => {
    await backend.removeSender(team, sender);

    await enterCodeFromEmptyCovers(page, team.invite.code);

    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  });

  test('is still refused after leaving from a stale screen', async ({
    backend,
  }) => {
    await failRequests(page, 'GET /teams');
    await openTab(page, 'Settings');
    await pressButton(page, /Leave/);
    await backend.removeSender(team, sender);
    await pressButton(page, 'Leave team');
    await expect(page.getByText("You've left the team")).toBeVisible();

    await openLink(page, team.invite.url);

    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  });
});

test('a signed-in sender joins from a link in 1 tap', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  const page = await openApp({
    account: await backend.createAccount({ displayName: 'Ruth' }),
  });
  const getTapCount = await startTapCounter(page);

  await openLink(page, team.invite.url);
  await pressButton(page, 'Join');

  await expect(getTeamCover(page, team)).toBeVisible();
  expect(await getTapCount()).toBe(1);
});

test('a new sender joins from a link in 4 taps, through a restart and sign-in', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  const email = backend.createEmailAddress();
  const page = await openApp({ link: team.invite.url });
  await expect(page.getByText('Your invite is waiting')).toBeVisible();
  await restartApp(page);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Continue with email');
  await typeIntoFocusedField(getField(page, 'Email address'), email);
  await pressButton(page, 'Continue');
  const { code } = await backend.readSignInEmail(email);
  await typeIntoFocusedField(getSignInCodeField(page), code);
  await getField(page, 'Your name').click();
  await typeIntoFocusedField(getField(page, 'Your name'), 'Ruth');
  await pressButton(page, 'Join');

  await expect(getTeamCover(page, team)).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

test('the right code joins after nine wrong ones', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  const page = await openApp({
    account: await backend.createAccount({ displayName: 'Ruth' }),
  });
  await pressButton(page, 'I have an invite');
  for (const lastCharacter of 'ACDEFGHJK') {
    const lookup = page.waitForResponse('**/codes/preview');
    await getField(page, 'Invite code').fill(`OOOOOOO${lastCharacter}`);
    await lookup;
    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  }

  await getField(page, 'Invite code').click();
  await page.keyboard.insertText(`Pray with me: ${team.invite.url}`);
  await pressButton(page, 'Join');

  await expect(getTeamCover(page, team)).toBeVisible();
});
