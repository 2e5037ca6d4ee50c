import { expect } from '@playwright/test';

import {
  listScheduledNotifications,
  setNotificationPermission,
} from './support/device';
import { test } from './support/fixtures';

async function openAppWithReminders(openApp, options) {
  const page = await openApp(options);
  await setNotificationPermission(page, 'granted');
  await expect.poll(() => listScheduledNotifications(page)).not.toEqual([]);
  return page;
}

test('a snooze on one device reaches another, on its own wall clock', async ({
  backend,
  openApp,
}) => {
  const team = await backend.createTeam();
  const account = await backend.createSender(team);
  await backend.createStretch(account, team, {
    startDate: '2099-01-01',
    cadence: 'weekly',
  });
  const phone = await openAppWithReminders(openApp, { account });
  const tablet = await openAppWithReminders(openApp, {
    account,
    timezoneId: 'Asia/Tokyo',
  });

  await phone.evaluate(async () => {
    const { clock, notifications } = window.services;
    const [{ id, timestamp }] = notifications.getScheduled();
    await clock.setNow(timestamp);
    await notifications.pressAction(id, 'tomorrow');
  });

  await expect
    .poll(() => listScheduledNotifications(tablet))
    .toMatchObject([{ timestamp: Date.parse('2099-01-02T08:00+09:00') }]);
});
