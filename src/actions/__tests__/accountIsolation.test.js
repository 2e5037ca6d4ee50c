import {
  buildPrayerEvent,
  buildProfile,
  buildStretch,
  TEAM_ID,
} from '../../../testUtils/factories';
import { sessionRejected } from '../../reducers/session';
import { collectPushMessages } from '../push';
import { signOut, startSession } from '../session';

import { launchReminderDevice } from './reminderDevice';

describe('signing in on a new phone', () => {
  it("restores the reminders, without today's prayed one", async () => {
    const device = await launchReminderDevice({
      isSignedIn: false,
      stretches: [buildStretch({ endDate: '2027-03-03' })],
      prayerEvents: [buildPrayerEvent()],
    });

    await device.dispatch(
      startSession({ token: 'token-1', profile: buildProfile() }),
    );

    expect(device.listScheduledTimes()).toEqual(['03-02T08:00', '03-03T08:00']);
  });
});

describe.each([
  ['signed out', signOut],
  ['got a 401', sessionRejected],
])('a second account on a phone whose first %s', (description, endAccess) => {
  let device;

  async function fillFirstAccount() {
    device.serverData.pushMessages = [
      { id: 'message-1', kind: 'approval', teamId: TEAM_ID },
    ];
    await device.dispatch(collectPushMessages());
    device.services.network.setOnline(false);
    await device.startStretch({ reminderTime: '21:45' });
    await device.recordPrayer({ note: 'For the clinic' });
  }

  function signInSecondAccount() {
    const profile = buildProfile({ id: 'user-2' });
    Object.assign(device.serverData, { profile, teams: [], stories: [] });
    device.services.network.setOnline(true);
    return device.dispatch(startSession({ token: 'token-2', profile }));
  }

  beforeEach(async () => {
    device = await launchReminderDevice();
    await fillFirstAccount();
    await device.dispatch(endAccess());
    await signInSecondAccount();
  });

  it("has none of the first account's data in its store", () => {
    expect(JSON.stringify(device.store.getState())).not.toMatch(
      /user-1|team-1|story-1|message-1|21:45|clinic/i,
    );
  });

  it('registers its own push token, and sends no write of the first', () => {
    const writes = device.api
      .getRequests()
      .filter(({ token }) => token === 'token-2')
      .filter(({ body }) => body);

    expect(writes).toMatchObject([{ name: 'registerPushToken' }]);
  });

  it('has no reminder or notification of the first', () => {
    expect(device.listScheduledTimes()).toEqual([]);
    expect(device.services.notifications.getDisplayed()).toEqual([]);
  });
});
