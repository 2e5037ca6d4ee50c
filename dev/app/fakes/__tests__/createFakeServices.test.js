import { createFakeServices } from '../createFakeServices';

const NOW = Date.parse('2027-03-01T07:00:00Z');
const MINUTE_MS = 60_000;

const buildReminder = (overrides) => ({
  id: 'reminder',
  kind: 'reminder',
  title: 'Clinic team',
  body: 'A moment to pray',
  data: { teamId: 'team-1' },
  actions: ['oneHour'],
  ...overrides,
});

async function createServicesWithReminder() {
  const services = createFakeServices({ now: NOW });
  await services.notifications.configureChannels({});
  await services.notifications.requestPermission();
  await services.notifications.scheduleNotification(
    buildReminder(),
    NOW + MINUTE_MS,
  );
  return services;
}

describe('scheduleNotification', () => {
  it('rejects before configureChannels', async () => {
    const { notifications } = createFakeServices({ now: NOW });

    await expect(
      notifications.scheduleNotification(buildReminder(), NOW + 1),
    ).rejects.toThrow('configureChannels');
  });

  it('rejects a timestamp that is not in the future', async () => {
    const { notifications } = await createServicesWithReminder();

    await expect(
      notifications.scheduleNotification(buildReminder(), NOW),
    ).rejects.toThrow('future');
  });

  it('rejects a data value that is not a string', async () => {
    const { notifications } = await createServicesWithReminder();
    const reminder = buildReminder({ data: { isSnooze: true } });

    await expect(
      notifications.scheduleNotification(reminder, NOW + 1),
    ).rejects.toThrow('isSnooze');
  });

  it('rejects the 51st trigger', async () => {
    const { notifications } = await createServicesWithReminder();
    const scheduleTrigger = (number) =>
      notifications.scheduleNotification(
        buildReminder({ id: `reminder-${number}` }),
        NOW + 1,
      );
    for (let number = 2; number <= 50; number += 1) {
      await scheduleTrigger(number);
    }

    await expect(scheduleTrigger(51)).rejects.toThrow('MAX_TRIGGER_COUNT');
  });

  it('replaces the trigger that has the same id', async () => {
    const { notifications } = await createServicesWithReminder();

    await notifications.scheduleNotification(buildReminder(), NOW + 1);

    expect(notifications.getScheduled()).toMatchObject([
      { timestamp: NOW + 1 },
    ]);
  });
});

describe('delivery', () => {
  it.each([0, 10 * MINUTE_MS])(
    'occurs once, %d ms after the timestamp',
    async (delayMs) => {
      const { clock, notifications } = await createServicesWithReminder();
      notifications.setDeliveryDelay(delayMs);

      await clock.advanceBy(5 * MINUTE_MS);
      await clock.advanceBy(60 * MINUTE_MS);

      expect(notifications.deliveries).toMatchObject([
        { deliveredAt: NOW + MINUTE_MS + delayMs },
      ]);
    },
  );

  it('shows nothing without the permission', async () => {
    const { clock, notifications } = await createServicesWithReminder();
    notifications.setPermission('denied');

    await clock.advanceBy(MINUTE_MS);

    expect(notifications.deliveries).toEqual([]);
  });

  it('continues after terminateApp', async () => {
    const { clock, notifications, terminateApp } =
      await createServicesWithReminder();
    terminateApp();

    await clock.advanceBy(MINUTE_MS);

    expect(notifications.deliveries).toHaveLength(1);
  });
});

it('calls no listener of a terminated app', () => {
  const { network, terminateApp } = createFakeServices();
  const listener = jest.fn();
  network.addListener(listener);
  terminateApp();

  network.setOnline(false);

  expect(listener.mock.calls).toEqual([[true]]);
});
