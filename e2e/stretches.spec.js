import { expect } from '@playwright/test';

import { pressButton, selectOption } from './support/controls';
import { listScheduledNotifications, setNow } from './support/device';
import { test } from './support/fixtures';
import { setOffline } from './support/network';
import { openPrayerStep } from './support/storyWalk';
import {
  createSenderWithStretch,
  openAppAt,
  openStretch,
  openStretchSetup,
} from './support/stretches';

/** Returns 'MM-DDTHH:mm' in UTC. */
const formatTime = ({ timestamp }) =>
  new Date(timestamp).toISOString().slice(5, 16);

async function listScheduledTimes(page) {
  const reminders = await listScheduledNotifications(page);
  return reminders.map(formatTime);
}

async function listDeliveredTimes(page) {
  const reminders = await page.evaluate(
    () => window.services.notifications.deliveries,
  );
  return reminders.map(formatTime);
}

test('acceptance 6: day 7 of a stretch with four prayed days reads "4 of 7" and counts no missed day', async ({
  backend,
  openApp,
}) => {
  const { account } = await createSenderWithStretch(backend, {
    prayedDates: ['2099-03-02', '2099-03-03', '2099-03-05', '2099-03-07'],
  });
  const page = await openAppAt(openApp, { account, now: '2099-03-08T07:00Z' });

  await openStretch(page);

  await expect(page.getByText('Prayed on 4 of 7 planned days')).toBeVisible();
  await expect(page.getByText(/missed|\b[23]\b/i)).toHaveCount(0);
});

test('acceptance 7: Snooze 1 hour gives one reminder an hour later and no other', async ({
  backend,
  openApp,
}) => {
  const { account } = await createSenderWithStretch(backend);
  const page = await openAppAt(openApp, { account });
  await openStretch(page);
  await expect.poll(() => listScheduledTimes(page)).toContain('03-02T08:00');
  await setNow(page, '2099-03-02T08:00Z');

  await pressButton(page, 'Snooze');
  await pressButton(page, '1 hour Today at 9:00 AM');
  await expect.poll(() => listScheduledTimes(page)).toContain('03-02T09:00');
  await setNow(page, '2099-03-03T07:00Z');

  expect(await listDeliveredTimes(page)).toEqual([
    '03-02T08:00',
    '03-02T09:00',
  ]);
});

test("acceptance 8: a sender who has prayed today gets no reminder until tomorrow's", async ({
  backend,
  openApp,
}) => {
  const { account, team } = await createSenderWithStretch(backend);
  const page = await openAppAt(openApp, { account });
  await expect.poll(() => listScheduledTimes(page)).toContain('03-02T08:00');

  await openPrayerStep(page, team);
  await pressButton(page, 'I prayed');
  await expect
    .poll(() => listScheduledTimes(page))
    .not.toContain('03-02T08:00');
  await setNow(page, '2099-03-03T08:00Z');

  expect(await listDeliveredTimes(page)).toEqual(['03-03T08:00']);
});

test('a stretch started offline reaches a second phone with its reminders', async ({
  backend,
  openApp,
}) => {
  const account = await backend.createSender(await backend.createTeam());
  const firstPhone = await openAppAt(openApp, { account });
  const unsyncedNote = firstPhone.getByText('Saved on this phone');
  await openStretchSetup(firstPhone);
  await setOffline(firstPhone, true);

  await selectOption(firstPhone, 'Every 2 days');
  await pressButton(firstPhone, 'Start stretch');
  await expect(unsyncedNote).toBeVisible();
  await setOffline(firstPhone, false);
  await expect(unsyncedNote).toBeHidden();
  const secondPhone = await openAppAt(openApp, {
    account: await backend.createSession(account.email),
  });

  await expect(secondPhone.getByText('0 of 4')).toBeVisible();
  await expect
    .poll(() => listScheduledTimes(secondPhone))
    .toEqual(['03-02T08:00', '03-04T08:00', '03-06T08:00', '03-08T08:00']);
});
