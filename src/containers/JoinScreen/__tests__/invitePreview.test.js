import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../testUtils/createFakeApi';
import { openLink } from '../../../../testUtils/deviceEvents';
import { buildTeam } from '../../../../testUtils/factories';
import {
  ACTIVE_CODE,
  buildNotActiveResponse,
  INVITE_URL,
  launchFromInviteLink,
  NEW_PROFILE,
  NOT_ACTIVE_MESSAGE,
  PREVIEW_MESSAGE,
} from '../../../../testUtils/joinScreens';
import {
  enterText,
  findTab,
  pressControl,
} from '../../../../testUtils/renderApp';

async function openPreview(options) {
  const device = await launchFromInviteLink(options);
  await screen.findByText(PREVIEW_MESSAGE);
  return device;
}

const listRedemptions = ({ api }) => api.getRequestBodies('redeemInviteCode');

describe('Join', () => {
  it('sends the preview token once, however often it is pressed', async () => {
    const device = await openPreview();
    device.api.setHandler('redeemInviteCode', () => new Promise(() => {}));

    await pressControl('Join');
    await pressControl('Join');

    expect(listRedemptions(device)).toEqual([
      { code: ACTIVE_CODE, previewToken: 'preview-token' },
    ]);
  });

  it('shows the code as not active when it was revoked after the preview', async () => {
    const { api } = await openPreview();
    api.setHandler('redeemInviteCode', buildNotActiveResponse);

    await pressControl('Join');

    expect(await screen.findByText(NOT_ACTIVE_MESSAGE)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const { services } = await openPreview();
    await act(async () => services.network.setOnline(false));

    await pressControl('Join');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('leads to the waiting cover when the goer approves each person', async () => {
    await openPreview({ preview: { requiresApproval: true } });
    await screen.findByText(/^Hannah approves each person/);

    await pressControl('Join');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });
});

describe('the name field', () => {
  it('sends the trimmed name', async () => {
    const device = await openPreview({ profile: NEW_PROFILE });
    await enterText('Your name', ' Ruth 王 ');

    await pressControl('Join');

    expect(listRedemptions(device)).toMatchObject([{ displayName: 'Ruth 王' }]);
  });

  it.each([
    ['blank', '  ', /^Add your name/],
    ['invisible', '\u200B', /^Add your name/],
    ['too long', 'R'.repeat(41), /Remove 1 character/],
  ])(
    'refuses a name that is %s',
    async (description, name, expectedMessage) => {
      const device = await openPreview({ profile: NEW_PROFILE });
      await enterText('Your name', name);

      await pressControl('Join');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(listRedemptions(device)).toEqual([]);
    },
  );

  it('appears when the server requires a name', async () => {
    const { api } = await openPreview();
    api.setHandler('redeemInviteCode', () =>
      buildErrorResponse(422, 'display_name_required'),
    );

    await pressControl('Join');

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  it('keeps the name when a refused code becomes active again', async () => {
    const { api } = await openPreview({ profile: NEW_PROFILE });
    api.setHandler('redeemInviteCode', buildNotActiveResponse);
    await enterText('Your name', 'Ruth');
    await pressControl('Join');

    await pressControl('Check this code again');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(
      'Ruth',
    );
  });
});

it.each([
  {
    relation: 'sender',
    team: buildTeam(),
    message: /already on this team/,
    buttonLabel: 'Go to Covers',
    tabTitle: 'Covers',
  },
  {
    relation: 'pending',
    team: buildTeam({ status: 'pending' }),
    message: /once Hannah lets you in/,
    buttonLabel: 'Go to Covers',
    tabTitle: 'Covers',
  },
  {
    relation: 'goer',
    team: buildTeam({ role: 'goer' }),
    message: /your own code/,
    buttonLabel: 'Go to my team',
    tabTitle: 'My team',
  },
])(
  'leads a $relation member to $tabTitle without redeeming',
  async ({ relation, team, message, buttonLabel, tabTitle }) => {
    const device = await launchFromInviteLink({
      teams: [team],
      preview: { relation },
    });
    await screen.findByText(message);

    await pressControl(buttonLabel);

    expect(await findTab(tabTitle)).toBeSelected();
    expect(listRedemptions(device)).toEqual([]);
  },
);

it('opens the same link again after the code was cleared', async () => {
  const device = await openPreview();
  await pressControl('Use another code');

  await openLink(device, INVITE_URL);

  expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
});

it('does not reuse the answer of an earlier visit', async () => {
  const device = await openPreview();
  await pressControl('Back');
  device.api.setHandler('previewInviteCode', buildNotActiveResponse);

  await openLink(device, INVITE_URL);

  expect(await screen.findByText(NOT_ACTIVE_MESSAGE)).toBeOnTheScreen();
});
