import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import {
  refreshWithServerData,
  setOnline,
} from '../../../../testUtils/deviceEvents';
import { buildTeam, buildUpdate } from '../../../../testUtils/factories';
import { pressControl, reopenApp } from '../../../../testUtils/renderApp';
import {
  EMPTY_COVERS_TITLE,
  renderSenderApp,
  STARTERS,
  TEAM_COVER_NAME,
} from '../../../../testUtils/senderScreens';

const WAITING_TEAM = buildTeam({ status: 'pending' });
const CLOSED_TEAM = buildTeam({ archived: true, name: null, goerName: null });

describe('Covers', () => {
  it.each([
    ['Highland Clinic, Hannah, Third story, Up next: First story', STARTERS],
    [
      'Highland Clinic, Hannah, New update, The roof is on',
      [...STARTERS, buildUpdate()],
    ],
  ])('names a cover "%s"', async (expectedName, stories) => {
    await renderSenderApp({ stories });

    expect(
      screen.getByRole('button', { name: TEAM_COVER_NAME }),
    ).toHaveAccessibleName(expectedName);
  });

  it.each([
    [EMPTY_COVERS_TITLE, { teams: [] }],
    ['No stories yet', { stories: [] }],
    ['Waiting for approval', { teams: [WAITING_TEAM] }],
    ['This team has closed', { teams: [CLOSED_TEAM] }],
  ])('shows "%s"', async (expectedText, serverData) => {
    await renderSenderApp(serverData);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Loading stories…', 'is pending', () => new Promise(() => {})],
    ["Stories haven't loaded yet", 'fails', buildUnavailableResponse],
  ])(
    'shows "%s" when the request for uncached stories %s',
    async (expectedText, description, listStories) => {
      const device = await renderSenderApp();

      await reopenApp(device, () => {
        device.services.storage.items.delete('persist:stories');
        device.api.setHandler('listStories', listStories);
      });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows a badge while offline', async () => {
    const device = await renderSenderApp();

    await setOnline(device, false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows a new update after a pull to refresh', async () => {
    const { serverData } = await renderSenderApp();
    serverData.stories = [buildUpdate()];

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByText('New update')).toBeOnTheScreen();
  });

  it('shows a new update when Retry follows a failed refresh', async () => {
    const device = await renderSenderApp();
    device.api.setHandler('listStories', buildUnavailableResponse);
    await refreshWithServerData(device, {});
    device.api.setHandler('listStories', () => [buildUpdate()]);

    await pressControl('Retry');
    await act(device.waitUntilIdle);

    expect(screen.getByText('New update')).toBeOnTheScreen();
  });

  it('explains notifications from a waiting cover', async () => {
    await renderSenderApp({
      teams: [WAITING_TEAM],
      permission: 'undetermined',
    });

    await pressControl('Notify me');

    expect(
      await screen.findByRole('button', { name: 'Allow notifications' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Withdraw', 'Withdraw request', WAITING_TEAM],
    ['Dismiss this cover', 'Dismiss team', CLOSED_TEAM],
  ])('removes a cover on "%s"', async (actionName, confirmName, team) => {
    const { api, serverData } = await renderSenderApp({ teams: [team] });
    api.setHandler('endMembership', () => {
      serverData.teams = [];
    });

    await pressControl(actionName);
    await pressControl(confirmName);

    expect(await screen.findByText(EMPTY_COVERS_TITLE)).toBeOnTheScreen();
  });
});

describe('the story list', () => {
  it("lists updates newest first, then starters in the goer's order", async () => {
    const olderUpdate = buildUpdate({
      id: 'update-0',
      title: 'Older story',
      publishedAt: '2027-02-01T00:00:00Z',
    });
    const newerUpdate = buildUpdate({ title: 'Newer story' });
    await renderSenderApp({
      stories: [STARTERS[1], olderUpdate, STARTERS[0], newerUpdate],
    });

    await pressControl('All stories from Hannah');

    expect(
      screen.getAllByText(/ story$/).map(({ props }) => props.children),
    ).toEqual(['Newer story', 'Older story', 'First story', 'Second story']);
  });

  it('opens a story that is not the next one', async () => {
    await renderSenderApp();
    await pressControl('All stories from Hannah');

    await pressControl('Third story');

    expect(screen.getByText(STARTERS[2].steps[0])).toBeOnTheScreen();
  });

  it('closes when the sender is removed', async () => {
    const device = await renderSenderApp();
    await pressControl('All stories from Hannah');

    await refreshWithServerData(device, { teams: [] });

    expect(await screen.findByText(EMPTY_COVERS_TITLE)).toBeOnTheScreen();
  });
});
