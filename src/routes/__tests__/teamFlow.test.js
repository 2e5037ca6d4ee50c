import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../testUtils/createFakeApi';
import { emitLiveUpdate } from '../../../testUtils/deviceEvents';
import {
  buildActivityItem,
  buildGoerData,
  buildGuidedDrafts,
  buildProfile,
  buildTeam,
  NOTE,
} from '../../../testUtils/factories';
import { renderGoerApp } from '../../../testUtils/goerScreens';
import { enterText, openTab, pressControl } from '../../../testUtils/renderApp';

const findHeading = (name) => screen.findByRole('heading', { name });

function addCreateTeamHandler({ api, serverData }, errorResponse) {
  api.setHandler('createTeam', () => {
    const { teams, stories } = buildGoerData(buildGuidedDrafts());
    serverData.teams = [...serverData.teams, ...teams];
    serverData.stories = stories;
    return errorResponse ?? teams[0];
  });
}

async function fillCreateTeamForm({
  name = 'Highland Clinic',
  displayName = 'Hannah',
} = {}) {
  const device = await renderGoerApp({
    profile: buildProfile({ displayName: null, hasMembershipHistory: false }),
    teams: [],
    stories: [],
    arrange: addCreateTeamHandler,
  });
  await pressControl("I'm on the field");
  await enterText('Team name', name);
  await enterText('Your name', displayName);
  return device;
}

it('acceptance 4: Prayer Activity shows the sender, story and note of a prayer as it arrives', async () => {
  const device = await renderGoerApp();
  await openTab('Prayers');
  await findHeading('No prayers yet');
  device.serverData.activityItems = [buildActivityItem({ note: NOTE })];

  await emitLiveUpdate(device, 'activity');

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Ruth, Who I am, 7:00 AM' }),
  ).toBeOnTheScreen();
});

describe('Create Team', () => {
  it('sends both names trimmed and opens the starter set', async () => {
    const { api } = await fillCreateTeamForm({
      name: ' Highland Clinic ',
      displayName: 'Hannah ',
    });

    await pressControl('Create team');

    expect(await findHeading('Starter set')).toBeOnTheScreen();
    expect(api.getRequests('createTeam')).toMatchObject([
      { body: { name: 'Highland Clinic', displayName: 'Hannah' } },
    ]);
  });

  it('leaves Team Home beneath the starter set for a sender who starts a team', async () => {
    await renderGoerApp({
      teams: [buildTeam({ id: 'team-2', name: 'Harbor School' })],
      stories: [],
      arrange: addCreateTeamHandler,
    });
    await openTab('Settings');
    await pressControl(/^Start my own team/);
    await enterText('Team name', 'Highland Clinic');
    await pressControl('Create team');
    await screen.findByRole('button', { name: 'Write your first story' });

    await pressControl('Back');

    expect(await findHeading('Highland Clinic')).toBeOnTheScreen();
  });

  it('continues with the team that another device created', async () => {
    const device = await fillCreateTeamForm({ name: 'Another name' });
    addCreateTeamHandler(
      device,
      buildErrorResponse(409, 'team_already_exists'),
    );

    await pressControl('Create team');

    expect(await findHeading('Starter set')).toBeOnTheScreen();
    expect(screen.getByText(/already have a team/)).toBeOnTheScreen();
  });

  it('names both problems and sends nothing when the names are invalid', async () => {
    const { api } = await fillCreateTeamForm({ name: 'Hi ', displayName: ' ' });

    await pressControl('Create team');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(api.getRequests('createTeam')).toEqual([]);
  });

  it('keeps the typed name when there is no connection', async () => {
    const { services } = await fillCreateTeamForm();
    await act(async () => services.network.setOnline(false));

    await pressControl('Create team');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue(
      'Highland Clinic',
    );
  });

  it('asks before going back discards the typed names', async () => {
    await fillCreateTeamForm();

    await pressControl('Back');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });
});
