import { expect } from '@playwright/test';

import { getButton } from '../support/authoring';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setOffline } from '../support/network';
import {
  createSenderWithStretch,
  openAppAt,
  openStretch,
  openStretchSetup,
  setNow,
} from '../support/stretches';

const LONGEST_NAMES = {
  name: 'Upper Valley Mother and Child Health and Literacy Fellowship',
  goerName: 'Hannah Wolfeschlegelsteinhausen-Nguyễn 李',
};

const selectOption = (page, name) => page.getByRole('radio', { name }).click();

const openStretchesTab = (page) =>
  page.getByRole('tab', { name: 'Stretches' }).click();

async function moveSliderToEnd(page) {
  const slider = page.getByRole('slider');
  await slider.hover();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height / 2 } });
}

async function captureWithText(page, name, expectedText) {
  await expect(
    page.getByText(expectedText).filter({ visible: true }),
  ).toBeVisible();
  await captureScreen(page, name);
}

test('Starting a stretch', async ({ backend, openApp }) => {
  const account = await backend.createSender(await backend.createTeam());
  const page = await openAppAt(openApp, {
    account,
    now: '2099-03-02T09:00Z',
    permission: 'denied',
  });

  await openStretchesTab(page);
  await captureWithText(page, 'Stretches, none yet', 'Whenever you are ready');

  await openStretchSetup(page);
  await selectOption(page, 'Weekly');
  await captureWithText(page, 'New stretch, no reminder', 'give no reminder');

  await selectOption(page, 'Every 2 days');
  await captureWithText(page, 'New stretch', '4 planned days');

  await selectOption(page, 'Custom');
  await moveSliderToEnd(page);
  await captureWithText(page, 'New stretch, custom length', '60 days');

  await page.getByRole('img', { name: /from today/ }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'New stretch, 60-day plan', '30 planned days');

  await getButton(page, 'Start stretch').click();
  await captureWithText(page, 'Reminder permission', 'on April 30');

  await getButton(page, 'Allow reminders').click();
  await captureWithText(page, 'Your stretch, reminders off', 'Open settings');
});

test('An active stretch', async ({ backend, openApp }) => {
  const { account } = await createSenderWithStretch(backend, {
    lengthDays: 14,
    cadence: 'every2',
    reminderTime: '19:30',
    prayedDates: ['2099-03-02', '2099-03-04', '2099-03-08', '2099-03-10'],
    teamOptions: { stories: [{}] },
  });
  await backend.joinTeam(
    account,
    await backend.createTeam({
      name: 'Oasis Language School',
      goerName: 'Tom',
    }),
  );
  const page = await openAppAt(openApp, { account, now: '2099-03-12T09:00Z' });

  await captureWithText(page, 'Stretch status on Covers', 'Ends Sunday');

  await openStretchesTab(page);
  await captureWithText(page, 'Stretches', 'With Tom');

  await page.getByText('Prayed on 4 of 7').click();
  await captureWithText(page, 'Your stretch', 'Today at 7:30 PM');

  await getButton(page, 'Snooze').click();
  await captureWithText(page, 'Snooze', "Friday isn't a planned day");

  await setOffline(page, true);
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await expect(page.getByText('Snoozed')).toBeVisible();
  await setNow(page, '2099-03-13T09:00Z');
  await captureWithText(
    page,
    'Your stretch, snoozed offline',
    'Not a planned day',
  );

  await getButton(page, 'End early').click();
  await captureWithText(page, 'End early', 'End this stretch?');

  await getButton(page, 'Keep my stretch').click();
  await setNow(page, '2099-03-16T09:00Z');
  await captureWithText(page, 'Stretch completed', 'You prayed with Hannah');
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
  await captureWithText(page, 'Your stretch, prayed today', 'an extra day');

  await page.getByText('Alarms & reminders').scrollIntoViewIfNeeded();
  await captureScreen(page, 'Your stretch, exact timing on Android');

  await setNow(page, '2099-04-16T09:00Z');
  await captureWithText(page, 'Stretch completed, no figure', 'Thank you');

  await getButton(page, 'Start another stretch').click();
  await captureWithText(page, 'New stretch, longest name', 'Your plan');

  await backend.sendRequest(`DELETE /memberships/${account.membershipId}`, {
    account,
  });
  await openStretchesTab(page);
  await captureWithText(page, 'Stretches, no team', 'begins with a team');
});

test('A sender who awaits approval', async ({ backend, openApp }) => {
  const team = await backend.createTeam({ invite: { requiresApproval: true } });
  const page = await openApp({ account: await backend.createSender(team) });

  await getButton(page, 'Notify me').click();
  await captureWithText(page, 'Notification permission', 'Stay in touch');

  await getButton(page, 'Not now').click();
  await openStretchesTab(page);
  await captureWithText(page, 'Stretches, awaiting approval', 'Almost there');
});
