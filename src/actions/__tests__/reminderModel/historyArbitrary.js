import * as fc from 'fast-check';

import { TICK_MS, TICKS_PER_DAY } from './wallClock';

const MAX_TEAM_COUNT = 8;

// Each is a few days before a daylight-saving change in America or Europe.
const startTick = fc
  .tuple(
    fc.constantFrom('2027-03-10', '2027-03-24', '2027-10-27', '2027-11-03'),
    fc.nat(3 * TICKS_PER_DAY),
  )
  .map(([date, offset]) => Date.parse(date) / TICK_MS + offset);

const timeZone = fc.constantFrom(
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
);

// Daylight saving skips or repeats times between 01:00 and 02:30.
const timeOfDay = fc.oneof(
  { weight: 3, arbitrary: fc.nat(TICKS_PER_DAY - 1) },
  { weight: 1, arbitrary: fc.integer({ min: 2, max: 5 }) },
);

const option = fc.constantFrom('oneHour', 'tomorrow');

const stretchFields = {
  lengthDays: fc.constantFrom(3, 3, 4, 5, 7, 7, 9, 14, 14, 60),
  cadence: fc.constantFrom('daily', 'daily', 'every2', 'weekly'),
  timeOfDay,
};

const periodFields = {
  tickCount: fc.oneof(
    fc.nat(6),
    fc.nat(TICKS_PER_DAY),
    fc.nat(3 * TICKS_PER_DAY),
  ),
  delayTicks: fc.constantFrom(0, 0, 2, 8),
};

function buildStep(name, weight, fields) {
  const teamIndex = fc.nat(MAX_TEAM_COUNT - 1);
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), teamIndex, ...fields }),
  };
}

const step = fc.oneof(
  buildStep('advanceClock', 7, periodFields),
  buildStep('startStretch', 2, stretchFields),
  buildStep('endStretch', 1),
  buildStep('recordPrayer', 3),
  buildStep('snoozeInApp', 3, { option }),
  buildStep('snoozeNotification', 3, { option }),
  buildStep('changeReminderTime', 2, { timeOfDay }),
  buildStep('changeTimeZone', 2, { timeZone }),
  buildStep('toggleNetwork', 1),
  buildStep('restartApp', 1, periodFields),
);

/** A history has one team per initial stretch. Each step names one of `commands`. */
export const historyArbitrary = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  startTick,
  timeZone,
  initialStretches: fc.array(fc.record(stretchFields), {
    minLength: 1,
    maxLength: MAX_TEAM_COUNT,
  }),
  steps: fc.array(step, { maxLength: 20, size: 'max' }),
});
