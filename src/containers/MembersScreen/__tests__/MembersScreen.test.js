import { screen } from '@testing-library/react-native';

import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import { emitLiveUpdate } from '../../../../testUtils/deviceEvents';
import { buildMember } from '../../../../testUtils/factories';
import {
  addInviteHandlers,
  REGENERATED_CODE,
} from '../../../../testUtils/goerHandlers';
import { openMembers, renderGoerApp } from '../../../../testUtils/goerScreens';
import {
  enableSwitch,
  enterText,
  pressControl,
} from '../../../../testUtils/renderApp';

const buildPendingMember = (displayName) =>
  buildMember({ displayName, status: 'pending' });

const buildMembers = (memberCount, status) =>
  Array.from({ length: memberCount }, (_, index) =>
    buildMember({ displayName: `Sender ${index}`, status }),
  );

const getMemberStatuses = ({ serverData }) =>
  Object.fromEntries(
    serverData.members.map(({ displayName, status }) => [displayName, status]),
  );

async function openWaitingList(members) {
  const device = await renderGoerApp({ members });
  await pressControl(/waiting for approval/);
  return device;
}

describe('senders', () => {
  it("show their join date in the phone's time zone", async () => {
    await openMembers({
      members: [buildMember({ joinedAt: '2027-02-01T03:00:00Z' })],
      timeZone: 'America/New_York',
    });

    expect(await screen.findByText('Joined Jan 31')).toBeOnTheScreen();
  });

  it('are searched once, after typing pauses', async () => {
    const { api } = await openMembers({ members: [buildMember()] });

    await enterText('Search by name', 'O');
    await enterText('Search by name', ' O’Neil ');

    await screen.findByText('Nobody by that name');
    const searches = api
      .getRequests('listMembers')
      .map(({ query }) => query.search);
    expect(searches.filter(Boolean)).toEqual(['O Neil']);
  });

  it('have photos that are not cached on disk', async () => {
    await openMembers({ members: [buildMember({ avatarKey: 'media-1' })] });

    const photo = await screen.findByTestId('avatar-photo', { hidden: true });

    expect(photo).toHaveProp('cachePolicy', 'memory');
  });

  it('load a page at a time', async () => {
    const { api } = await openMembers({ members: buildMembers(51, 'active') });

    await pressControl('Show more');

    expect(api.getRequests('listMembers').at(-1).query.cursor).toBe('50');
  });

  it('stay listed when a refresh fails', async () => {
    const device = await openMembers({ members: [buildMember()] });
    await screen.findByText('Ruth');
    device.api.setHandler('listMembers', buildUnavailableResponse);

    await emitLiveUpdate(device, 'memberships');

    await screen.findByText('This list may be out of date');
    expect(screen.getByText('Ruth')).toBeOnTheScreen();
  });
});

describe('removal', () => {
  let device;

  beforeEach(async () => {
    device = await openMembers({ members: [buildMember()] });
    await pressControl('Remove Ruth');
  });

  it('keeps the code by default', async () => {
    await pressControl('Remove');

    await screen.findByText('No senders yet');
    expect(device.api.getRequests('regenerateInvite')).toEqual([]);
  });

  it('regenerates the code when asked to', async () => {
    await enableSwitch('Also regenerate the code');

    await pressControl('Remove');

    await screen.findByText('Your team has a new code.');
    expect(getMemberStatuses(device)).toEqual({ Ruth: 'removed' });
    expect(device.serverData.invite.code).toBe(REGENERATED_CODE);
  });

  it('retries only the regeneration when that failed', async () => {
    device.api.setHandler('regenerateInvite', buildUnavailableResponse);
    await enableSwitch('Also regenerate the code');
    await pressControl('Remove');
    await screen.findByText(/the old one may still work/);
    addInviteHandlers(device);

    await pressControl('Regenerate code');

    await screen.findByText('Your team has a new code.');
    expect(device.api.getRequests('endMembership')).toHaveLength(1);
  });
});

it('allows a removed person back', async () => {
  const device = await openMembers({
    members: [buildMember({ status: 'removed' })],
  });
  await pressControl('Removed', 'radio');
  await pressControl('Allow back Ruth');

  await pressControl('Yes, allow back');

  await screen.findByText('Ruth can join again');
  expect(getMemberStatuses(device)).toEqual({ Ruth: 'left' });
});

describe('the waiting list', () => {
  const members = ['Joel', 'Ruth'].map(buildPendingMember);

  async function addLateRequest(device) {
    device.serverData.members = [buildPendingMember('Miriam'), ...members];
    await emitLiveUpdate(device, 'memberships');
    await screen.findByText('Miriam');
  }

  it('approves one person', async () => {
    const device = await openWaitingList(members);

    await pressControl('Approve Ruth');

    await screen.findByText('Ruth is on your team');
    expect(getMemberStatuses(device)).toEqual({
      Joel: 'pending',
      Ruth: 'active',
    });
  });

  it('reports a failed approval', async () => {
    const { api } = await openWaitingList(members);
    api.setHandler('approveMembers', buildUnavailableResponse);

    await pressControl('Approve Ruth');

    expect(
      await screen.findByText("We couldn't approve Ruth"),
    ).toBeOnTheScreen();
  });

  it('declines one person', async () => {
    const device = await openWaitingList(members);
    await pressControl('Decline Joel');

    await pressControl('Decline');

    await screen.findByText('Joel was declined');
    expect(getMemberStatuses(device)).toEqual({
      Joel: 'removed',
      Ruth: 'pending',
    });
  });

  it('adds a new request below the existing rows', async () => {
    await addLateRequest(await openWaitingList(members));

    const names = screen
      .getAllByText(/^(Joel|Miriam|Ruth)$/)
      .map(({ props }) => props.children);
    expect(names).toEqual(['Ruth', 'Joel', 'Miriam']);
  });

  it.each([
    ['Approve', 'active'],
    ['Decline', 'removed'],
  ])(
    'leaves out of "%s all" a request that arrived behind the sheet',
    async (verb, expectedStatus) => {
      const device = await openWaitingList(members);
      await pressControl(`${verb} all`);
      await addLateRequest(device);

      await pressControl(verb);

      expect(getMemberStatuses(device)).toEqual({
        Joel: expectedStatus,
        Ruth: expectedStatus,
        Miriam: 'pending',
      });
    },
  );

  it('approves 300 people at once', async () => {
    await openWaitingList(buildMembers(300, 'pending'));
    await pressControl('Approve all');

    await pressControl('Approve');

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });
});
