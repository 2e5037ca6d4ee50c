import {
  buildErrorResponse,
  buildUnavailableResponse,
} from '../../../testUtils/createFakeApi';
import { buildStretch } from '../../../testUtils/factories';
import {
  selectDefaultReminderTime,
  selectUnacknowledgedStretch,
} from '../../selectors/stretches';
import { selectToast } from '../../selectors/toast';
import {
  acknowledgeStretch,
  changeReminderTime,
  endStretch,
  snoozeReminder,
} from '../stretches';
import { refreshAllData } from '../sync';

import { launchReminderDevice } from './reminderDevice';

let device;

const getStretchId = () => device.getSummary().stretch.id;

const listStretchWrites = () =>
  device.api.getRequests().filter(({ name }) => name.endsWith('Stretch'));

beforeEach(async () => {
  device = await launchReminderDevice();
});

describe('a stretch started offline', () => {
  beforeEach(async () => {
    device.services.network.setOnline(false);
    await device.startStretch({ lengthDays: 7, reminderTime: '09:30' });
  });

  it('is active at once, and marked as not synced', () => {
    expect(device.getSummary()).toMatchObject({
      stretch: { startDate: '2027-03-01', endDate: '2027-03-07' },
      state: 'active',
      isTodayPlanned: true,
      nextReminderTimestamp: Date.parse('2027-03-01T09:30Z'),
      isSnoozed: false,
      isSynced: false,
    });
  });

  it('counts a queued prayer', async () => {
    await device.recordPrayer();

    expect(device.getSummary()).toMatchObject({
      prayedDayCount: 1,
      plannedDayCount: 7,
    });
  });

  it('sets the default reminder time', () => {
    expect(device.select(selectDefaultReminderTime)).toBe('09:30');
  });

  it('is not replaced by a second start', async () => {
    await device.startStretch({ lengthDays: 30 });

    expect(device.getSummary().plannedDayCount).toBe(7);
  });

  it('syncs "end A, start B" in order after a restart', async () => {
    await device.dispatch(endStretch(getStretchId()));
    await device.startStretch({ cadence: 'every2' });
    await device.restartApp();

    await device.setOnline(true);

    expect(listStretchWrites()).toMatchObject([
      { name: 'createStretch', body: { cadence: 'daily' } },
      { name: 'updateStretch', body: { state: 'ended' } },
      { name: 'createStretch', body: { cadence: 'every2' } },
    ]);
  });

  it('yields to one that another device started, and says so', async () => {
    await device.dispatch(
      snoozeReminder({ stretchId: getStretchId(), option: 'oneHour' }),
    );
    device.serverData.stretches = [buildStretch({ cadence: 'weekly' })];
    device.api.setHandler('createStretch', () =>
      buildErrorResponse(409, 'stretch_already_active'),
    );

    await device.setOnline(true);

    expect(device.listScheduledTimes()).toEqual(['03-01T08:00']);
    expect(device.select(selectToast).content.message).toMatch(
      /another device/,
    );
  });
});

describe('a change of reminder time', () => {
  async function changeTimeWithResponse(buildResponse) {
    await device.startStretch();
    device.api.setHandler('updateStretch', buildResponse);
    await device.dispatch(
      changeReminderTime({ stretchId: getStretchId(), reminderTime: '21:00' }),
    );
  }

  it.each([
    ['a 503', buildUnavailableResponse],
    ["a proxy's 403", () => new Response('<html></html>', { status: 403 })],
  ])('survives %s and a refresh', async (description, buildResponse) => {
    await changeTimeWithResponse(buildResponse);

    await device.dispatch(refreshAllData());

    expect(device.getSummary()).toMatchObject({
      stretch: { reminderTime: '21:00' },
      isSynced: false,
    });
  });

  it('is undone when the API refuses it', async () => {
    await changeTimeWithResponse(() =>
      buildErrorResponse(422, 'invalid_request'),
    );

    expect(device.getSummary()).toMatchObject({
      stretch: { reminderTime: '08:00' },
      isSynced: true,
    });
  });

  it('is discarded when the membership ends', async () => {
    await changeTimeWithResponse(buildUnavailableResponse);
    device.serverData.teams = [];

    await device.dispatch(refreshAllData());

    expect(device.store.getState().stretches).toMatchObject({
      items: [],
      unsentChanges: [],
    });
  });
});

describe('a snooze to an unplanned day', () => {
  beforeEach(async () => {
    await device.startStretch({ cadence: 'every2' });
    await device.dispatch(
      snoozeReminder({ stretchId: getStretchId(), option: 'tomorrow' }),
    );
  });

  it('is the next reminder, and leaves nothing to snooze today', () => {
    expect(device.getSummary()).toMatchObject({
      nextReminderTimestamp: Date.parse('2027-03-02T08:00Z'),
      isSnoozed: true,
      snoozeOptions: [],
    });
  });

  it('is cleared by a prayer, on the server too', async () => {
    await device.recordPrayer();

    expect(device.listScheduledTimes()).toEqual(['03-03T08:00']);
    expect(device.serverData.stretches).toMatchObject([{ snoozedUntil: null }]);
  });
});

describe('a stretch past its end date that the server still reports as active', () => {
  beforeEach(async () => {
    await device.startStretch();
    await device.setNow('2027-03-04T07:00Z');
  });

  it('awaits acknowledgement', () => {
    expect(device.select(selectUnacknowledgedStretch).id).toBe(getStretchId());
  });

  it('is acknowledged once', async () => {
    await device.dispatch(acknowledgeStretch(getStretchId()));
    await device.restartApp();

    expect(device.select(selectUnacknowledgedStretch)).toBeNull();
  });

  it('does not block the next stretch', async () => {
    await device.startStretch({ cadence: 'weekly' });

    expect(device.listScheduledTimes()).toEqual(['03-04T08:00']);
  });
});
