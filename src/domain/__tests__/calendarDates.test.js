import * as fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getTimestamp,
} from '../calendarDates';

import { PROPERTY_OPTIONS } from './propertyOptions';

describe('getLocalDate', () => {
  it.each([
    ['2027-03-02T04:59:59.999Z', 'America/New_York', '2027-03-01'],
    ['2027-03-02T05:00Z', 'America/New_York', '2027-03-02'],
    ['2027-03-01T18:30Z', 'Asia/Calcutta', '2027-03-02'],
    ['2027-12-31T10:00Z', 'Pacific/Kiritimati', '2028-01-01'],
  ])('reads %s in %s as %s', (instant, timeZone, expected) => {
    expect(getLocalDate(Date.parse(instant), timeZone)).toBe(expected);
  });

  it.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Australia/Lord_Howe'])(
    'agrees with Intl in %s',
    (timeZone) => {
      const isoDateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
      const timestampArbitrary = fc.integer({
        min: Date.UTC(2027),
        max: Date.UTC(2031),
      });

      fc.assert(
        fc.property(timestampArbitrary, (timestamp) => {
          expect(getLocalDate(timestamp, timeZone)).toBe(
            isoDateFormat.format(timestamp),
          );
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('names an unknown zone in its error', () => {
    expect(() => getLocalDate(0, 'Mars/Olympus')).toThrow(
      'timeZone=Mars/Olympus',
    );
  });
});

describe('getTimestamp', () => {
  it.each([
    ['2027-03-14 02:30', 'America/New_York', '2027-03-14T03:30-04:00'],
    ['2027-10-03 02:15', 'Australia/Lord_Howe', '2027-10-03T02:45+11:00'],
    ['2027-03-28 00:00', 'Asia/Beirut', '2027-03-28T01:00+03:00'],
  ])('moves %s in %s forward by the gap', (wallClock, timeZone, expected) => {
    const [date, time] = wallClock.split(' ');

    expect(getTimestamp(date, time, timeZone)).toBe(Date.parse(expected));
  });

  it.each([
    ['2027-11-07 01:30', 'America/New_York', '2027-11-07T01:30-04:00'],
    ['2027-10-31 02:30', 'Europe/Berlin', '2027-10-31T02:30+02:00'],
  ])('takes the first %s in %s', (wallClock, timeZone, expected) => {
    const [date, time] = wallClock.split(' ');

    expect(getTimestamp(date, time, timeZone)).toBe(Date.parse(expected));
  });
});

describe.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days', (startDate, dayCount, endDate) => {
  it(`addDays returns ${endDate}`, () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('countDaysBetween returns the day count', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});
