import { buildStretch } from '../../../testUtils/factories';
import { HOUR_MS } from '../../domain/calendarDates';
import { selectPrayerEvents } from '../../selectors/prayerEvents';

import { launchReminderDevice } from './reminderDevice';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';

let device;

const changeTimeZone = (timeZone) =>
  device.returnToForeground(() => device.services.clock.setTimeZone(timeZone));

describe('a phone that leaves New York', () => {
  beforeEach(async () => {
    device = await launchReminderDevice({
      now: '2027-03-01T07:00-05:00',
      timeZone: NEW_YORK,
    });
  });

  it('reminds at 22:00 Pacific', async () => {
    await device.startStretch({ reminderTime: '22:00' });
    await device.recordPrayer();

    await changeTimeZone(LOS_ANGELES);

    expect(device.listScheduledTimes()).toEqual(['03-03T06:00', '03-04T06:00']);
  });

  it('keeps the dates of earlier prayers', async () => {
    await device.startStretch({ reminderTime: '22:00' });
    await device.recordPrayer();

    await changeTimeZone(LOS_ANGELES);

    expect(device.select(selectPrayerEvents)).toMatchObject([
      { localDate: '2027-03-01' },
    ]);
  });

  it('sends the zone once, also if it changed while the app was closed', async () => {
    await device.startStretch();
    await device.terminateApp();
    await device.services.clock.setTimeZone(LOS_ANGELES);

    await device.launchApp();
    await device.returnToForeground();

    expect(device.api.getRequestBodies('updateStretch')).toEqual([
      { timezone: LOS_ANGELES },
    ]);
  });

  it.each([
    [LOS_ANGELES, ['03-03T03:30', '03-04T03:30']],
    ['Europe/London', ['03-02T19:30', '03-03T19:30']],
  ])('moves a "Tomorrow" snooze to 19:30 in %s', async (timeZone, expected) => {
    await device.startStretch({ reminderTime: '19:30' });
    await device.setNow('2027-03-01T19:30-05:00');
    await device.pressAction('tomorrow');

    await changeTimeZone(timeZone);

    expect(device.listScheduledTimes()).toEqual(expected);
  });

  it("does not repeat today's reminder when its time comes again", async () => {
    await device.startStretch();
    await device.setNow('2027-03-01T09:00-05:00');

    await changeTimeZone(LOS_ANGELES);

    expect(device.listScheduledTimes()).toEqual(['03-02T16:00', '03-03T16:00']);
  });

  it("moves today's reminder if the OS has not delivered it", async () => {
    device.services.notifications.setDeliveryDelay(3 * HOUR_MS);
    await device.startStretch({ cadence: 'weekly' });
    await device.setNow('2027-03-01T09:00-05:00');

    await changeTimeZone(LOS_ANGELES);

    expect(device.listScheduledTimes()).toEqual(['03-01T16:00']);
  });
});

describe('a tablet in Los Angeles, with a stretch from a phone in New York', () => {
  async function launchTablet(now, stretchFields) {
    device = await launchReminderDevice({
      now,
      timeZone: LOS_ANGELES,
      stretches: [
        buildStretch({
          timezone: NEW_YORK,
          reminderTime: '23:00',
          ...stretchFields,
        }),
      ],
    });
  }

  it('reminds on its own wall clock', async () => {
    await launchTablet('2027-03-07T12:00-08:00');

    expect(device.listScheduledTimes()).toEqual(['03-08T07:00']);
  });

  it("never overwrites the phone's zone", async () => {
    await launchTablet('2027-03-07T12:00-08:00');

    await device.restartApp();

    expect(device.api.getRequests('updateStretch')).toEqual([]);
  });

  it('finishes its last day after the stretch has completed in New York', async () => {
    await launchTablet('2027-03-07T22:00-08:00', { state: 'completed' });

    expect(device.listScheduledTimes()).toEqual(['03-08T07:00']);
  });
});
