import { expect } from '@playwright/test';

import { restartApp, startSession } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getField,
  openTab,
  pressButton,
  selectOption,
} from '../support/controls';
import { test } from '../support/fixtures';
import { holdRequests, setOffline } from '../support/network';

const MINUTES_PER_DAY = 24 * 60;
const LONG_TEAM_NAME =
  'Friends of the Northern Highlands Mother and Infant Program';
const LONG_SENDER_NAME = 'Margarethe Wolfeschlegelsteinhausen-Ōta';
const LONG_TITLE =
  'What happened when the rains came three weeks before harvest';
const LONG_NOTE = 'Thinking of you all 🙏 Мы молимся за вас. '.repeat(12);

const subtractMinutes = (minuteCount) =>
  new Date(Date.now() - minuteCount * 60_000);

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
  const earlierPrayers = [3, 4, 2, 0, 5, 3].flatMap((senderCount, dayIndex) =>
    senders.slice(0, senderCount).map((sender, senderIndex) =>
      backend.recordPrayer(sender, team.stories[dayIndex % 3], {
        prayedAt: subtractMinutes(
          (dayIndex + 1) * (MINUTES_PER_DAY + 19) + senderIndex * 47,
        ),
      }),
    ),
  );
  await Promise.all(earlierPrayers);
  await backend.recordPrayer(senders[2], update, {
    note: 'The kids prayed for you!',
    prayedAt: subtractMinutes(163),
  });
  await backend.recordPrayer(senders[1], team.stories[1], {
    prayedAt: subtractMinutes(52),
  });
  await backend.recordPrayer(senders[0], update, {
    note: 'Praying for the clinic, and that you get real rest before Monday.',
  });
  return team;
}

test('a new team', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createAccount() });
  await pressButton(page, /^I'm on the field/);
  await captureScreen(page, 'Create team', 'A nickname is fine');

  await getField(page, 'Team name').fill('Hi');
  await pressButton(page, 'Create team');
  await captureScreen(page, 'Create team, invalid', 'at least 3 characters');

  await getField(page, 'Team name').fill('Highland Clinic');
  await getField(page, 'Your name').fill('Hannah');
  await pressButton(page, 'Create team');
  await expect(
    page.getByRole('heading', { name: 'Starter set' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen(page, 'Team home, new', 'Three steps to begin');

  await pressButton(page, 'Rename team');
  await captureScreen(page, 'Rename team', 'see this name');

  await pressButton(page, 'Cancel');
  await openTab(page, 'Prayers');
  await captureScreen(page, 'Prayers, empty', 'No prayers yet');
});

test('an active team', async ({ backend, openApp }) => {
  const team = await createActiveTeam(backend);
  const page = await openApp({ account: team.goer });
  await captureScreen(page, 'Team home', 'prayers this week');

  await getButton(page, 'Updates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'Team home, scrolled', 'Latest prayers');

  await pressButton(page, 'See all');
  await captureScreen(page, 'Prayers', /^(Today|Yesterday)$/);

  await pressButton(page, /note from Ruth/);
  await captureScreen(page, 'Note options', 'Report this note');

  await pressButton(page, 'See all their prayers');
  await captureScreen(page, 'Sender history', 'On your team since');

  await pressButton(page, 'Back');
  await backend.postUpdate(team, { title: 'The roof is on' });
  await pressButton(page, 'Filter by story');
  await captureScreen(page, 'Story filter', 'The roof is on');

  await selectOption(page, 'The roof is on');
  await captureScreen(page, 'Prayers, empty filter', 'yet for this story');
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
  await backend.removeSender(team, sender);
  await backend.sendRequest(`PATCH /teams/${team.id}/invite`, {
    account,
    data: { maxUses: 3, requiresApproval: true },
  });
  await backend.createSender(team);
  const page = await openApp({ account });
  await captureScreen(page, 'Team home, notices', 'prayers this week');

  await openTab(page, 'Prayers');
  await expect(page.getByTestId('activity-list')).toContainText(LONG_TITLE);
  await setOffline(page, true);
  await captureScreen(page, 'Prayers, longest and offline', "You're offline");

  await setOffline(page, false);
  await pressButton(page, new RegExp(`^${LONG_SENDER_NAME}`));
  await captureScreen(page, 'Sender history, removed', 'Removed from the team');
});

test('without data', async ({ backend, openApp }) => {
  const team = await backend.createTeam();
  const page = await openApp();
  const releaseRequests = await holdRequests(page, 'GET /activity', {
    failsOnRelease: true,
  });
  await startSession(page, team.goer);
  await captureScreen(page, 'Team home, loading', team.name);

  releaseRequests();
  await captureScreen(page, 'Team home, error', "Your prayers didn't load");

  await setOffline(page, true);
  await restartApp(page);
  await captureScreen(page, 'Team home, offline', "You're offline");

  await openTab(page, 'Prayers');
  await captureScreen(page, 'Prayers, error', "This didn't load");
});
