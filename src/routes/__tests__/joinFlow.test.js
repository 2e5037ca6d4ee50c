import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUnauthorizedResponse } from '../../../testUtils/createFakeApi';
import {
  advanceTimers,
  emitLiveUpdate,
  openLink,
  waitUntilSettled,
} from '../../../testUtils/deviceEvents';
import { buildTeam } from '../../../testUtils/factories';
import {
  ACTIVE_CODE,
  buildNotActiveResponse,
  INACTIVE_CODE,
  INVITE_URL,
  launchFromInviteLink,
  listLookedUpCodes,
  NEW_PROFILE,
  NOT_ACTIVE_MESSAGE,
  PREVIEW_MESSAGE,
  renderAppWithInvite,
  renderJoinScreen,
} from '../../../testUtils/joinScreens';
import {
  enterText,
  findTab,
  openTab,
  pressControl,
  reopenApp,
} from '../../../testUtils/renderApp';
import {
  EMPTY_COVERS_TITLE,
  findTeamCover,
  renderSenderApp,
} from '../../../testUtils/senderScreens';
import { selectStories } from '../../selectors/stories';
import { durationsMs } from '../../theme';

describe('a revoked code', () => {
  it('acceptance 1: is refused for a new account, and creates no membership', async () => {
    const { api } = await renderAppWithInvite({ profile: NEW_PROFILE });
    await pressControl(/^I have an invite/);

    await enterText('Invite code', INACTIVE_CODE);

    expect(await screen.findByText(NOT_ACTIVE_MESSAGE)).toBeOnTheScreen();
    expect(api.getRequests('redeemInviteCode')).toEqual([]);
  });
});

describe('acceptance 12: a removed sender', () => {
  let device;

  beforeEach(async () => {
    device = await renderSenderApp();
    await findTeamCover();
    Object.assign(device.serverData, { teams: [], stories: [] });
    device.api.setHandler('previewInviteCode', buildNotActiveResponse);
  });

  it.each([
    ['with the app open', () => emitLiveUpdate(device, 'teams')],
    ['on the next launch', () => reopenApp(device)],
  ])(
    'loses the team cover and its cached stories %s',
    async (description, deliverRemoval) => {
      await deliverRemoval();

      expect(await screen.findByText(EMPTY_COVERS_TITLE)).toBeOnTheScreen();
      expect(device.select(selectStories)).toEqual([]);
    },
  );

  it('is refused by the old code', async () => {
    await reopenApp(device);

    await pressControl('Join');
    await enterText('Invite code', ACTIVE_CODE);

    expect(await screen.findByText(NOT_ACTIVE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('the tap count from an invite link', () => {
  beforeEach(() => jest.spyOn(fireEvent, 'press'));
  afterEach(() => fireEvent.press.mockRestore());

  async function tapAndEnterText(label, text) {
    fireEvent.press(await screen.findByLabelText(label));
    await enterText(label, text);
  }

  it('is 1 for a signed-in sender', async () => {
    await launchFromInviteLink();
    await screen.findByText(PREVIEW_MESSAGE);

    await pressControl('Join');

    expect(await findTeamCover()).toBeOnTheScreen();
    expect(fireEvent.press).toHaveBeenCalledTimes(1);
  });

  it('is 4 for a new sender, also after a restart before sign-in', async () => {
    const device = await launchFromInviteLink({
      isSignedIn: false,
      profile: NEW_PROFILE,
    });
    device.api.setHandler('requestSignInEmail', () => null);
    device.api.setHandler('verifySignInEmail', () => ({
      token: 'token-1',
      profile: NEW_PROFILE,
    }));
    await reopenApp(device);

    await pressControl('Continue with email');
    await enterText('Email address', NEW_PROFILE.email);
    await pressControl('Continue');
    await enterText('6-digit number', '482913');
    await tapAndEnterText('Your name', 'Ruth');
    await pressControl('Join');

    expect(await findTeamCover()).toBeOnTheScreen();
    expect(fireEvent.press).toHaveBeenCalledTimes(4);
  });
});

describe('an invite link', () => {
  it('opens the preview from the background', async () => {
    const device = await renderAppWithInvite();
    await findTab('Covers');
    await act(async () => device.services.appState.setForeground(false));

    await openLink(device, INVITE_URL);
    await act(async () => device.services.appState.setForeground(true));

    expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
  });

  it('replaces a partly typed code, and closes the scanner above it', async () => {
    const device = await renderJoinScreen();
    await enterText('Invite code', 'W3P');
    await pressControl('Scan QR');

    await openLink(device, INVITE_URL);
    await screen.findByText(PREVIEW_MESSAGE);
    await pressControl('Back');

    expect(await screen.findByText(EMPTY_COVERS_TITLE)).toBeOnTheScreen();
  });

  describe('over an open sheet', () => {
    const querySheet = () =>
      screen.queryByRole('button', { name: 'Cancel', hidden: true });

    beforeEach(async () => {
      const device = await renderAppWithInvite();
      await openTab('Settings');
      await pressControl('Sign out');
      await openLink(device, INVITE_URL);
      await advanceTimers(durationsMs.medium);
    });

    it('hides the sheet', () => {
      expect(querySheet()).not.toBeOnTheScreen();
    });

    it('shows the sheet again after Back', async () => {
      await pressControl('Back');

      expect(querySheet()).toBeOnTheScreen();
    });
  });

  it('costs one attempt when it arrives as the launch URL and as an event', async () => {
    const device = await launchFromInviteLink();

    await openLink(device, INVITE_URL);
    await screen.findByText(PREVIEW_MESSAGE);

    expect(listLookedUpCodes(device)).toEqual([ACTIVE_CODE]);
  });

  it.each(['Join', 'Back'])('does not open again after %s', async (label) => {
    const device = await launchFromInviteLink();
    await screen.findByText(PREVIEW_MESSAGE);
    await pressControl(label);
    await findTab('Covers');

    await reopenApp(device);
    await waitUntilSettled();

    expect(await findTab('Covers')).toBeOnTheScreen();
    expect(listLookedUpCodes(device)).toEqual([ACTIVE_CODE]);
  });

  it('waits on Welcome when the session turns out to be revoked', async () => {
    await launchFromInviteLink({
      arrange: ({ api }) =>
        api.setHandler('previewInviteCode', buildUnauthorizedResponse),
    });

    expect(await screen.findByText('Your invite is waiting')).toBeOnTheScreen();
  });

  it('leads a goer who had no Covers tab to Covers', async () => {
    const device = await renderAppWithInvite({
      teams: [buildTeam({ id: 'team-2', name: 'Oasis School', role: 'goer' })],
    });
    await findTab('My team');
    await openLink(device, INVITE_URL);

    await pressControl('Join');

    expect(await findTeamCover()).toBeOnTheScreen();
  });
});
