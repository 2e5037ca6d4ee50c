import { startSession } from './app';
import { pressButton } from './controls';
import { setNotificationPermission, setNow } from './device';

// A Monday. The server's clock does not move, so a stretch that starts then is always active there.
const START_DATE = '2099-03-02';

/** Signs `account` in on a new phone whose clock reads `now`. */
export async function openAppAt(
  openApp,
  { account, now = `${START_DATE}T07:00Z`, permission = 'granted' },
) {
  const page = await openApp();
  await setNow(page, now);
  await setNotificationPermission(page, permission);
  await startSession(page, account);
  return page;
}

export const openStretch = (page) => pressButton(page, /^Your stretch for/);

export const openStretchSetup = (page) =>
  pressButton(page, /^Start a stretch for/);

/** Creates a sender with a stretch from START_DATE, and a prayer on each of `prayedDates`. */
export async function createSenderWithStretch(
  backend,
  { prayedDates = [], teamOptions, ...stretchFields } = {},
) {
  const team = await backend.createTeam(teamOptions);
  const account = await backend.createSender(team);
  await backend.createStretch(account, team, {
    startDate: START_DATE,
    ...stretchFields,
  });
  for (const localDate of prayedDates) {
    await backend.recordPrayer(account, team.stories[0], { localDate });
  }
  return { account, team };
}
