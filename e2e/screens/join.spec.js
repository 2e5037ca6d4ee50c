import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getField, pressButton } from '../support/controls';
import { openLink, scanQrCode } from '../support/device';
import { test } from '../support/fixtures';
import { NOT_ACTIVE_MESSAGE } from '../support/join';
import { failRequests, holdRequests, setOffline } from '../support/network';

test('Join, entering a code', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  const codeField = getField(page, 'Invite code');
  await pressButton(page, 'I have an invite');
  await captureScreen(page, 'Join', 'No code yet?');

  await codeField.fill('K7M0 4');
  await captureScreen(page, 'Join, malformed code', 'Check the 0');

  const releaseRequests = await holdRequests(page, 'POST /codes/preview');
  await codeField.fill('K7MO 4XRA');
  await captureScreen(page, 'Join, checking', 'Checking your code');

  releaseRequests();
  await captureScreen(page, 'Join, not active', NOT_ACTIVE_MESSAGE);

  await failRequests(page, 'POST /codes/preview');
  await codeField.fill('K7MQ 4XRA');
  await captureScreen(page, 'Join, server error', "We couldn't check");

  await failRequests(page, 'POST /codes/preview', {
    status: 429,
    code: 'invite_code_rate_limited',
    retryAfterSeconds: 2500,
  });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'Join, too many attempts', 'Too many tries');

  await setOffline(page, true);
  await captureScreen(page, 'Join, offline', 'Joining needs a connection');
});

test('Join, previews', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const ownTeam = await backend.createTeam({
    name: 'Oasis Language School',
    goerName: 'Tom',
  });
  const approvalTeam = await backend.createTeam({
    name: 'Harbor Friends',
    goerName: 'Mei',
    invite: { requiresApproval: true },
  });
  await backend.joinTeam(ownTeam.goer, approvalTeam);
  const page = await openApp({ account: ownTeam.goer, link: team.invite.url });
  await captureScreen(page, 'Join, preview', 'Hannah invited you');

  await openLink(page, ownTeam.invite.url);
  await captureScreen(page, 'Join, own team', 'This is your own code');

  await openLink(page, approvalTeam.invite.url);
  await captureScreen(page, 'Join, waiting for approval', 'Almost there');

  await pressButton(page, 'Back');
  await backend.joinTeam(ownTeam.goer, team);
  await openLink(page, team.invite.url);
  await captureScreen(page, 'Join, already a member', 'already on this team');
});

test('Join, an account without a name', async ({ backend, openApp }) => {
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
  await captureScreen(page, 'Join, name field', 'Hannah invited you');

  await openLink(page, longNameTeam.invite.url);
  await expect(page.getByText('approves each person')).toBeVisible();
  await pressButton(page, 'Join');
  await captureScreen(page, 'Join, longest names', 'Add your name');

  await getField(page, 'Your name').fill('Ruth Calloway');
  await setOffline(page, true);
  await pressButton(page, 'Join');
  await captureScreen(page, 'Join, failed join', 'needs a connection');
});

test('Scanner', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  await pressButton(page, 'I have an invite');
  await pressButton(page, 'Scan QR');
  await captureScreen(page, 'Scanner, explanation', 'No picture is kept');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'Scanner', 'inside the frame');

  await pressButton(page, 'Turn on the light');
  await scanQrCode(page, 'https://example.org/menu');
  await captureScreen(page, 'Scanner, other QR code', "isn't an Alongside");

  await page.evaluate(() => window.services.camera.setUnavailable());
  await captureScreen(page, 'Scanner, no camera', "isn't available");

  await page.evaluate(() =>
    window.services.camera.setPermission('camera', 'denied'),
  );
  await pressButton(page, 'Close');
  await pressButton(page, 'Scan QR');
  await captureScreen(page, 'Scanner, permission denied', 'The camera is off');
});
