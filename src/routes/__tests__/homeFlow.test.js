import { screen } from '@testing-library/react-native';

import { buildUnavailableResponse } from '../../../testUtils/createFakeApi';
import { buildTeam } from '../../../testUtils/factories';
import {
  findTab,
  pressControl,
  queryTab,
  renderApp,
} from '../../../testUtils/renderApp';

const TAB_TITLES = ['My team', 'Prayers', 'Covers', 'Stretches', 'Settings'];
const goerTeam = buildTeam({ id: 'team-2', role: 'goer' });

it.each([
  ['a sender', [buildTeam()], ['Covers', 'Stretches', 'Settings']],
  ['a goer', [goerTeam], ['My team', 'Prayers', 'Settings']],
  ['an account with both roles', [buildTeam(), goerTeam], TAB_TITLES],
  ['a former member', [], ['Covers', 'Stretches', 'Settings']],
])('shows the tabs of %s', async (description, teams, expectedTitles) => {
  await renderApp({ teams });
  await findTab('Settings');

  expect(TAB_TITLES.filter(queryTab)).toEqual(expectedTitles);
});

it('opens the tabs when Retry follows a failed first refresh', async () => {
  const device = await renderApp({
    arrange: ({ api }) => api.setHandler('listTeams', buildUnavailableResponse),
  });
  await screen.findByText(/can't do that right now/);
  device.api.setHandler('listTeams', () => []);

  await pressControl('Retry');

  expect(await findTab('Covers')).toBeOnTheScreen();
});

it('opens the tabs when Retry follows a failed keychain read', async () => {
  const device = await renderApp({
    arrange: ({ services }) => services.secureStorage.failReads(),
  });
  await screen.findByText(/secure storage/);
  device.services.secureStorage.clearFailures();

  await pressControl('Retry');

  expect(await findTab('Covers')).toBeOnTheScreen();
});
