import { expect } from '@playwright/test';

import { getButton } from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, holdRequests, setOffline } from '../support/network';

const INVITE_ENDPOINT = 'GET /teams/{teamId}/invite';
const SENDER_NAMES = [
  'Ruth Calloway',
  'Daniel Kim',
  'Maximiliana Featherstonehaugh-Okonkwo 🙏',
  'مريم عبد الله',
  '佐藤 恵',
];

async function captureAtText(page, text, name) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

async function closeSheet(page, buttonName) {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Invite', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  await backend.createSender(team);
  const page = await openApp({ account: team.goer });
  const releaseInvite = await holdRequests(page, INVITE_ENDPOINT);
  await getButton(page, 'Invite').click();
  await captureAtText(page, 'Invite senders', 'Invite, loading');

  releaseInvite();
  await expect(page.getByText('Newest: Ruth Calloway')).toBeVisible();
  await captureScreen(page, 'Invite');

  await getButton(page, 'Full screen').click();
  await captureAtText(page, "Can't scan?", 'Full-screen QR');

  await getButton(page, 'Close').click();
  await getButton(page, 'Share card').click();
  await captureAtText(page, 'Invite card', 'Invite card');

  await getButton(page, 'Close').click();
  await captureAtText(page, 'Regenerate code', 'Invite, settings');

  await getButton(page, /^Limit/).click();
  await captureAtText(page, 'How many can join?', 'Invite limit');

  await closeSheet(page, 'Cancel');
  await getButton(page, 'Regenerate code').click();
  await captureAtText(page, 'Regenerate the code?', 'Regenerate');
});

test('Invite with a full code and the longest names', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam({
    name: 'Friends of the Western Highlands Mother and Child Clinic 高原',
    goerName: SENDER_NAMES[2],
    invite: { maxUses: 1 },
  });
  await backend.createSender(team);
  const page = await openApp({ account: team.goer });
  const restoreInvite = await failRequests(page, INVITE_ENDPOINT);
  await getButton(page, 'Invite').click();
  await captureAtText(page, "This didn't load", 'Invite, error');

  await restoreInvite();
  await setOffline(page, true);
  await captureAtText(page, "isn't kept on this phone", 'Invite, offline');

  await setOffline(page, false);
  await page.getByRole('switch', { name: 'Show my name and team' }).click();
  await captureAtText(page, 'Your invite code is full', 'Invite, full');

  await getButton(page, 'Full screen').click();
  await captureAtText(page, "Can't scan?", 'Full-screen QR, named and full');

  await getButton(page, 'Close').click();
  await getButton(page, 'Share card').click();
  await captureAtText(page, 'Invite card', 'Invite card, named');
});

test('Invite and Members of a new team', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [] });
  const page = await openApp({ account: team.goer });
  await getButton(page, 'Invite').click();
  await captureAtText(page, 'A story comes first', 'Invite, blocked');

  await getButton(page, 'Back').click();
  await getButton(page, /^Members/).click();
  await captureAtText(page, 'They appear here as they join', 'Members, empty');
});

test('Members', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ invite: { requiresApproval: true } });
  for (const displayName of SENDER_NAMES) {
    await backend.createSender(team, { displayName });
  }
  const page = await openApp({ account: team.goer });
  await getButton(page, 'Invite').click();
  await getButton(page, /Review the waiting list/).click();
  await captureAtText(page, 'Daniel Kim', 'Waiting list');

  await getButton(page, 'Decline Daniel Kim').click();
  await closeSheet(page, 'Decline');
  await getButton(page, 'Dismiss').click();
  await expect(getButton(page, 'Decline Daniel Kim')).toBeHidden();
  await getButton(page, 'Approve all').click();
  await captureAtText(page, 'Approve 4 people?', 'Approve all');

  await closeSheet(page, 'Approve');
  await getButton(page, 'Dismiss').click();
  await page.getByRole('radio', { name: 'Removed' }).click();
  await captureAtText(page, 'Allow back', 'Removed people');

  await page.getByRole('radio', { name: 'Senders' }).click();
  await captureAtText(page, /^Joined/, 'Members');

  await getButton(page, 'Remove Ruth Calloway').click();
  await captureAtText(page, 'Remove Ruth Calloway?', 'Remove a sender');
});
