import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  actUntilIdle,
  emitLiveUpdate,
  pressHardwareBack,
  setOnline,
} from '../../../testUtils/deviceEvents';
import {
  buildProfile,
  buildUpdate,
  NOTE,
  TEAM_ID,
} from '../../../testUtils/factories';
import {
  enterText,
  mountApp,
  pressControl,
  reopenApp,
} from '../../../testUtils/renderApp';
import {
  openPrayerStep,
  renderSenderApp,
  STARTERS,
  TEAM_COVER_NAME,
} from '../../../testUtils/senderScreens';
import { endSession, startSession } from '../../actions/session';

const UPDATE = buildUpdate();
const STEP_TEXT_PATTERN = /story, (step|prayer)/;

const getStepText = () => screen.getByText(STEP_TEXT_PATTERN).props.children;

async function prayWithNote() {
  await openPrayerStep();
  await enterText('Note', NOTE);
  await pressControl('I prayed');
  await screen.findByText('Your prayer is saved');
}

function publishUpdate({ serverData }) {
  serverData.stories = [...serverData.stories, UPDATE];
  serverData.pushMessages = [
    { id: 'message-1', kind: 'update', teamId: TEAM_ID, storyId: UPDATE.id },
  ];
}

async function pressLiveNotification(device) {
  await emitLiveUpdate(device, 'push');
  await act(() => device.services.notifications.pressNotification('message-1'));
}

async function renderSenderAskedAfterPrayer() {
  const device = await renderSenderApp({ permission: 'undetermined' });
  await prayWithNote();
  await pressControl('Allow notifications');
  return device;
}

it("acceptance 3: a new sender walks starter story 1's steps, then its prayer step", async () => {
  await renderSenderApp();

  const stepTexts = [];
  for (const controlName of [TEAM_COVER_NAME, 'Next', 'Next']) {
    await pressControl(controlName);
    stepTexts.push(getStepText());
  }

  expect(stepTexts).toEqual([...STARTERS[0].steps, STARTERS[0].prayerPrompt]);
});

it("acceptance 5: a sender's sent and unfinished notes are hidden from the next sender on the phone", async () => {
  const device = await renderSenderApp();
  await prayWithNote();
  await openPrayerStep();
  await enterText('Note', NOTE);
  const profile = buildProfile({ id: 'user-2' });

  await actUntilIdle(device, () => device.store.dispatch(endSession()));
  device.serverData.profile = profile;
  await actUntilIdle(device, () =>
    device.store.dispatch(startSession({ token: 'token-2', profile })),
  );
  await openPrayerStep();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  expect(JSON.stringify(device.store.getState())).not.toContain(NOTE);
});

describe('acceptance 9: a walk completed in airplane mode', () => {
  let device;

  beforeEach(async () => {
    device = await renderSenderApp();
    await reopenApp(device, () => device.services.network.setOnline(false));
    await prayWithNote();
  });

  it('is confirmed by a toast', () => {
    expect(
      screen.getByText("Hannah will see it once you're back online."),
    ).toBeOnTheScreen();
  });

  it('is sent once when the connection returns', async () => {
    await setOnline(device, true);

    expect(device.api.getRequests('createPrayerEvent')).toMatchObject([
      { body: { storyId: STARTERS[0].id, note: NOTE } },
    ]);
  });
});

describe("acceptance 11: tapping an update's notification opens its walk", () => {
  it('while the app is open', async () => {
    const device = await renderSenderAskedAfterPrayer();
    publishUpdate(device);

    await pressLiveNotification(device);

    expect(await screen.findByText(UPDATE.steps[0])).toBeOnTheScreen();
  });

  it('from a cold start, after the background task showed it', async () => {
    const device = await renderSenderAskedAfterPrayer();
    const { appState, backgroundTask, notifications } = device.services;
    await actUntilIdle(device, () => appState.setForeground(false));
    publishUpdate(device);
    await act(backgroundTask.runTask);
    screen.unmount();
    await device.terminateApp();

    appState.setForeground(true);
    await Promise.all([
      device.launchApp(),
      notifications.pressNotification('message-1'),
    ]);
    await mountApp(device);

    expect(await screen.findByText(UPDATE.steps[0])).toBeOnTheScreen();
  });

  it('at its first step when another walk is open', async () => {
    const device = await renderSenderApp();
    await openPrayerStep();
    publishUpdate(device);

    await pressLiveNotification(device);

    expect(await screen.findByText(UPDATE.steps[0])).toBeOnTheScreen();
  });
});

it('reaches Covers and the toast after a cold start while every request hangs', async () => {
  const device = await renderSenderApp();
  await reopenApp(device, () => {
    device.services.fetch = () => new Promise(() => {});
  });

  await openPrayerStep();
  await pressControl('I prayed');

  expect(
    await screen.findByText('Hannah will see that you prayed.'),
  ).toBeOnTheScreen();
});

it('returns to Covers after a prayer that began in the story list', async () => {
  await renderSenderApp({ stories: [UPDATE] });
  await pressControl('All stories from Hannah');
  await pressControl(/^The roof is on/);
  await pressControl('Next');

  await pressControl('I prayed');

  expect(await screen.findByText('Prayed today')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('shows the previous step on the hardware back button', async () => {
    await renderSenderApp();
    await openPrayerStep();

    await pressHardwareBack();

    expect(getStepText()).toBe(STARTERS[0].steps[1]);
  });
}
