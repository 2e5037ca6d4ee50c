import { expect } from '@playwright/test';

import { getButton, getField, openTab, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { setOffline } from './support/network';
import { openPrayerStep } from './support/storyWalk';

const NOTE = 'Praying for the clinic';
const DELIVERY_TIMEOUT_MS = 10_000;
const PAGE_SIZE = 50;

let team;
let sender;
let page;
// The Prayers tab's list. Team Home stays mounted behind it and repeats its latest rows.
let activityList;

test.beforeEach(async ({ backend, openApp }) => {
  team = await backend.createTeam();
  sender = await backend.createSender(team);
  page = await openApp({ account: team.goer });
  activityList = page.getByTestId('activity-list');
  await openTab(page, 'Prayers');
  await expect(activityList).toContainText('No prayers yet');
});

test("acceptance 4: the goer's Prayer Activity shows the sender, story and note within 10 seconds", async ({
  openApp,
}) => {
  const senderPage = await openApp({ account: sender });
  await openPrayerStep(senderPage, team);
  await getField(senderPage, 'Note').fill(NOTE);

  await pressButton(senderPage, 'I prayed');

  await expect(activityList).toContainText(
    new RegExp(`Ruth Calloway.*${team.stories[0].title}${NOTE}`),
    {
      timeout: DELIVERY_TIMEOUT_MS,
    },
  );
});

test('a prayer that arrived while the goer was offline shows on reconnect', async ({
  backend,
}) => {
  await setOffline(page, true);
  await expect(activityList).toContainText("You're offline");
  await backend.recordPrayer(sender, team.stories[0], { note: NOTE });

  await setOffline(page, false);

  await expect(activityList).toContainText(NOTE);
});

test('scrolling reaches a prayer beyond the first page', async ({
  backend,
}) => {
  const [story] = team.stories;
  await backend.recordPrayer(sender, story, { note: NOTE });
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () =>
      backend.recordPrayer(sender, story),
    ),
  );
  await expect(getButton(page, 'Earlier prayers')).toBeAttached();
  await activityList.hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await activityList.textContent()).toContain(NOTE);
  }).toPass();
});

test("a deleted account's name and note leave the open list", async ({
  backend,
}) => {
  await backend.recordPrayer(sender, team.stories[0], { note: NOTE });
  await expect(activityList).toContainText(NOTE);

  await backend.sendRequest('DELETE /me', { account: sender });

  await expect(activityList).toContainText('A former sender');
  await expect(activityList).not.toContainText(NOTE);
});
