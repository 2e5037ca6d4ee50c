import { fireEvent, screen } from '@testing-library/react-native';

import { buildPrayerEvents } from '../../../../testUtils/factories';
import { pickTime, pressControl } from '../../../../testUtils/renderApp';
import { renderStretchSetup } from '../../../../testUtils/senderScreens';

const AFTER_REMINDER_TIME = { now: '2027-03-01T09:00Z' };
const AFTER_PRAYER = { prayerEvents: buildPrayerEvents(['2027-03-01']) };

async function setCustomLength(lengthDays) {
  await pressControl('Custom', 'radio');
  fireEvent(screen.getByLabelText('Length in days'), 'valueChange', lengthDays);
}

it('starts a stretch with the chosen length, cadence and time', async () => {
  const { serverData } = await renderStretchSetup();
  await pressControl('14 days', 'radio');
  await pressControl('Every 2 days', 'radio');
  await pickTime('Remind me at', '19:30');

  await pressControl('Start stretch');

  expect(serverData.stretches).toMatchObject([
    { endDate: '2027-03-14', cadence: 'every2', reminderTime: '19:30' },
  ]);
});

it('previews the planned days and the end date of a custom length', async () => {
  await renderStretchSetup();
  await pressControl('Weekly', 'radio');
  await setCustomLength(59);

  await pressControl('One day more');

  expect(screen.getByText('9 planned days, ends Apr 29')).toBeOnTheScreen();
});

it.each([
  ['One day fewer', 3],
  ['One day more', 60],
])('disables "%s" at %i days', async (name, lengthDays) => {
  await renderStretchSetup();

  await setCustomLength(lengthDays);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it("says that the first reminder is tomorrow when today's time has passed", async () => {
  await renderStretchSetup(AFTER_REMINDER_TIME);

  expect(screen.getByText('First reminder tomorrow')).toBeOnTheScreen();
});

it.each([
  ['that time has passed', AFTER_REMINDER_TIME],
  ['you have already prayed', AFTER_PRAYER],
])('explains a plan without a reminder with "%s"', async (reason, options) => {
  await renderStretchSetup(options);

  await pressControl('Weekly', 'radio');

  expect(screen.getByText(reason, { exact: false })).toBeOnTheScreen();
});
