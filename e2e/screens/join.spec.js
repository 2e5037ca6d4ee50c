import { expect } from '@playwright/test';

import { pressButton } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  getInviteCodeField,
  getNameField,
  NOT_ACTIVE_MESSAGE,
  openLink,
  scanQrCode,
} from '../support/join';
import { failRequests, holdRequests, setOffline } from '../support/network';

async function captureWithText(page, text, name) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('Join: entering a code', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  const codeField = getInviteCodeField(page);
  await page.getByRole('button', { name: 'I have an invite' }).click();
  await captureWithText(page, 'No code yet?', 'Join');

  await codeField.fill('K7M0 4');
  await captureWithText(page, 'Check the 0', 'Join: malformed code');

  const releaseRequests = await holdRequests(page, 'POST /codes/preview');
  await codeField.fill('K7MO 4XRA');
  await captureWithText(page, 'Checking your code', 'Join: checking');

  releaseRequests();
  await captureWithText(page, NOT_ACTIVE_MESSAGE, 'Join: not active');

  await failRequests(page, 'POST /codes/preview');
  await codeField.fill('K7MQ 4XRA');
  await captureWithText(page, "We couldn't check", 'Join: server error');

  await failRequests(page, 'POST /codes/preview', {
    status: 429,
    code: 'invite_code_rate_limited',
    retryAfterSeconds: 2500,
  });
  await pressButton(page, 'Retry');
  await captureWithText(page, 'Too many tries', 'Join: too many attempts');

  await setOffline(page, true);
  await captureWithText(page, 'Joining needs a connection', 'Join: offline');
});

test('Join: previews', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const ownTeam = await backend.createTeam({
    name: 'Oasis Language School',
    goerName: 'Tom',
  });
  const approvalTeam = await backend.createTeam({
    name: 'Harbour Friends',
    goerName: 'Mei',
    invite: { requiresApproval: true },
  });
  await backend.joinTeam(ownTeam.goer, approvalTeam);
  const page = await openApp({ account: ownTeam.goer, link: team.invite.url });
  await captureWithText(page, 'Hannah invited you', 'Join: preview');

  await openLink(page, ownTeam.invite.url);
  await captureWithText(page, 'This is your own code', 'Join: own team');

  await openLink(page, approvalTeam.invite.url);
  await captureWithText(page, 'Almost there', 'Join: waiting for approval');

  await pressButton(page, 'Back');
  await backend.joinTeam(ownTeam.goer, team);
  await openLink(page, team.invite.url);
  await captureWithText(page, 'already on this team', 'Join: already a member');
});

test('Join: an account without a name', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const longNameTeam = await backend.createTeam({
    name: 'The Northern Highlands Mothers and Children Community Clinic',
    goerName: 'María-Fernanda Oluwaseun 王 Vandenberghe',
    invite: { requiresApproval: true },
  });
  const page = await openApp({
    account: await backend.createAccount(),
    link: team.invite.url,
  });
  await captureWithText(page, 'Hannah invited you', 'Join: name field');

  await openLink(page, longNameTeam.invite.url);
  await expect(page.getByText('approves each person')).toBeVisible();
  await pressButton(page, 'Join');
  await captureWithText(page, 'Add your name', 'Join: longest names');

  await getNameField(page).fill('Ruth Calloway');
  await setOffline(page, true);
  await pressButton(page, 'Join');
  await captureWithText(page, 'needs a connection', 'Join: failed join');
});

test('Scanner', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  await page.getByRole('button', { name: 'I have an invite' }).click();
  await pressButton(page, 'Scan QR');
  await captureWithText(page, 'No picture is kept', 'Scanner: explanation');

  await pressButton(page, 'Continue');
  await captureWithText(page, 'inside the frame', 'Scanner');

  await pressButton(page, 'Turn on the light');
  await scanQrCode(page, 'https://example.org/menu');
  await captureWithText(page, "isn't an Alongside", 'Scanner: other QR code');

  await page.evaluate(() => window.services.camera.setUnavailable());
  await captureWithText(page, "isn't available", 'Scanner: no camera');

  await page.evaluate(() =>
    window.services.camera.setPermission('camera', 'denied'),
  );
  await pressButton(page, 'Close');
  await pressButton(page, 'Scan QR');
  await captureWithText(page, 'is turned off', 'Scanner: permission denied');
});
