import { expect } from '@playwright/test';

import { restartApp, startSession } from '../support/app';
import { getButton, getField } from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, holdRequests, setOffline } from '../support/network';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONG_TEAM_NAME =
  'Friends of the Northern Highlands Mother and Child Programme';
const LONG_SENDER_NAME = 'Margarethe Wolfeschlegelsteinhausen-Ōta';
const LONG_TITLE =
  'What happened when the rains came three weeks before harvest';
const LONG_NOTE = 'Thinking of you all 🙏 Мы молимся за вас. '.repeat(12);

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function captureWhenVisible(page, text, name) {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
  await captureScreen(page, name);
}

async function createActiveTeam(backend) {
  const team = await backend.createTeam();
  const update = await backend.postUpdate(team, { scene: 'mountains' });
  const senders = await Promise.all(
    [
      'Ruth Calloway',
      'Daniel Kim',
      'Miriam Okafor',
      'Joel Lind',
      'Grace Soto',
    ].map((displayName) => backend.createSender(team, { displayName })),
  );
  const earlierPrayers = [1, 4, 2, 0, 5, 3].flatMap((senderCount, dayIndex) =>
    senders.slice(0, senderCount).map((sender) =>
      backend.recordPrayer(sender, team.stories[dayIndex % 3], {
        prayedAt: new Date(Date.now() - (dayIndex + 1) * DAY_MS),
      }),
    ),
  );
  await Promise.all(earlierPrayers);
  await backend.recordPrayer(senders[2], update, {
    note: 'The kids prayed for you!',
  });
  await backend.recordPrayer(senders[1], team.stories[1]);
  await backend.recordPrayer(senders[0], update, {
    note: 'Praying for the clinic, and that you get real rest before Monday.',
  });
  return team;
}

test('a new team', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  await getButton(page, /^I'm on the field/).click();
  await captureWhenVisible(page, 'A nickname is fine', 'Create team');

  await getField(page, 'Team name').fill('Hi');
  await getButton(page, 'Create team').click();
  await captureWhenVisible(
    page,
    'at least 3 characters',
    'Create team, invalid',
  );

  await getField(page, 'Team name').fill('Highland Clinic');
  await getField(page, 'Your name').fill('Hannah');
  await getButton(page, 'Create team').click();
  await expect(
    page.getByRole('heading', { name: 'Starter set' }),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await captureWhenVisible(page, 'Three steps to begin', 'Team home, new');

  await getButton(page, 'Rename team').click();
  await captureWhenVisible(page, 'see this name', 'Rename team');

  await getButton(page, 'Cancel').click();
  await openTab(page, 'Prayers');
  await captureWhenVisible(page, 'No prayers yet', 'Prayers, empty');
});

test('an active team', async ({ backend, openApp }) => {
  const team = await createActiveTeam(backend);
  const page = await openApp({ account: team.goer });
  await captureWhenVisible(page, 'prayers this week', 'Team home');

  await getButton(page, 'Updates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'Team home, scrolled');

  await getButton(page, 'See all').click();
  await captureWhenVisible(page, 'Yesterday', 'Prayers');

  await getButton(page, /note from Ruth/).click();
  await captureWhenVisible(page, 'Report this note', 'Note options');

  await getButton(page, 'See all their prayers').click();
  await captureWhenVisible(page, 'On your team since', 'Sender history');

  await getButton(page, 'Back').click();
  await backend.postUpdate(team, { title: 'The roof is on' });
  await getButton(page, 'Filter by story').click();
  await captureWhenVisible(page, 'The roof is on', 'Story filter');

  await page.getByRole('radio', { name: 'The roof is on' }).click();
  await captureWhenVisible(page, 'yet for this story', 'Prayers, empty filter');
});

test('the longest text', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ name: LONG_TEAM_NAME });
  const account = team.goer;
  const removedUpdate = await backend.postUpdate(team);
  const update = await backend.postUpdate(team, {
    title: LONG_TITLE,
    mediaType: 'photo',
  });
  const sender = await backend.createSender(team, {
    displayName: LONG_SENDER_NAME,
    hasAvatar: true,
  });
  const deletedSender = await backend.createSender(team);
  await backend.recordPrayer(sender, update, { note: LONG_NOTE });
  await backend.recordPrayer(deletedSender, removedUpdate);
  await backend.sendRequest('DELETE /me', { account: deletedSender });
  await backend.sendRequest(`DELETE /stories/${removedUpdate.id}`, { account });
  await backend.sendRequest(`DELETE /memberships/${sender.membershipId}`, {
    account,
  });
  await backend.sendRequest(`PATCH /teams/${team.id}/invite`, {
    account,
    data: { maxUses: 3, requiresApproval: true },
  });
  await backend.createSender(team);
  const page = await openApp({ account });
  await captureWhenVisible(page, 'prayers this week', 'Team home, notices');

  await openTab(page, 'Prayers');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await setOffline(page, true);
  await captureWhenVisible(
    page,
    'No connection',
    'Prayers, longest and offline',
  );

  await setOffline(page, false);
  await getButton(page, new RegExp(`^${LONG_SENDER_NAME}`)).click();
  await captureWhenVisible(
    page,
    'Removed from the team',
    'Sender history, removed',
  );
});

test('without data', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp();
  await failRequests(page, 'GET /activity');
  const releaseRequests = await holdRequests(page, 'GET /activity');
  await startSession(page, team.goer);
  await captureWhenVisible(page, team.name, 'Team home, loading');

  releaseRequests();
  await captureWhenVisible(
    page,
    "Your prayers didn't load",
    'Team home, error',
  );

  await setOffline(page, true);
  await restartApp(page);
  await captureWhenVisible(page, 'No connection', 'Team home, offline');

  await openTab(page, 'Prayers');
  await captureWhenVisible(page, "This didn't load", 'Prayers, error');
});
