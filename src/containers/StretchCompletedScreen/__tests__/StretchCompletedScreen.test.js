import { screen } from '@testing-library/react-native';

import {
  actUntilIdle,
  setNow,
  waitUntilSettled,
} from '../../../../testUtils/deviceEvents';
import {
  buildPrayerEvents,
  buildStretch,
  buildTeam,
} from '../../../../testUtils/factories';
import {
  findTab,
  pressControl,
  reopenApp,
} from '../../../../testUtils/renderApp';
import {
  renderActiveStretch,
  renderSenderApp,
  STARTERS,
} from '../../../../testUtils/senderScreens';

const DAY_AFTER_END = '2027-03-08T07:00Z';

const renderCompletedStretch = (options) =>
  renderSenderApp({
    now: DAY_AFTER_END,
    stretches: [buildStretch()],
    ...options,
  });

it('thanks the sender with "X of Y"', async () => {
  await renderCompletedStretch({
    prayerEvents: buildPrayerEvents(['2027-03-01', '2027-03-04']),
  });

  expect(
    await screen.findByText('You prayed with Hannah on 2 of 7 planned days.'),
  ).toBeOnTheScreen();
});

it('shows no figure when the stretch had no prayer', async () => {
  await renderCompletedStretch();
  await screen.findByText('Thank you');

  expect(screen.queryByText(/\d/)).toBeNull();
});

it('does not return after the app was quit while it showed', async () => {
  const device = await renderCompletedStretch();
  await screen.findByText('Thank you');

  await reopenApp(device);
  await waitUntilSettled();

  expect(await findTab('Covers')).toBeOnTheScreen();
  expect(screen.queryByText('Thank you')).toBeNull();
});

it('shows at the next launch when the stretch completed in the background', async () => {
  const device = await renderActiveStretch();
  await actUntilIdle(device, ({ appState }) => appState.setForeground(false));
  await setNow(device, DAY_AFTER_END);

  await reopenApp(device, () => device.services.appState.setForeground(true));

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
});

describe('a stretch that completes during a walk', () => {
  beforeEach(async () => {
    const device = await renderActiveStretch();
    await pressControl('Pray now');
    await setNow(device, DAY_AFTER_END);
    await waitUntilSettled();
  });

  it('does not interrupt the walk', () => {
    expect(screen.getByText(STARTERS[0].steps[0])).toBeOnTheScreen();
  });

  it('is acknowledged once the walk has closed', async () => {
    await pressControl('Close');

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });
});

it('does not cover the walk that a notification tap opens', async () => {
  const device = await renderSenderApp({
    teams: [buildTeam(), buildTeam({ id: 'team-2' })],
    stretches: [
      buildStretch({ startDate: '2027-03-08', endDate: '2027-03-14' }),
      buildStretch({ teamId: 'team-2' }),
    ],
  });
  await actUntilIdle(device, ({ appState }) => appState.setForeground(false));
  await setNow(device, '2027-03-08T08:00Z');

  await actUntilIdle(device, async ({ appState, notifications }) => {
    appState.setForeground(true);
    await notifications.pressNotification(notifications.deliveries.at(-1).id);
  });
  await waitUntilSettled();

  expect(screen.getByText(STARTERS[0].steps[0])).toBeOnTheScreen();
});

it("shows the next team's thanks after the first", async () => {
  await renderCompletedStretch({
    teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Oasis School' })],
    stretches: [buildStretch(), buildStretch({ teamId: 'team-2' })],
  });

  await pressControl('Done');

  expect(await screen.findByText(/Oasis School is complete/)).toBeOnTheScreen();
});

it('starts another stretch at the time of the last one', async () => {
  await renderCompletedStretch({
    stretches: [buildStretch({ reminderTime: '19:30' })],
  });

  await pressControl('Start another stretch');
  await pressControl('Start stretch');

  expect(await screen.findByText('Today at 7:30 PM')).toBeOnTheScreen();
});
