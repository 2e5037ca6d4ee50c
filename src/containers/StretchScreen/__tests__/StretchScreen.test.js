import { screen } from '@testing-library/react-native';

import {
  actUntilIdle,
  waitUntilSettled,
} from '../../../../testUtils/deviceEvents';
import {
  buildPrayerEvents,
  buildStretch,
} from '../../../../testUtils/factories';
import {
  findTab,
  pickTime,
  pressControl,
} from '../../../../testUtils/renderApp';
import { renderActiveStretch } from '../../../../testUtils/senderScreens';
import { refreshAllData } from '../../../actions/sync';

function changeNotificationSetting(device, change) {
  return actUntilIdle(device, ({ appState, notifications }) => {
    appState.setForeground(false);
    change(notifications);
    appState.setForeground(true);
  });
}

describe("today's state", () => {
  it.each([
    ['Prayed today', { prayerEvents: buildPrayerEvents(['2027-03-01']) }],
    [
      'Not a planned day',
      {
        now: '2027-03-02T07:00Z',
        stretches: [buildStretch({ cadence: 'every2' })],
      },
    ],
  ])('has nothing to snooze while it reads "%s"', async (status, options) => {
    await renderActiveStretch(options);

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Snooze' })).toBeDisabled();
  });
});

describe('the Snooze sheet', () => {
  it('says when an option lands on an unplanned day', async () => {
    await renderActiveStretch({
      stretches: [buildStretch({ cadence: 'every2' })],
    });

    await pressControl('Snooze');

    expect(screen.getByText("Tuesday isn't a planned day")).toBeOnTheScreen();
  });

  it('offers only the next hour on the last day', async () => {
    await renderActiveStretch({ now: '2027-03-07T07:00Z' });

    await pressControl('Snooze');

    expect(screen.getByText('Today at 9:00 AM')).toBeOnTheScreen();
    expect(screen.queryByText('Tomorrow')).toBeNull();
  });
});

describe('changes', () => {
  it('moves the next reminder to a new time', async () => {
    await renderActiveStretch();

    await pickTime('Reminder time', '19:30');

    expect(screen.getByText('Today at 7:30 PM')).toBeOnTheScreen();
  });

  it('says that an offline change is saved on the phone', async () => {
    const device = await renderActiveStretch();
    await actUntilIdle(device, ({ network }) => network.setOnline(false));

    await pickTime('Reminder time', '19:30');

    expect(screen.getByText(/^Saved on this phone/)).toBeOnTheScreen();
  });

  it('returns to a cover without a stretch once End early is confirmed', async () => {
    await renderActiveStretch();
    await pressControl('End early');

    await pressControl('End stretch');

    expect(await screen.findByText('Start a stretch')).toBeOnTheScreen();
  });

  it('keeps the reminders when End early is cancelled', async () => {
    const { services } = await renderActiveStretch();
    await pressControl('End early');

    await pressControl('Keep my stretch');
    await waitUntilSettled();

    expect(services.notifications.getScheduled()).toHaveLength(7);
  });

  it('closes when the sender is removed from the team', async () => {
    const device = await renderActiveStretch();
    device.serverData.teams = [];

    await actUntilIdle(device, () => device.store.dispatch(refreshAllData()));

    expect(await findTab('Covers')).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  it('opens the system settings after a denied request', async () => {
    const { services } = await renderActiveStretch({ permission: 'denied' });
    await pressControl('Allow reminders');

    await pressControl('Open Settings');

    expect(services.notifications.openedSettings).toEqual(['notifications']);
  });

  it('shows the banner when the reminder channel is blocked', async () => {
    const device = await renderActiveStretch();

    await changeNotificationSetting(device, (notifications) =>
      notifications.setReminderChannelBlocked(true),
    );

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  it('removes the banner on return with the permission granted', async () => {
    const device = await renderActiveStretch({ permission: 'denied' });
    await screen.findByText('Reminders are off');

    await changeNotificationSetting(device, (notifications) =>
      notifications.setPermission('granted'),
    );

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });

  it('opens the exact timing setting on Android', async () => {
    const { services } = await renderActiveStretch({ platform: 'android' });

    await pressControl(/^Get reminders on time/);

    expect(services.notifications.openedSettings).toEqual(['exactTiming']);
  });
});
