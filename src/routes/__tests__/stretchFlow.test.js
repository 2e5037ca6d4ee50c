import { screen } from '@testing-library/react-native';

import { setNow } from '../../../testUtils/deviceEvents';
import {
  buildPrayerEvents,
  buildStretch,
  buildTeam,
} from '../../../testUtils/factories';
import { openTab, pressControl } from '../../../testUtils/renderApp';
import {
  advanceToPrayerStep,
  renderActiveStretch,
  renderSenderApp,
  renderStretchSetup,
  TEAM_COVER_NAME,
} from '../../../testUtils/senderScreens';

const listDeliveredInstants = ({ services }) =>
  services.notifications.deliveries.map(({ timestamp }) =>
    new Date(timestamp).toISOString(),
  );

async function completeWalk() {
  await advanceToPrayerStep();
  await pressControl('I prayed');
}

it('acceptance 6: day 7 of a stretch with four prayed days reads "4 of 7" and counts no missed day', async () => {
  await renderActiveStretch({
    now: '2027-03-07T07:00Z',
    prayerEvents: buildPrayerEvents([
      '2027-03-01',
      '2027-03-02',
      '2027-03-04',
      '2027-03-06',
    ]),
  });

  expect(screen.getByText('Prayed on 4 of 7 planned days')).toBeOnTheScreen();
  expect(screen.queryByText(/missed|\b[23]\b/i)).toBeNull();
});

it('acceptance 7: Snooze 1 hour gives one reminder an hour later and no other', async () => {
  const device = await renderActiveStretch();
  await setNow(device, '2027-03-01T08:00Z');

  await pressControl('Snooze');
  await pressControl(/^1 hour/);
  await screen.findByText('Snoozed');
  await setNow(device, '2027-03-02T07:00Z');

  expect(listDeliveredInstants(device)).toEqual([
    '2027-03-01T08:00:00.000Z',
    '2027-03-01T09:00:00.000Z',
  ]);
});

it("acceptance 8: a sender who has prayed today gets no reminder until tomorrow's", async () => {
  const device = await renderActiveStretch();

  await pressControl('Pray now');
  await completeWalk();
  await setNow(device, '2027-03-02T08:00Z');

  expect(listDeliveredInstants(device)).toEqual(['2027-03-02T08:00:00.000Z']);
});

describe('starting a stretch', () => {
  it('takes two presses from a team cover', async () => {
    await renderStretchSetup();

    await pressControl('Start stretch');

    expect(screen.getByText('Prayed on 0 of 7 planned days')).toBeOnTheScreen();
  });

  it('explains the permission before the system asks, with a sample that names no goer', async () => {
    const { services } = await renderStretchSetup({
      permission: 'undetermined',
    });

    await pressControl('Start stretch');

    expect(
      screen.getByRole('img', { name: /^Example notification/ }),
    ).not.toHaveTextContent(/Hannah/);
    expect(services.notifications.getPermissionRequestCount()).toBe(0);
  });

  it('shows the first reminder once the permission is granted', async () => {
    await renderStretchSetup({ permission: 'undetermined' });
    await pressControl('Start stretch');

    await pressControl('Allow reminders');

    expect(await screen.findByText('Today at 8:00 AM')).toBeOnTheScreen();
  });

  it('asks again after "Not now" on the general explanation', async () => {
    await renderSenderApp({ permission: 'undetermined' });
    await pressControl(TEAM_COVER_NAME);
    await completeWalk();
    await pressControl('Not now');

    await pressControl(/^Start a stretch for/);
    await pressControl('Start stretch');

    expect(screen.getByText('A gentle nudge')).toBeOnTheScreen();
  });

  it('continues without reminders after "Not now"', async () => {
    await renderStretchSetup({ permission: 'undetermined' });
    await pressControl('Start stretch');

    await pressControl('Not now');

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  });
});

describe('the Stretches tab', () => {
  it.each([
    ['Your stretch', 'Highland Clinic'],
    ['New stretch', 'Oasis School'],
  ])('opens "%s" for %s', async (expectedTitle, teamName) => {
    await renderSenderApp({
      teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Oasis School' })],
      stretches: [buildStretch()],
    });
    await openTab('Stretches');

    await pressControl(new RegExp(teamName));

    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['awaits approval', { status: 'pending' }, 'Almost there'],
    ['has closed', { archived: true }, 'A stretch begins with a team'],
  ])(
    'shows an empty state when the only team %s',
    async (description, teamFields, expectedTitle) => {
      await renderSenderApp({ teams: [buildTeam(teamFields)], stories: [] });

      await openTab('Stretches');

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});
