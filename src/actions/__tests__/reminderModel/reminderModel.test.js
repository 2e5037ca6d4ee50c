import * as fc from 'fast-check';

import { buildTeams } from '../../../../testUtils/factories';
import { launchReminderDevice } from '../reminderDevice';

import { commands } from './commands';
import { historyArbitrary } from './historyArbitrary';
import { TeamOracle } from './TeamOracle';
import { TICK_MS, TICKS_PER_DAY } from './wallClock';

const HISTORY_COUNT = 500;
const SEED = 20270301;
const TEST_TIMEOUT_MS = 600_000;

// Lets the effects of a history's last steps fall due.
const FINAL_PERIOD = { tickCount: 2 * TICKS_PER_DAY, delayTicks: 0 };

const describeReminder = (teamId, timestamp) =>
  `${teamId} ${new Date(timestamp).toISOString()}`;

async function runHistory(history) {
  const { platform, startTick, timeZone, initialStretches, steps } = history;
  const teams = buildTeams(initialStretches.length);
  const now = startTick * TICK_MS;
  const device = await launchReminderDevice({ platform, now, timeZone, teams });
  const oracles = new Map(
    teams.map(({ id }) => [id, new TeamOracle(startTick, timeZone)]),
  );
  const initialSteps = initialStretches.map((fields, teamIndex) => ({
    name: 'startStretch',
    teamIndex,
    ...fields,
  }));

  const pendingCounts = [];
  for (const { name, teamIndex, ...fields } of [...initialSteps, ...steps]) {
    const teamId = teams[teamIndex % teams.length].id;
    await commands[name]({ device, oracles }, { teamId, ...fields });
    await device.waitUntilIdle();
    pendingCounts.push(device.services.notifications.getScheduled().length);
  }
  await device.terminateApp();
  await commands.advanceClock({ device, oracles }, FINAL_PERIOD);
  return { services: device.services, oracles, pendingCounts };
}

it(
  `delivers exactly the predicted reminders in ${HISTORY_COUNT} random histories`,
  async () => {
    await fc.assert(
      fc.asyncProperty(historyArbitrary, async (history) => {
        const { services, oracles, pendingCounts } = await runHistory(history);

        const delivered = services.notifications.deliveries.map(
          ({ data, timestamp }) => describeReminder(data.teamId, timestamp),
        );
        const expected = [...oracles].flatMap(([teamId, { deliveredTicks }]) =>
          deliveredTicks.map((tick) =>
            describeReminder(teamId, tick * TICK_MS),
          ),
        );
        expect(delivered.sort()).toEqual(expected.sort());
        expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(48);
        expect(services.crashReporter.recordedErrors).toEqual([]);
      }),
      { seed: SEED, numRuns: HISTORY_COUNT, unbiased: true },
    );
  },
  TEST_TIMEOUT_MS,
);
