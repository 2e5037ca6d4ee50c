import {
  buildStretch,
  buildTeam,
  buildTeams,
} from '../../../testUtils/factories';
import { HOUR_MS } from '../../domain/calendarDates';
import { endSession } from '../session';
import { changeReminderTime, endStretch, snoozeReminder } from '../stretches';
import { refreshAllData } from '../sync';

import { launchReminderDevice } from './reminderDevice';

const getStretchId = (device) => device.getSummary().stretch.id;

function removeTeam(device) {
  device.serverData.teams = [];
  return device.dispatch(refreshAllData());
}

describe('pending triggers', () => {
  it('skip a day prayed offline and unplanned days', async () => {
    const device = await launchReminderDevice({ now: '2027-03-01T09:00Z' });
    await device.startStretch({ cadence: 'every2', reminderTime: '18:00' });
    device.services.network.setOnline(false);

    await device.recordPrayer();

    expect(device.listScheduledTimes()).toEqual(['03-03T18:00']);
  });

  it('begin tomorrow for a stretch started just after its reminder time', async () => {
    const device = await launchReminderDevice({ now: '2027-03-01T08:00:30Z' });

    await device.startStretch({ lengthDays: 7 });

    expect(device.listScheduledTimes()).toEqual(
      [2, 3, 4, 5, 6, 7].map((day) => `03-0${day}T08:00`),
    );
    expect(device.services.crashReporter.recordedErrors).toEqual([]);
  });

  it('keep the wall-clock time across a daylight-saving change', async () => {
    const device = await launchReminderDevice({
      now: '2027-03-13T07:00-05:00',
      timeZone: 'America/New_York',
    });

    await device.startStretch({ cadence: 'every2' });

    expect(device.listScheduledTimes()).toEqual(['03-13T13:00', '03-15T12:00']);
  });

  it("keep Tuesday's reminder when Monday's prayer syncs on Tuesday", async () => {
    const device = await launchReminderDevice({ now: '2027-03-01T23:50Z' });
    await device.startStretch();
    device.services.network.setOnline(false);
    await device.recordPrayer();

    await device.setNow('2027-03-02T07:00Z');
    device.services.network.setOnline(true);
    await device.waitUntilIdle();

    expect(device.listScheduledTimes()).toEqual(['03-02T08:00', '03-03T08:00']);
  });

  it('move to a changed reminder time', async () => {
    const device = await launchReminderDevice({ now: '2027-03-01T22:00Z' });
    await device.startStretch();
    const stretchId = getStretchId(device);

    await device.dispatch(
      changeReminderTime({ stretchId, reminderTime: '21:15' }),
    );

    expect(device.listScheduledTimes()).toEqual(['03-02T21:15', '03-03T21:15']);
  });

  it.each([
    [
      'the stretch ends',
      (device) => device.dispatch(endStretch(getStretchId(device))),
    ],
    ['the membership ends', removeTeam],
    ['the session ends', (device) => device.dispatch(endSession())],
  ])('are cancelled when %s', async (description, applyChange) => {
    const device = await launchReminderDevice({ stretches: [buildStretch()] });

    await applyChange(device);

    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('are not added again by a reconcile in flight when the session ends', async () => {
    const device = await launchReminderDevice();
    const { notifications } = device.services;
    const { scheduleNotification } = notifications;
    notifications.scheduleNotification = jest.fn(scheduleNotification);
    notifications.scheduleNotification.mockImplementationOnce(
      async (...args) => {
        await device.store.dispatch(endSession());
        await scheduleNotification(...args);
      },
    );

    await device.startStretch();

    expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
    expect(device.listScheduledTimes()).toEqual([]);
  });

  it('survive an offline launch whose cache cannot be read', async () => {
    const device = await launchReminderDevice({ stretches: [buildStretch()] });
    device.services.network.setOnline(false);
    device.services.storage.failReads(/^persist:/);

    await device.restartApp();

    expect(device.listScheduledTimes()).toHaveLength(7);
  });

  it('make one sound for reminders due in the same minute', async () => {
    const device = await launchReminderDevice({ teams: buildTeams(3) });
    await device.startStretch({ teamId: 'team-1' });
    await device.startStretch({ teamId: 'team-2' });
    await device.startStretch({ teamId: 'team-3', reminderTime: '08:01' });

    await device.setNow('2027-03-01T08:01Z');

    const { deliveries } = device.services.notifications;
    expect(deliveries).toHaveLength(3);
    expect(deliveries.filter(({ isSilent }) => isSilent)).toMatchObject([
      { timestamp: Date.parse('2027-03-01T08:00Z') },
    ]);
  });

  it.each([
    ['08:00', ['oneHour']],
    ['23:30', []],
  ])('offer at %s on the last day only %j', async (reminderTime, expected) => {
    const device = await launchReminderDevice();

    await device.startStretch({ reminderTime });

    expect(device.services.notifications.getScheduled()).toMatchObject([
      { actions: ['oneHour', 'tomorrow'] },
      { actions: ['oneHour', 'tomorrow'] },
      { actions: expected },
    ]);
  });

  it("take a team's new name", async () => {
    const device = await launchReminderDevice({ stretches: [buildStretch()] });
    device.serverData.teams = [buildTeam({ name: 'Valley Clinic' })];

    await device.dispatch(refreshAllData());

    expect(device.services.notifications.getScheduled()).toMatchObject(
      Array(7).fill({ title: 'Valley Clinic' }),
    );
  });
});

describe('re-creating seven unchanged triggers', () => {
  async function launchWithSpy(platform) {
    const stretches = [buildStretch()];
    const device = await launchReminderDevice({ platform, stretches });
    const { notifications } = device.services;
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
    return { device, scheduleSpy };
  }

  it.each([
    [7, 'android'],
    [0, 'ios'],
  ])('takes %i calls at launch on %s', async (expectedCount, platform) => {
    const { device, scheduleSpy } = await launchWithSpy(platform);

    await device.restartApp();

    expect(scheduleSpy).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [7, true],
    [0, false],
  ])(
    'takes %i calls on foreground with isExactTimingEnabled=%s',
    async (expectedCount, isEnabled) => {
      const { device, scheduleSpy } = await launchWithSpy('android');

      await device.returnToForeground(() =>
        device.services.notifications.setExactTimingEnabled(isEnabled),
      );

      expect(scheduleSpy).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('an 08:00 trigger that is undelivered at 08:10', () => {
  let device;

  beforeEach(async () => {
    device = await launchReminderDevice({ platform: 'android' });
    device.services.notifications.setDeliveryDelay(HOUR_MS);
    await device.startStretch();
    await device.setNow('2027-03-01T08:10Z');
  });

  it('is kept by a reconcile and shows once', async () => {
    await device.restartApp();
    await device.setNow('2027-03-01T23:00Z');

    expect(device.listDeliveredTimes()).toEqual(['03-01T08:00']);
  });

  it('is cancelled by a prayer', async () => {
    await device.recordPrayer();
    await device.setNow('2027-03-01T23:00Z');

    expect(device.listDeliveredTimes()).toEqual([]);
  });
});

describe('a displayed reminder', () => {
  let device;

  const snoozeOneHour = () =>
    device.dispatch(
      snoozeReminder({ stretchId: getStretchId(device), option: 'oneHour' }),
    );

  beforeEach(async () => {
    device = await launchReminderDevice({ stretches: [buildStretch()] });
    await device.setNow('2027-03-01T08:00Z');
  });

  it('stays for the day, with the team name and neutral words', async () => {
    await device.returnToForeground(() => device.setNow('2027-03-01T23:59Z'));

    expect(device.services.notifications.getDisplayed()).toMatchObject([
      {
        title: 'Highland Clinic',
        body: 'A quiet moment, whenever you are ready.',
      },
    ]);
  });

  it.each([
    ['a prayer', () => device.recordPrayer()],
    ['a snooze in the app', snoozeOneHour],
    ['midnight', () => device.setNow('2027-03-02T00:00Z')],
    ['the end of the membership', () => removeTeam(device)],
  ])('is cleared after %s', async (description, applyChange) => {
    await applyChange();

    expect(device.services.notifications.getDisplayed()).toEqual([]);
  });
});
