import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshWithServerData } from '../../../../testUtils/deviceEvents';
import { buildTeam, buildUpdate, NOTE } from '../../../../testUtils/factories';
import {
  enterText,
  pressControl,
  reopenApp,
} from '../../../../testUtils/renderApp';
import {
  openPrayerStep,
  renderSenderApp,
  STARTERS,
} from '../../../../testUtils/senderScreens';
import { toastShown } from '../../../reducers/toast';
import { DraftNoteField } from '../DraftNoteField';

let device;

const getNoteField = () => screen.getByLabelText('Note');

const listHostElements = (root) =>
  root.findAll(({ type }) => typeof type === 'string');

async function listSentEvents() {
  await act(device.waitUntilIdle);
  return device.api.getRequestBodies('createPrayerEvent');
}

beforeEach(async () => {
  device = await renderSenderApp();
  await openPrayerStep();
  await enterText('Note', NOTE);
});

it('dismisses a toast from the previous screen', async () => {
  await pressControl('Close');
  await act(async () => device.store.dispatch(toastShown({ title: 'Joined' })));

  await openPrayerStep();

  expect(screen.queryByText('Joined')).not.toBeOnTheScreen();
});

describe('the note', () => {
  it('renders only its field on a keystroke', async () => {
    const fieldElements = listHostElements(
      screen.UNSAFE_getByType(DraftNoteField),
    );
    const otherElements = listHostElements(screen.root).filter(
      (element) => !fieldElements.includes(element),
    );
    // An element that renders again gets a new props object.
    const previousProps = otherElements.map(({ props }) => props);

    await enterText('Note', `${NOTE}!`);

    expect(
      otherElements.filter(({ props }, index) => props !== previousProps[index])
        .length,
    ).toBe(0);
  });

  it('survives going back a step', async () => {
    await pressControl('Previous step');
    await pressControl('Next');

    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });

  it('survives a restart', async () => {
    await reopenApp(device);
    await openPrayerStep();

    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });

  it('is offered with a notice when a newer update takes over the cover', async () => {
    const update = buildUpdate();
    await pressControl('Close');
    await refreshWithServerData(device, { stories: [...STARTERS, update] });

    await openPrayerStep(update);

    expect(getNoteField()).toHaveDisplayValue(NOTE);
    expect(screen.getByText(/on another story/)).toBeOnTheScreen();
  });

  it('is empty on the walk after it was sent', async () => {
    await pressControl('I prayed');

    await openPrayerStep();

    expect(getNoteField()).toHaveDisplayValue('');
  });

  it('is sent whole at 500 emoji', async () => {
    const note = '🙏'.repeat(500);
    await enterText('Note', note);

    await pressControl('I prayed');

    expect(await listSentEvents()).toMatchObject([{ note }]);
  });

  it('is refused at 501 characters', async () => {
    await enterText('Note', 'a'.repeat(501));

    await pressControl('I prayed');

    expect(screen.getByText(/Shorten it to 500 characters/)).toBeOnTheScreen();
    expect(await listSentEvents()).toEqual([]);
  });
});

describe('"I prayed"', () => {
  it('records one prayer with one haptic on a double press', async () => {
    const button = screen.getByRole('button', { name: 'I prayed' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await listSentEvents()).toHaveLength(1);
    expect(device.services.haptics.playedEffects).toEqual(['success']);
  });

  it('records the story that the walk began with when an update arrives', async () => {
    await refreshWithServerData(device, {
      stories: [...STARTERS, buildUpdate()],
    });

    await pressControl('I prayed');

    expect(await listSentEvents()).toMatchObject([{ storyId: STARTERS[0].id }]);
  });

  it('shows an error and plays no haptic when the write fails', async () => {
    device.services.storage.failWrites(/^pendingEvent/);

    await pressControl('I prayed');

    expect(screen.getByText("Your prayer couldn't be saved")).toBeOnTheScreen();
    expect(device.services.haptics.playedEffects).toEqual([]);
  });

  it('leaves the note in its field when the write fails', async () => {
    device.services.storage.failWrites(/^pendingEvent/);

    await pressControl('I prayed');

    expect(getNoteField()).toHaveDisplayValue(NOTE);
  });
});

it('reports the open story', async () => {
  device.api.setHandler('createReport', () => null);

  await pressControl('Report this story');
  await pressControl('Send report');

  await screen.findByText('Report sent');
  expect(device.api.getRequests('createReport')).toMatchObject([
    { body: { storyId: STARTERS[0].id } },
  ]);
});

it('stays on the prayer step when the goer removes a step', async () => {
  await refreshWithServerData(device, {
    stories: [{ ...STARTERS[0], steps: ['The only step'] }],
  });

  expect(screen.getByText(STARTERS[0].prayerPrompt)).toBeOnTheScreen();
});

it.each([
  ['the story is deleted', { stories: [] }, /Your note is saved/],
  ['the sender is removed', { teams: [] }, /no longer on this team/],
  [
    'the team closes',
    { teams: [buildTeam({ archived: true, name: null, goerName: null })] },
    /The team has closed/,
  ],
])(
  'explains that the walk cannot continue when %s',
  async (description, serverData, expectedMessage) => {
    await refreshWithServerData(device, serverData);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);
