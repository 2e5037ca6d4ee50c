import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import {
  closeSheet,
  getButton,
  getField,
  pressButton,
  scrollToText,
  selectOption,
} from '../support/controls';
import { test } from '../support/fixtures';
import {
  failRequests,
  holdRequests,
  setOffline,
  stubRequests,
} from '../support/network';

const INVITE_ENDPOINT = 'GET /teams/{teamId}/invite';
const MEMBERS_ENDPOINT = 'GET /teams/{teamId}/members';
const SENDER_NAMES = [
  'Ruth Calloway',
  'Daniel Kim',
  'Maximiliana Featherstonehaugh-Okonkwo 🙏',
  'مريم عبد الله',
  '佐藤 恵',
];

test('Invite', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  await backend.createSender(team);
  const page = await openApp({ account: team.goer });
  await stubRequests(page, INVITE_ENDPOINT, {
    ...team.invite,
    code: 'K7MQ4XRA',
    url: 'https://alongside.example/join#K7MQ4XRA',
    uses: 1,
  });
  const releaseInvite = await holdRequests(page, INVITE_ENDPOINT);
  await pressButton(page, 'Invite');
  await captureScreen(page, 'Invite, loading', 'Invite senders');

  releaseInvite();
  await captureScreen(page, 'Invite', 'Newest: Ruth Calloway');

  await pressButton(page, 'Full screen');
  await captureScreen(page, 'Full-screen QR', "Can't scan?");

  await pressButton(page, 'Close');
  await pressButton(page, 'Share card');
  await captureScreen(page, 'Invite card', 'Invite card');

  await pressButton(page, 'Close');
  await scrollToText(page, 'Regenerate code');
  await captureScreen(page, 'Invite, settings', 'Regenerate code');

  await pressButton(page, /^Limit/);
  await captureScreen(page, 'Invite limit', 'How many can join?');

  await closeSheet(page, 'Cancel');
  await pressButton(page, 'Regenerate code');
  await captureScreen(page, 'Regenerate', 'Regenerate the code?');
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
  await pressButton(page, 'Invite');
  await captureScreen(page, 'Invite, error', "This didn't load");

  await setOffline(page, true);
  await restoreInvite();
  await captureScreen(page, 'Invite, offline', "isn't kept on this phone");

  await setOffline(page, false);
  await page.getByRole('switch', { name: 'Show my name and team' }).click();
  await scrollToText(page, 'Your invite code is full');
  await captureScreen(page, 'Invite, full', 'Your invite code is full');

  await pressButton(page, 'Full screen');
  await captureScreen(page, 'Full-screen QR, named and full', "Can't scan?");

  await pressButton(page, 'Close');
  await pressButton(page, 'Share card');
  await captureScreen(page, 'Invite card, named', 'Invite card');
});

test('Invite and Members of a new team', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ stories: [] });
  const page = await openApp({ account: team.goer });
  await pressButton(page, 'Invite');
  await captureScreen(page, 'Invite, blocked', 'A story comes first');

  await pressButton(page, 'Back');
  const restoreMembers = await failRequests(page, MEMBERS_ENDPOINT);
  const releaseMembers = await holdRequests(page, MEMBERS_ENDPOINT);
  await pressButton(page, /^Members/);
  await captureScreen(page, 'Members, loading', 'Only you can see');

  releaseMembers();
  await captureScreen(page, 'Members, error', "This didn't load");

  await restoreMembers();
  await selectOption(page, 'Waiting');
  await captureScreen(page, 'Waiting list, empty', 'Nobody is waiting');

  await selectOption(page, 'Senders');
  await captureScreen(page, 'Members, empty', 'They appear here as they join');
});

test('Members', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ invite: { requiresApproval: true } });
  for (const displayName of SENDER_NAMES) {
    await backend.createSender(team, { displayName });
  }
  const page = await openApp({ account: team.goer });
  await pressButton(page, 'Invite');
  await pressButton(page, /Review the waiting list/);
  await captureScreen(page, 'Waiting list', 'Daniel Kim');

  await pressButton(page, 'Decline Daniel Kim');
  await captureScreen(page, 'Decline', 'Decline Daniel Kim?');

  await closeSheet(page, 'Decline');
  await pressButton(page, 'Dismiss');
  await expect(getButton(page, 'Decline Daniel Kim')).toBeHidden();
  await pressButton(page, 'Approve all');
  await captureScreen(page, 'Approve all', 'Approve 4 people?');

  await closeSheet(page, 'Approve');
  await pressButton(page, 'Dismiss');
  await selectOption(page, 'Removed');
  await captureScreen(page, 'Removed people', 'Allow back');

  await selectOption(page, 'Senders');
  await captureScreen(page, 'Members', /^Joined/);

  await pressButton(page, 'Remove Ruth Calloway');
  await page.getByRole('switch', { name: 'Also regenerate' }).click();
  await captureScreen(page, 'Remove a sender', 'Remove Ruth Calloway?');

  await closeSheet(page, 'Cancel');
  await getField(page, 'Search by name').fill('Zoe');
  await captureScreen(page, 'Members, no match', 'Nobody by that name');
});
