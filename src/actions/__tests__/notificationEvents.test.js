import { buildTeams, TEAM_ID } from '../../../testUtils/factories';
import { permissionPostponed } from '../../reducers/notifications';
import {
  selectNotificationSettings,
  selectRequestedWalk,
  selectShouldExplainPermission,
} from '../../selectors/notifications';
import {
  enableNotifications,
  requestNotificationPermission,
} from '../notificationSettings';

import { launchReminderDevice } from './reminderDevice';

let device;

describe("Monday's 21:00 notification, with the app closed", () => {
  async function pressActionAt(instant, option) {
    await device.services.clock.setNow(instant);
    await device.launchForEvent(() => device.pressAction(option));
  }

  beforeEach(async () => {
    device = await launchReminderDevice();
    await device.startStretch({ reminderTime: '21:00' });
    await device.terminateApp();
    await device.services.clock.setNow('2027-03-01T21:00Z');
  });

  it('gives 08:00 and then 21:00 for "1 hour" on Tuesday at 07:00', async () => {
    await pressActionAt('2027-03-02T07:00Z', 'oneHour');

    expect(device.listScheduledTimes()).toEqual([
      '03-02T08:00',
      '03-02T21:00',
      '03-03T21:00',
    ]);
  });

  it('gives one reminder that day for "Tomorrow" on Tuesday at 00:10', async () => {
    await pressActionAt('2027-03-02T00:10Z', 'tomorrow');

    expect(device.listScheduledTimes()).toEqual(['03-02T21:00', '03-03T21:00']);
  });

  it('is snoozed without waiting for the server', async () => {
    device.api.setHandler('updateStretch', () => new Promise(() => {}));

    await pressActionAt('2027-03-01T21:05Z', 'oneHour');

    expect(device.listScheduledTimes()).toContain('03-01T22:05');
  });

  it('is snoozed while the phone is locked and offline', async () => {
    device.services.secureStorage.failReads();
    device.services.network.setOnline(false);

    await pressActionAt('2027-03-01T21:05Z', 'oneHour');

    expect(device.listScheduledTimes()).toContain('03-01T22:05');
  });

  it('syncs a snooze from the locked phone at the next launch', async () => {
    device.services.secureStorage.failReads();
    await pressActionAt('2027-03-01T21:05Z', 'oneHour');
    device.services.secureStorage.clearFailures();
    await device.terminateApp();

    await device.launchApp();
    await device.returnToForeground();

    expect(device.serverData.stretches).toMatchObject([
      { snoozedUntil: '2027-03-01T22:05:00.000Z' },
    ]);
  });

  it('can be snoozed twice', async () => {
    await pressActionAt('2027-03-01T21:00Z', 'oneHour');
    await device.setNow('2027-03-01T22:00Z');

    await device.pressAction('oneHour');
    await device.setNow('2027-03-01T23:59Z');

    expect(device.listDeliveredTimes()).toEqual([
      '03-01T21:00',
      '03-01T22:00',
      '03-01T23:00',
    ]);
  });

  it('ignores a snooze that would now land after the stretch', async () => {
    await pressActionAt('2027-03-03T23:30Z', 'oneHour');

    expect(device.getSummary().stretch.snoozedUntil).toBeNull();
  });

  it("requests the team's walk on a tap, offline too", async () => {
    device.services.network.setOnline(false);

    await device.launchForEvent(device.pressNotification);

    expect(device.select(selectRequestedWalk)).toEqual({ teamId: TEAM_ID });
  });

  it('does not request the walk again after a restart', async () => {
    await device.launchForEvent(device.pressNotification);

    await device.restartApp();

    expect(device.select(selectRequestedWalk)).toBeNull();
  });
});

describe('a snooze on a locked phone', () => {
  it("does not restore the reminder that another team's unsent prayer cancelled", async () => {
    device = await launchReminderDevice({ teams: buildTeams(2) });
    await device.startStretch({ teamId: 'team-1' });
    await device.startStretch({ teamId: 'team-2', reminderTime: '18:00' });
    device.services.network.setOnline(false);
    await device.recordPrayer({ teamId: 'team-2' });
    await device.setNow('2027-03-01T08:00Z');
    await device.terminateApp();
    device.services.secureStorage.failReads();

    await device.launchForEvent(() => device.pressAction('oneHour'));

    expect(device.listScheduledTimes().slice(0, 2)).toEqual([
      '03-01T09:00',
      '03-02T08:00',
    ]);
  });
});

describe('permission', () => {
  const listExplainingOccasions = () =>
    ['prayer', 'waiting', 'stretch'].filter((occasion) =>
      device.select(selectShouldExplainPermission, occasion),
    );

  beforeEach(async () => {
    device = await launchReminderDevice({ permission: 'undetermined' });
    await device.startStretch();
  });

  it('is explained on any first occasion', () => {
    expect(listExplainingOccasions()).toEqual(['prayer', 'waiting', 'stretch']);
  });

  it('is explained only for a stretch after "Not now"', async () => {
    await device.dispatch(permissionPostponed());

    expect(listExplainingOccasions()).toEqual(['stretch']);
  });

  it('schedules the reminders once it is granted', async () => {
    await device.dispatch(enableNotifications());

    expect(device.listScheduledTimes()).toHaveLength(3);
  });

  describe('once denied', () => {
    beforeEach(async () => {
      device.services.notifications.setPermissionResponse('denied');
      await device.dispatch(requestNotificationPermission());
      await device.restartApp();
    });

    it('is not explained again', () => {
      expect(listExplainingOccasions()).toEqual([]);
    });

    it('leaves the stretch running without reminders', () => {
      expect(device.getSummary().state).toBe('active');
      expect(device.listScheduledTimes()).toEqual([]);
    });

    it('is enabled through the system settings', async () => {
      await device.dispatch(enableNotifications());

      expect(device.services.notifications.openedSettings).toEqual([
        'notifications',
      ]);
    });

    it('is read again on foreground', async () => {
      await device.returnToForeground(() =>
        device.services.notifications.setPermission('granted'),
      );

      expect(device.select(selectNotificationSettings).isAuthorized).toBe(true);
      expect(device.listScheduledTimes()).toHaveLength(3);
    });
  });
});
