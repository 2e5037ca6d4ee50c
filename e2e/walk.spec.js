import { expect } from '@playwright/test';

import { restartApp, startSession } from './support/app';
import { getField, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { setOffline } from './support/network';
import { getTeamCover, openPrayerStep } from './support/storyWalk';

const NOTE = 'Praying for the clinic';

let team;
let page;

test.beforeEach(async ({ backend, openApp }) => {
  team = await backend.createTeam();
  const sender = await backend.createSender(team);
  page = await openApp({ account: sender });
  await expect(page.getByText(team.stories[0].title)).toBeVisible();
});

async function prayWithNote() {
  await openPrayerStep(page, team);
  await getField(page, 'Note').fill(NOTE);
  await pressButton(page, 'I prayed');
  await expect(page.getByText('Your prayer is saved')).toBeVisible();
}

async function listNotesOnServer(backend) {
  const { items } = await backend.sendRequest('GET /activity', {
    account: team.goer,
    params: { teamId: team.id },
  });
  return items.map(({ note }) => note);
}

/** The sync routine refreshes the stories only after it has sent the queued prayers. */
async function reconnectAndSync() {
  const refresh = page.waitForResponse('**/stories');
  await setOffline(page, false);
  await refresh;
}

const listDisplayedNotifications = () =>
  page.evaluate(() => window.services.notifications.getDisplayed());

async function pressOnlyNotification() {
  const [{ id }] = await listDisplayedNotifications();
  await page.evaluate(
    (notificationId) =>
      window.services.notifications.pressNotification(notificationId),
    id,
  );
}

test("acceptance 3: a new sender walks starter story 1's steps, then its prayer step", async () => {
  const { steps, prayerPrompt } = team.stories[0];

  await getTeamCover(page, team).click();
  await expect(page.getByText(steps[0])).toBeVisible();
  await pressButton(page, 'Next');
  await expect(page.getByText(steps[1])).toBeVisible();
  await pressButton(page, 'Next');

  await expect(page.getByText(prayerPrompt)).toBeVisible();
});

test("acceptance 5: one sender's note reaches no screen or response of another", async ({
  backend,
  openApp,
}) => {
  const otherSender = await backend.createSender(team, { displayName: 'Joel' });
  const otherPage = await openApp();
  const receivedTexts = [];
  await otherPage.route(`${backend.url}/**`, async (route) => {
    const response = await route.fetch();
    receivedTexts.push(await response.text());
    await route.fulfill({ response });
  });
  await prayWithNote();
  await expect.poll(() => listNotesOnServer(backend)).toEqual([NOTE]);
  const readScreen = async () =>
    receivedTexts.push(await otherPage.locator('body').ariaSnapshot());

  await startSession(otherPage, otherSender);
  await openPrayerStep(otherPage, team);
  await readScreen();
  for (const buttonName of ['Close', 'All stories from Hannah']) {
    await pressButton(otherPage, buttonName);
    await readScreen();
  }
  await otherPage.unrouteAll({ behavior: 'wait' });

  expect(receivedTexts.join()).toContain(team.stories[0].id);
  expect(receivedTexts.join()).not.toContain(NOTE);
});

test('acceptance 9: a walk completed in airplane mode is confirmed, and stored once on reconnection', async ({
  backend,
}) => {
  await setOffline(page, true);
  await prayWithNote();
  await expect(page.getByText("once you're back online")).toBeVisible();

  await reconnectAndSync();

  await expect.poll(() => listNotesOnServer(backend)).toEqual([NOTE]);
});

test('acceptance 9: a walk between two restarts in airplane mode is stored once', async ({
  backend,
}) => {
  await setOffline(page, true);
  await restartApp(page);
  await prayWithNote();
  await restartApp(page);

  await reconnectAndSync();

  await expect.poll(() => listNotesOnServer(backend)).toEqual([NOTE]);
});

test.describe('a sender who is first asked for permission after a prayer', () => {
  test.beforeEach(async () => {
    await prayWithNote();
    await pressButton(page, 'Allow notifications');
    await expect(getTeamCover(page, team)).toBeVisible();
  });

  test("acceptance 11: gets a notification in the open app, which opens the update's walk", async ({
    backend,
  }) => {
    const update = await backend.postUpdate(team);
    await expect
      .poll(listDisplayedNotifications)
      .toMatchObject([{ title: team.name }]);

    await pressOnlyNotification();

    await expect(page.getByText(update.steps[0])).toBeVisible();
  });

  test("acceptance 11: gets a notification from the background task, which opens the update's walk", async ({
    backend,
  }) => {
    await page.evaluate(() => window.services.appState.setForeground(false));
    const update = await backend.postUpdate(team);
    await expect
      .poll(async () => {
        await page.evaluate(() => window.services.backgroundTask.runTask());
        return listDisplayedNotifications();
      })
      .toMatchObject([{ title: team.name }]);

    await restartApp(page);
    await pressOnlyNotification();

    await expect(page.getByText(update.steps[0])).toBeVisible();
  });
});
