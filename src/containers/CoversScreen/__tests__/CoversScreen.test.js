import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildErrorResponse } from '../../../../testUtils/createFakeApi';
import { buildTeam } from '../../../../testUtils/factories';
import { pressControl, reopenApp } from '../../../../testUtils/renderApp';
import {
  actUntilIdle,
  buildUpdate,
  refreshWithServerData,
  renderCovers,
  STARTERS,
  TEAM_COVER_NAME,
} from '../../../../testUtils/storyWalk';

const WAITING_TEAM = buildTeam({ status: 'pending' });
const CLOSED_TEAM = buildTeam({ archived: true, name: null, goerName: null });
const EMPTY_TITLE = 'Ask your goer for an invite code';

describe('Covers', () => {
  it.each([
    ['Highland Clinic, Hannah, Third story, Up next: First story', STARTERS],
    [
      'Highland Clinic, Hannah, New update, The roof is on',
      [...STARTERS, buildUpdate()],
    ],
  ])('names a cover "%s"', async (expectedName, stories) => {
    await renderCovers({ stories });

    expect(
      screen.getByRole('button', { name: TEAM_COVER_NAME }),
    ).toHaveAccessibleName(expectedName);
  });

  it.each([
    [EMPTY_TITLE, { teams: [] }],
    ['No stories yet', { stories: [] }],
    ['Waiting for approval', { teams: [WAITING_TEAM] }],
    ['This team has closed', { teams: [CLOSED_TEAM] }],
  ])('shows "%s"', async (expectedText, serverData) => {
    await renderCovers(serverData);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows that stories are loading when only the team is cached', async () => {
    const device = await renderCovers();

    await reopenApp(device, () => {
      device.services.storage.items.delete('persist:stories');
      device.api.setHandler('listStories', () => new Promise(() => {}));
    });

    expect(await screen.findByText('Loading stories…')).toBeOnTheScreen();
  });

  it('shows a badge while offline', async () => {
    const device = await renderCovers();

    await actUntilIdle(device, () => device.services.network.setOnline(false));

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows a new update after a pull to refresh', async () => {
    const { serverData } = await renderCovers();
    serverData.stories = [buildUpdate()];

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByText('New update')).toBeOnTheScreen();
  });

  it('shows a new update when Retry follows a failed refresh', async () => {
    const device = await renderCovers();
    device.api.setHandler('listStories', () =>
      buildErrorResponse(503, 'service_unavailable'),
    );
    await refreshWithServerData(device, {});
    device.api.setHandler('listStories', () => [buildUpdate()]);

    await pressControl('Retry');
    await act(device.waitUntilIdle);

    expect(screen.getByText('New update')).toBeOnTheScreen();
  });

  it('explains notifications from a waiting cover', async () => {
    await renderCovers({ teams: [WAITING_TEAM], permission: 'undetermined' });

    await pressControl('Notify me');

    expect(
      await screen.findByRole('button', { name: 'Allow notifications' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Withdraw', 'Withdraw request', WAITING_TEAM],
    ['Dismiss this cover', 'Dismiss team', CLOSED_TEAM],
  ])('removes a cover on "%s"', async (actionName, confirmName, team) => {
    const { api, serverData } = await renderCovers({ teams: [team] });
    api.setHandler('endMembership', () => {
      serverData.teams = [];
    });

    await pressControl(actionName);
    await pressControl(confirmName);

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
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
    await renderCovers({
      stories: [STARTERS[1], olderUpdate, STARTERS[0], newerUpdate],
    });

    await pressControl('All stories from Hannah');

    expect(
      screen.getAllByText(/ story$/).map(({ props }) => props.children),
    ).toEqual(['Newer story', 'Older story', 'First story', 'Second story']);
  });

  it('opens a story that is not the next one', async () => {
    await renderCovers();
    await pressControl('All stories from Hannah');

    await pressControl('Third story');

    expect(screen.getByText(STARTERS[2].steps[0])).toBeOnTheScreen();
  });

  it('closes when the sender is removed', async () => {
    const device = await renderCovers();
    await pressControl('All stories from Hannah');

    await refreshWithServerData(device, { teams: [] });

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});
