import { buildPrayerEvent, buildStretch } from '../../../testUtils/factories';
import {
  computeSnoozeOptions,
  findTodayReminderTimestamp,
  rescheduleStretch,
} from '../snooze';

import { listReminderTimes } from './listReminderTimes';

function listOptions(stretch, reminderInstant, tapInstant) {
  return computeSnoozeOptions({
    stretch,
    reminderTimestamp: Date.parse(reminderInstant),
    now: Date.parse(tapInstant),
  });
}

function applyOption(stretch, { timestamp }) {
  return { ...stretch, snoozedUntil: new Date(timestamp).toISOString() };
}

describe('computeSnoozeOptions', () => {
  it('offers an hour from now and tomorrow for a fired reminder', () => {
    expect(
      listOptions(buildStretch(), '2027-03-01T08:00Z', '2027-03-01T08:20Z'),
    ).toEqual([
      {
        option: 'oneHour',
        timestamp: Date.parse('2027-03-01T09:20Z'),
        isPlannedDate: true,
      },
      {
        option: 'tomorrow',
        timestamp: Date.parse('2027-03-02T08:00Z'),
        isPlannedDate: true,
      },
    ]);
  });

  it('counts the hour from a reminder that has not fired', () => {
    const [oneHour] = listOptions(
      buildStretch(),
      '2027-03-01T08:00Z',
      '2027-03-01T06:00Z',
    );

    expect(oneHour.timestamp).toBe(Date.parse('2027-03-01T09:00Z'));
  });

  it('skips past reminder times for an old notification', () => {
    const [, tomorrow] = listOptions(
      buildStretch(),
      '2027-03-01T08:00Z',
      '2027-03-04T08:00Z',
    );

    expect(tomorrow.timestamp).toBe(Date.parse('2027-03-05T08:00Z'));
  });

  it('keeps the wall-clock time across a daylight-saving change', () => {
    const stretch = buildStretch({
      timezone: 'America/New_York',
      endDate: '2027-03-14',
    });

    const [, tomorrow] = listOptions(
      stretch,
      '2027-03-13T08:00-05:00',
      '2027-03-13T08:05-05:00',
    );

    expect(tomorrow.timestamp).toBe(Date.parse('2027-03-14T08:00-04:00'));
  });

  it('marks an option that lands on an unplanned day', () => {
    const stretch = buildStretch({ cadence: 'every2' });

    const [, tomorrow] = listOptions(
      stretch,
      '2027-03-01T08:00Z',
      '2027-03-01T08:05Z',
    );

    expect(tomorrow.isPlannedDate).toBe(false);
  });

  it.each([
    ['2027-03-07T22:59Z', ['oneHour']],
    ['2027-03-07T23:00Z', []],
  ])('offers at %s on the last day only %j', (instant, expected) => {
    const options = listOptions(buildStretch(), '2027-03-07T08:00Z', instant);

    expect(options.map(({ option }) => option)).toEqual(expected);
  });

  it('offers nothing for an ended stretch', () => {
    const stretch = buildStretch({ state: 'ended' });

    expect(
      listOptions(stretch, '2027-03-01T08:00Z', '2027-03-01T08:05Z'),
    ).toEqual([]);
  });

  describe("for Monday's 21:00 notification, tapped on Tuesday", () => {
    const stretch = buildStretch({
      reminderTime: '21:00',
      endDate: '2027-03-03',
    });

    it('gives 08:00 and then 21:00 for "1 hour" at 07:00', () => {
      const tapInstant = '2027-03-02T07:00Z';

      const [oneHour] = listOptions(stretch, '2027-03-01T21:00Z', tapInstant);

      expect(
        listReminderTimes(applyOption(stretch, oneHour), tapInstant),
      ).toEqual(['03-02T08:00', '03-02T21:00', '03-03T21:00']);
    });

    it('gives one reminder that day for "Tomorrow" at 00:10', () => {
      const tapInstant = '2027-03-02T00:10Z';

      const [, tomorrow] = listOptions(
        stretch,
        '2027-03-01T21:00Z',
        tapInstant,
      );

      expect(
        listReminderTimes(applyOption(stretch, tomorrow), tapInstant),
      ).toEqual(['03-02T21:00', '03-03T21:00']);
    });
  });
});

