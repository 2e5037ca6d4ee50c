import {
  buildPrayerEvent,
  buildPrayerEvents,
  buildStretch,
} from '../../../testUtils/factories';
import {
  computeEndDate,
  computePlannedDates,
  computeStretchProgress,
  getStretchState,
  isPlannedDate,
} from '../plannedDays';

describe('computeEndDate', () => {
  it.each([
    [3, '2027-03-03'],
    [7, '2027-03-07'],
    [60, '2027-04-29'],
  ])('ends %i days from 2027-03-01 on %s', (lengthDays, expected) => {
    expect(computeEndDate('2027-03-01', lengthDays)).toBe(expected);
  });
});

describe('computePlannedDates', () => {
  it.each([
    ['daily', '2027-03-03', ['2027-03-01', '2027-03-02', '2027-03-03']],
    ['every2', '2027-03-04', ['2027-03-01', '2027-03-03']],
    ['every2', '2027-03-05', ['2027-03-01', '2027-03-03', '2027-03-05']],
    ['weekly', '2027-03-07', ['2027-03-01']],
    ['weekly', '2027-03-08', ['2027-03-01', '2027-03-08']],
  ])('plans cadence %s up to %s', (cadence, endDate, expected) => {
    expect(computePlannedDates(buildStretch({ cadence, endDate }))).toEqual(
      expected,
    );
  });
});

describe('isPlannedDate', () => {
  it.each([
    ['2027-02-27', false],
    ['2027-03-01', true],
    ['2027-03-02', false],
    ['2027-03-07', true],
    ['2027-03-09', false],
  ])('answers for %s in an every-2-days week: %s', (date, expected) => {
    expect(isPlannedDate(buildStretch({ cadence: 'every2' }), date)).toBe(
      expected,
    );
  });
});

describe('computeStretchProgress', () => {
  it('counts 4 of 7 for prayers on 4 days of a daily week', () => {
    const prayerEvents = buildPrayerEvents([
      '2027-03-01',
      '2027-03-02',
      '2027-03-04',
      '2027-03-07',
    ]);

    const progress = computeStretchProgress({
      stretch: buildStretch(),
      prayerEvents,
    });

    expect(progress).toEqual({ prayedDayCount: 4, plannedDayCount: 7 });
  });

  it('counts two prayers on one date once', () => {
    const prayerEvents = [
      buildPrayerEvent(),
      buildPrayerEvent({ id: 'event-2' }),
    ];

    const progress = computeStretchProgress({
      stretch: buildStretch(),
      prayerEvents,
    });

    expect(progress.prayedDayCount).toBe(1);
  });

  it.each([
    ['on an unplanned day', { localDate: '2027-03-02' }],
    ['before the stretch', { localDate: '2027-02-27' }],
    ['for another team', { teamId: 'team-2' }],
  ])('ignores a prayer %s', (description, eventFields) => {
    const stretch = buildStretch({ cadence: 'every2' });
    const prayerEvents = [buildPrayerEvent(eventFields)];

    const progress = computeStretchProgress({ stretch, prayerEvents });

    expect(progress.prayedDayCount).toBe(0);
  });

  it.each(['America/New_York', 'America/Los_Angeles', 'Europe/London'])(
    'counts a Monday 23:50 New York prayer for Monday when the zone is %s',
    (timezone) => {
      const stretch = buildStretch({ cadence: 'weekly', timezone });
      const prayerEvents = [
        buildPrayerEvent({
          prayedAt: '2027-03-02T04:50:00Z',
          localDate: '2027-03-01',
        }),
      ];

      const progress = computeStretchProgress({ stretch, prayerEvents });

      expect(progress.prayedDayCount).toBe(1);
    },
  );
});

describe('getStretchState', () => {
  it.each([
    ['active', '2027-03-07T23:59:59-08:00', 'active'],
    ['active', '2027-03-08T00:00-08:00', 'completed'],
    ['ended', '2027-03-02T00:00-08:00', 'ended'],
    ['ended', '2027-03-08T00:00-08:00', 'ended'],
    ['completed', '2027-03-07T12:00-08:00', 'completed'],
  ])('reads state %s at %s as %s', (state, instant, expected) => {
    const stretch = buildStretch({ state, timezone: 'America/Los_Angeles' });

    expect(getStretchState(stretch, Date.parse(instant))).toBe(expected);
  });
});
