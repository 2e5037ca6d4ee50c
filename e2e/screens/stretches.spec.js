import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import {
  openTab,
  pressButton,
  scrollToText,
  selectOption,
} from '../support/controls';
import { setNow } from '../support/device';
import { test } from '../support/fixtures';
import { setOffline } from '../support/network';
import {
  createSenderWithStretch,
  openAppAt,
  openStretch,
  openStretchSetup,
} from '../support/stretches';

const LONGEST_NAMES = {
  name: 'Upper Valley Mother and Child Health and Literacy Fellowship',
  goerName: 'Hannah Wolfeschlegelsteinhausen-Nguyễn 李',
};

async function moveSliderToEnd(page) {
  const slider = page.getByRole('slider');
  await slider.hover();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height / 2 } });
}

test('Starting a stretch', async ({ backend, openApp }) => {
  const account = await backend.createSender(await backend.createTeam());
  const page = await openAppAt(openApp, {
    account,
    now: '2099-03-02T09:00Z',
    permission: 'denied',
  });

  await openTab(page, 'Stretches');
  await captureScreen(page, 'Stretches, none yet', "Whenever you're ready");

  await openStretchSetup(page);
  await selectOption(page, 'Weekly');
  await captureScreen(page, 'New stretch, no reminder', 'give no reminder');

  await selectOption(page, 'Every 2 days');
  await captureScreen(page, 'New stretch', '4 planned days');

  await selectOption(page, 'Custom');
  await moveSliderToEnd(page);
  await captureScreen(page, 'New stretch, custom length', '60 days');

  await page.getByRole('img', { name: /from today/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'New stretch, 60-day plan', '30 planned days');

  await pressButton(page, 'Start stretch');
  await captureScreen(page, 'Reminder permission', 'on April 30');

  await pressButton(page, 'Allow reminders');
  await captureScreen(page, 'Your stretch, reminders off', 'Open Settings');
});

test('An active stretch', async ({ backend, openApp }) => {
  const { account } = await createSenderWithStretch(backend, {
    lengthDays: 14,
    cadence: 'every2',
    reminderTime: '19:30',
    prayedDates: ['2099-03-02', '2099-03-04', '2099-03-08', '2099-03-10'],
    teamOptions: { stories: [{ scene: 'terraces' }] },
  });
  await backend.joinTeam(
    account,
    await backend.createTeam({
      name: 'Oasis Language School',
      goerName: 'Tom',
    }),
  );
  const page = await openAppAt(openApp, { account, now: '2099-03-12T09:00Z' });

  await captureScreen(page, 'Stretch status on Covers', 'Ends Sunday');

  await openTab(page, 'Stretches');
  await captureScreen(page, 'Stretches', 'With Tom');

  await page.getByText('Prayed on 4 of 7').click();
  await captureScreen(page, 'Your stretch', 'Today at 7:30 PM');

  await pressButton(page, 'Snooze');
  await captureScreen(page, 'Snooze', "Friday isn't a planned day");

  await setOffline(page, true);
  await pressButton(page, /^Tomorrow/);
  await expect(page.getByText('Snoozed')).toBeVisible();
  await setNow(page, '2099-03-13T09:00Z');
  await captureScreen(
    page,
    'Your stretch, snoozed offline',
    'Not a planned day',
  );

  await pressButton(page, 'End early');
  await captureScreen(page, 'End early', 'End this stretch?');

  await pressButton(page, 'Keep my stretch');
  await setNow(page, '2099-03-16T09:00Z');
  await captureScreen(page, 'Stretch completed', 'You prayed with Hannah');
});

test('A stretch with the longest names', async ({ backend, openApp }) => {
  const { account } = await createSenderWithStretch(backend, {
    lengthDays: 30,
    cadence: 'weekly',
    prayedDates: ['2099-03-03'],
    teamOptions: LONGEST_NAMES,
  });
  const page = await openAppAt(openApp, { account, now: '2099-03-03T09:00Z' });
  await page.evaluate(() => {
    const { appState, notifications } = window.services;
    appState.setForeground(false);
    notifications.setExactTimingEnabled(false);
    appState.setForeground(true);
  });

  await openStretch(page);
  await captureScreen(page, 'Your stretch, prayed today', 'an extra day');

  await scrollToText(page, 'Alarms & reminders');
  await captureScreen(
    page,
    'Your stretch, exact timing on Android',
    'Get reminders on time',
  );

  await setNow(page, '2099-04-16T09:00Z');
  await captureScreen(page, 'Stretch completed, no figure', 'Thank you');

  await pressButton(page, 'Start another stretch');
  await captureScreen(page, 'New stretch, longest name', 'Your plan');

  await backend.sendRequest(`DELETE /memberships/${account.membershipId}`, {
    account,
  });
  await openTab(page, 'Stretches');
  await captureScreen(page, 'Stretches, no team', 'begins with a team');
});

test('A sender who awaits approval', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ invite: { requiresApproval: true } });
  const page = await openApp({ account: await backend.createSender(team) });

  await pressButton(page, 'Notify me');
  await captureScreen(page, 'Notification permission', 'Stay in touch');

  await pressButton(page, 'Not now');
  await openTab(page, 'Stretches');
  await captureScreen(page, 'Stretches, awaiting approval', 'Almost there');
});