describe('findTodayReminderTimestamp at noon on the second day', () => {
  const now = Date.parse('2027-03-02T12:00Z');

  it.each([
    ['a fired reminder', {}, '08:00'],
    ['a pending reminder', { reminderTime: '21:00' }, '21:00'],
    ['a fired snooze', { snoozedUntil: '2027-03-02T09:00:00Z' }, '09:00'],
    [
      'a snooze on an unplanned day',
      { cadence: 'weekly', snoozedUntil: '2027-03-02T12:30:00Z' },
      '12:30',
    ],
    [
      'a pending snooze before a later reminder',
      { reminderTime: '21:00', snoozedUntil: '2027-03-02T12:30:00Z' },
      '12:30',
    ],
    [
      'a pending reminder after a fired snooze',
      { reminderTime: '21:00', snoozedUntil: '2027-03-02T08:00:00Z' },
      '21:00',
    ],
  ])('finds %s', (description, stretchFields, expectedTime) => {
    const stretch = buildStretch(stretchFields);

    const timestamp = findTodayReminderTimestamp({
      stretch,
      prayerEvents: [],
      now,
    });

    expect(timestamp).toBe(Date.parse(`2027-03-02T${expectedTime}Z`));
  });

  it.each([
    ['on an unplanned day', { cadence: 'every2' }],
    ['when snoozed to tomorrow', { snoozedUntil: '2027-03-03T08:00:00Z' }],
    ['for an ended stretch', { state: 'ended' }],
  ])('finds none %s', (description, stretchFields) => {
    const stretch = buildStretch(stretchFields);

    expect(
      findTodayReminderTimestamp({ stretch, prayerEvents: [], now }),
    ).toBeNull();
  });

  it("finds none after today's prayer", () => {
    const prayerEvents = [buildPrayerEvent({ localDate: '2027-03-02' })];

    expect(
      findTodayReminderTimestamp({
        stretch: buildStretch(),
        prayerEvents,
        now,
      }),
    ).toBeNull();
  });
});

describe('rescheduleStretch on Friday at 20:00 in New York', () => {
  const instant = '2027-03-05T20:00-05:00';
  const now = Date.parse(instant);

  function buildSnoozedStretch(snoozedUntil) {
    return buildStretch({
      timezone: 'America/New_York',
      reminderTime: '19:30',
      snoozedUntil,
    });
  }

  it('moves each remaining day to 22:00 in the new zone', () => {
    const stretch = buildStretch({
      timezone: 'America/New_York',
      reminderTime: '22:00',
    });

    const changedStretch = rescheduleStretch(
      stretch,
      { timezone: 'America/Los_Angeles' },
      now,
    );

    expect(listReminderTimes(changedStretch, instant)).toEqual([
      '03-06T06:00',
      '03-07T06:00',
      '03-08T06:00',
    ]);
  });

  it.each([
    [{ timezone: 'America/Los_Angeles' }, ['03-07T03:30', '03-08T03:30']],
    [{ timezone: 'Europe/London' }, ['03-06T19:30', '03-07T19:30']],
    [{ reminderTime: '07:00' }, ['03-06T12:00', '03-07T12:00']],
    [{ reminderTime: '21:00' }, ['03-07T02:00', '03-08T02:00']],
  ])('moves a "Tomorrow" snooze with the change %j', (changes, expected) => {
    const stretch = buildSnoozedStretch('2027-03-06T19:30:00-05:00');

    const changedStretch = rescheduleStretch(stretch, changes, now);

    expect(listReminderTimes(changedStretch, instant)).toEqual(expected);
  });

  it.each([
    ['a "1 hour" snooze', '2027-03-05T20:45:00-05:00'],
    ['a fired "Tomorrow" snooze', '2027-03-05T19:30:00-05:00'],
  ])('does not move %s', (description, snoozedUntil) => {
    const stretch = buildSnoozedStretch(snoozedUntil);

    const changedStretch = rescheduleStretch(
      stretch,
      { reminderTime: '23:00' },
      now,
    );

    expect(changedStretch.snoozedUntil).toBe(snoozedUntil);
  });
});
