import { screen } from '@testing-library/react-native';

import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import {
  buildActivityItem,
  buildGuidedDrafts,
  buildMember,
} from '../../../../testUtils/factories';
import { addActivityHandlers } from '../../../../testUtils/goerHandlers';
import { renderGoerApp } from '../../../../testUtils/goerScreens';
import {
  enterText,
  pressControl,
  reopenApp,
} from '../../../../testUtils/renderApp';

describe('the week', () => {
  const summary = {
    senderCount: 1200,
    weeklyPrayerCount: 63,
    dailyPrayerCounts: [
      { date: '2027-02-28', prayerCount: 62 },
      { date: '2027-03-01', prayerCount: 1 },
    ],
  };

  it('shows the sender count and the prayer count', async () => {
    await renderGoerApp({ summary, activityItems: [buildActivityItem()] });

    expect(await screen.findByText('63')).toBeOnTheScreen();
    expect(screen.getByText('1,200 senders')).toBeOnTheScreen();
  });

  it("gives a screen reader each day's count", async () => {
    await renderGoerApp({ summary, activityItems: [buildActivityItem()] });

    expect(
      await screen.findByLabelText('Sunday: 62 prayers. Monday: 1 prayer.'),
    ).toBeOnTheScreen();
  });

  it('does not return to the guide after a week without prayers', async () => {
    await renderGoerApp({
      activityItems: [buildActivityItem({ prayedAt: '2027-01-01T09:00:00Z' })],
    });

    expect(await screen.findByText('prayers this week')).toBeOnTheScreen();
  });

  it('loads when Retry follows a failure', async () => {
    const device = await renderGoerApp({
      activityItems: [buildActivityItem()],
      arrange: ({ api }) =>
        api.setHandler('listActivity', buildUnavailableResponse),
    });
    await screen.findByText("Your prayers didn't load");
    addActivityHandlers(device);

    await pressControl('Retry');

    expect(await screen.findByText('prayers this week')).toBeOnTheScreen();
  });
});

it.each([
  ['no published story', { stories: buildGuidedDrafts() }, 'Write a story'],
  ['no senders', { summary: { senderCount: 0 } }, 'Invite senders'],
  ['no update', {}, 'Write an update'],
])(
  'guides a new team that has %s',
  async (description, options, expectedAction) => {
    await renderGoerApp(options);

    expect(
      await screen.findByRole('button', { name: expectedAction }),
    ).toBeOnTheScreen();
  },
);

it('opens the waiting list from the notice of people waiting', async () => {
  await renderGoerApp({
    summary: { pendingCount: 1 },
    members: [buildMember({ status: 'pending' })],
  });

  await pressControl('1 person is waiting for approval');

  expect(
    await screen.findByRole('button', { name: 'Approve Ruth' }),
  ).toBeOnTheScreen();
});

it('offers to raise the limit of a code that is 90% used', async () => {
  await renderGoerApp({ summary: { inviteUses: 180 } });

  expect(
    await screen.findByRole('button', { name: /^Raise/ }),
  ).toBeOnTheScreen();
});

it('opens the starter set after a start without a connection', async () => {
  const device = await renderGoerApp();
  await screen.findByText('Three steps to begin');
  await reopenApp(device, () => device.services.network.setOnline(false));
  await screen.findByText("You're offline");

  await pressControl('Starter set');

  expect(await screen.findByText('Who I am')).toBeOnTheScreen();
});

it('mentions an update draft that was kept', async () => {
  const device = await renderGoerApp();
  await pressControl('Post update');
  await enterText('Title', 'The roof is on');

  await reopenApp(device);

  expect(
    await screen.findByText('You have an unposted draft'),
  ).toBeOnTheScreen();
});

describe('renaming', () => {
  async function saveTeamName(name) {
    const { api, serverData } = await renderGoerApp();
    api.setHandler('renameTeam', ({ body }) => {
      serverData.teams = [{ ...serverData.teams[0], ...body }];
      return serverData.teams[0];
    });
    await pressControl('Rename team');
    await enterText('Team name', name);
    await pressControl('Save');
  }

  it('shows the saved name', async () => {
    await saveTeamName('Valley Clinic');

    expect(
      await screen.findByRole('heading', { name: 'Valley Clinic' }),
    ).toBeOnTheScreen();
  });

  it('refuses a name that is too short', async () => {
    await saveTeamName('Hi');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A team name needs at least 3 characters.',
    );
  });
});
