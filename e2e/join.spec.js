import { expect } from '@playwright/test';

import { getCodeField, openSettings, pressButton } from './support/accounts';
import { restartApp } from './support/app';
import { test } from './support/fixtures';
import {
  getInviteCodeField,
  getNameField,
  NOT_ACTIVE_MESSAGE,
  openLink,
  scanQrCode,
} from './support/join';
import { getTeamCover } from './support/storyWalk';

const chooseInvitePath = (page) =>
  page.getByRole('button', { name: 'I have an invite' }).click();

function removeSender(backend, team, sender) {
  return backend.sendRequest(`DELETE /memberships/${sender.membershipId}`, {
    account: team.goer,
  });
}

/** Restarts the app with a WebSocket that delivers nothing, so that its screens go stale. */
async function blockLiveUpdates(page) {
  await page.routeWebSocket(/\/live$/, () => {});
  await restartApp(page);
  await page.waitForLoadState('networkidle');
}

async function enterCodeFromEmptyCovers(page, code) {
  await expect(
    page.getByText('Ask your goer for an invite code'),
  ).toBeVisible();
  await pressButton(page, 'Join');
  await getInviteCodeField(page).fill(code);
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
  await chooseInvitePath(page);

  await typeIntoFocusedField(getInviteCodeField(page), team.invite.code);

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
    await blockLiveUpdates(page);
    await removeSender(backend, team, sender);
    await expect(getTeamCover(page, team)).toBeVisible();

    await restartApp(page);
    await enterCodeFromEmptyCovers(page, team.invite.code);

    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  });

  test('acceptance 12: loses the cover while the app is open, and the old code is refused', async ({
    backend,
  }) => {
    await removeSender(backend, team, sender);

    await enterCodeFromEmptyCovers(page, team.invite.code);

    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  });

  test('is still refused after leaving from a stale screen', async ({
    backend,
  }) => {
    await blockLiveUpdates(page);
    await openSettings(page);
    await page.getByRole('button', { name: /Leave/ }).click();
    await removeSender(backend, team, sender);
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
  await typeIntoFocusedField(
    page.getByRole('textbox', { name: 'Email address' }),
    email,
  );
  await pressButton(page, 'Continue');
  const { code } = await backend.readSignInEmail(email);
  await typeIntoFocusedField(getCodeField(page), code);
  await getNameField(page).click();
  await typeIntoFocusedField(getNameField(page), 'Ruth');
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
  await chooseInvitePath(page);
  for (const lastCharacter of 'ACDEFGHJK') {
    await getInviteCodeField(page).fill(`OOOOOOO${lastCharacter}`);
    await expect(page.getByText(NOT_ACTIVE_MESSAGE)).toBeVisible();
  }

  await getInviteCodeField(page).click();
  await page.keyboard.insertText(`Pray with me: ${team.invite.url}`);
  await pressButton(page, 'Join');

  await expect(getTeamCover(page, team)).toBeVisible();
});

test('a sender joins by scanning the QR code', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp({
    account: await backend.createAccount({ displayName: 'Ruth' }),
  });
  await chooseInvitePath(page);
  await pressButton(page, 'Scan QR');
  await pressButton(page, 'Continue');

  await scanQrCode(page, team.invite.url);
  await pressButton(page, 'Join');

  await expect(getTeamCover(page, team)).toBeVisible();
});
