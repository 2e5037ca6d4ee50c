import { buildPrayerEvent, buildStretch } from '../../../testUtils/factories';
import {
  computeOverdueReminders,
  computeReminderSchedule,
} from '../reminderSchedule';

import { listReminderTimes } from './listReminderTimes';

describe('computeReminderSchedule', () => {
  it('identifies reminders by stretch and date, and a snooze by its instant', () => {
    const stretches = [
      buildStretch({
        id: 'stretch-1',
        snoozedUntil: '2027-03-06T09:00:00.000123Z',
      }),
    ];

    const schedule = computeReminderSchedule({
      stretches,
      prayerEvents: [],
      now: Date.parse('2027-03-06T08:00Z'),
    });

    expect(schedule).toStrictEqual([
      {
        id: `stretch-1:snooze:${Date.parse('2027-03-06T09:00Z')}`,
        stretchId: 'stretch-1',
        teamId: 'team-1',
        timestamp: Date.parse('2027-03-06T09:00Z'),
      },
      {
        id: 'stretch-1:2027-03-07',
        stretchId: 'stretch-1',
        teamId: 'team-1',
        timestamp: Date.parse('2027-03-07T08:00Z'),
      },
    ]);
  });

  it('skips a prayed day and unplanned days', () => {
    const stretch = buildStretch({ cadence: 'every2', reminderTime: '18:00' });

    const times = listReminderTimes(stretch, '2027-03-01T09:00Z', [
      buildPrayerEvent(),
    ]);

    expect(times).toEqual(['03-03T18:00', '03-05T18:00', '03-07T18:00']);
  });

  it("ignores another team's prayer", () => {
    const event = buildPrayerEvent({ teamId: 'team-2' });

    const times = listReminderTimes(buildStretch(), '2027-03-01T07:00Z', [
      event,
    ]);

    expect(times[0]).toBe('03-01T08:00');
  });

  it.each(['2027-03-01T08:00:00Z', '2027-03-01T08:00:30Z'])(
    'gives six reminders from tomorrow for an 08:00 week started at %s',
    (instant) => {
      const times = listReminderTimes(buildStretch(), instant);

      expect(times).toHaveLength(6);
      expect(times[0]).toBe('03-02T08:00');
    },
  );

  it("keeps Tuesday's reminder after a prayer on Monday at 23:50", () => {
    const stretch = buildStretch({ timezone: 'America/New_York' });
    const event = buildPrayerEvent({
      prayedAt: '2027-03-02T04:50:00Z',
      localDate: '2027-03-01',
    });

    const times = listReminderTimes(stretch, '2027-03-02T07:00-05:00', [event]);

    expect(times[0]).toBe('03-02T13:00');
  });

  it.each(['ended', 'completed'])('gives nothing for state %s', (state) => {
    const stretch = buildStretch({
      state,
      snoozedUntil: '2027-03-01T09:00:00Z',
    });

    expect(listReminderTimes(stretch, '2027-03-01T07:00Z')).toEqual([]);
  });

  describe('across a daylight-saving change in New York', () => {
    const timezone = 'America/New_York';

    it('keeps the wall-clock time', () => {
      const stretch = buildStretch({
        timezone,
        cadence: 'every2',
        startDate: '2027-03-13',
        endDate: '2027-03-15',
      });

      expect(listReminderTimes(stretch, '2027-03-13T05:00Z')).toEqual([
        '03-13T13:00',
        '03-15T12:00',
      ]);
    });

    it('moves a time in the gap forward', () => {
      const stretch = buildStretch({
        timezone,
        reminderTime: '02:30',
        endDate: '2027-03-15',
      });

      expect(listReminderTimes(stretch, '2027-03-14T05:00Z')).toEqual([
        '03-14T07:30',
        '03-15T06:30',
      ]);
    });

    it('does not fire a repeated time again', () => {
      const stretch = buildStretch({
        timezone,
        reminderTime: '01:30',
        startDate: '2027-11-06',
        endDate: '2027-11-08',
      });

      expect(listReminderTimes(stretch, '2027-11-07T01:31-04:00')).toEqual([
        '11-08T06:30',
      ]);
    });
  });

  describe('with three daily 60-day stretches', () => {
    const stretches = ['c', 'a', 'b'].map((id) =>
      buildStretch({ id, teamId: `team-${id}`, endDate: '2027-04-29' }),
    );

    function listReminderIds(instant) {
      return computeReminderSchedule({
        stretches,
        prayerEvents: [],
        now: Date.parse(instant),
      }).map(({ id }) => id);
    }

    it('sorts by timestamp, then by id', () => {
      expect(listReminderIds('2027-03-01T07:00Z').slice(0, 4)).toEqual([
        'a:2027-03-01',
        'b:2027-03-01',
        'c:2027-03-01',
        'a:2027-03-02',
      ]);
    });

    it.each([
      ['2027-03-01T07:00Z', 'c:2027-03-16'],
      ['2027-03-11T07:00Z', 'c:2027-03-26'],
    ])('returns the soonest 48 at %s, up to %s', (instant, lastId) => {
      const ids = listReminderIds(instant);

      expect(ids).toHaveLength(48);
      expect(ids.at(-1)).toBe(lastId);
    });
  });

  describe('with a snooze', () => {
    it.each([
      [
        "replaces today's reminder",
        '2027-03-06T09:00:00Z',
        ['03-06T09:00', '03-07T08:00'],
      ],
      [
        'replaces a reminder at the same instant',
        '2027-03-07T08:00:00+00:00',
        ['03-07T08:00'],
      ],
      [
        'has no effect once past',
        '2027-03-05T09:00:00Z',
        ['03-06T08:00', '03-07T08:00'],
      ],
      ['does not fire after endDate', '2027-03-08T00:00:00Z', []],
    ])('%s', (description, snoozedUntil, expected) => {
      expect(
        listReminderTimes(buildStretch({ snoozedUntil }), '2027-03-06T07:00Z'),
      ).toEqual(expected);
    });

    it('fires on an unplanned day', () => {
      const stretch = buildStretch({
        cadence: 'weekly',
        snoozedUntil: '2027-03-02T08:00:00Z',
      });

      expect(listReminderTimes(stretch, '2027-03-01T08:05Z')).toEqual([
        '03-02T08:00',
      ]);
    });

    it('does not fire on a date with a prayer', () => {
      const stretch = buildStretch({ snoozedUntil: '2027-03-01T10:00:00Z' });

      const times = listReminderTimes(stretch, '2027-03-01T09:30Z', [
        buildPrayerEvent(),
      ]);

      expect(times[0]).toBe('03-02T08:00');
    });
  });
});

describe('computeOverdueReminders at 08:10 on the second day', () => {
  const now = Date.parse('2027-03-02T08:10Z');

  it("returns only today's 08:00 reminder", () => {
    const reminders = computeOverdueReminders({
      stretches: [buildStretch({ id: 'stretch-1' })],
      prayerEvents: [],
      now,
    });

    expect(reminders.map(({ id }) => id)).toEqual(['stretch-1:2027-03-02']);
  });

  it('returns nothing after a prayer', () => {
    const prayerEvents = [buildPrayerEvent({ localDate: '2027-03-02' })];

    expect(
      computeOverdueReminders({
        stretches: [buildStretch()],
        prayerEvents,
        now,
      }),
    ).toEqual([]);
  });

  it.each([
    { snoozedUntil: '2027-03-02T09:05:00Z' },
    { reminderTime: '20:00' },
    { state: 'ended' },
  ])('returns nothing after the change %j', (changes) => {
    const stretches = [buildStretch(changes)];

    expect(
      computeOverdueReminders({ stretches, prayerEvents: [], now }),
    ).toEqual([]);
  });
});
