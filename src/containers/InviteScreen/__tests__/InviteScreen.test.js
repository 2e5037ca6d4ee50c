import { act, fireEvent, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { buildUnavailableResponse } from '../../../../testUtils/createFakeApi';
import {
  emitLiveUpdate,
  waitUntilSettled,
} from '../../../../testUtils/deviceEvents';
import { buildInvite, buildMember } from '../../../../testUtils/factories';
import { addInviteHandlers } from '../../../../testUtils/goerHandlers';
import { openInvite } from '../../../../testUtils/goerScreens';
import {
  enableSwitch,
  enterText,
  pressControl,
} from '../../../../testUtils/renderApp';

const UNAVAILABLE_MESSAGE = /Alongside can't do that right now/;
const NAMES_SWITCH = 'Show my name and team';
const APPROVAL_SWITCH = 'Approve new senders';
const NAME_PATTERN = /Hannah|Highland Clinic/;

describe('the code', () => {
  it('is spelled out for a screen reader', async () => {
    await openInvite();

    expect(
      await screen.findByLabelText('Invite code: K, 7, M, Q, 4, X, R, A'),
    ).toHaveTextContent('K7MQ 4XRA');
  });

  it('is drawn as the largest QR code that fits', async () => {
    const { serverData } = await openInvite();
    const frame = await screen.findByRole('img', { name: 'Invite QR code' });

    fireEvent(frame, 'layout', {
      nativeEvent: { layout: { width: 326, height: 196 } },
    });

    expect(frame.findByType(QRCode).props).toMatchObject({
      value: serverData.invite.url,
      size: 196,
    });
  });

  it('is copied without its space', async () => {
    const { services } = await openInvite();

    await pressControl('Copy code');

    expect(services.clipboard.text).toBe('K7MQ4XRA');
  });

  it('is replaced by Regenerate even when the refetch fails', async () => {
    const device = await openInvite();
    await pressControl('Regenerate code');
    device.api.setHandler('getInvite', buildUnavailableResponse);

    await pressControl('Regenerate');

    expect(await screen.findByText('W9HT 3CDN')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const device = await openInvite({
      arrange: ({ api }) =>
        api.setHandler('getInvite', buildUnavailableResponse),
    });
    await screen.findByText(UNAVAILABLE_MESSAGE);
    addInviteHandlers(device);

    await pressControl('Retry');

    expect(await screen.findByText('K7MQ 4XRA')).toBeOnTheScreen();
  });

  it('still opens full screen after the connection drops', async () => {
    const { services } = await openInvite();
    await screen.findByText('K7MQ 4XRA');
    await act(async () => services.network.setOnline(false));

    await pressControl('Full screen');

    expect(
      await screen.findByText("Can't scan? Go to alongside.example/join"),
    ).toBeOnTheScreen();
  });
});

it('shows a new join live', async () => {
  const device = await openInvite();
  await screen.findByText('48 of 200 places used');
  device.serverData.invite = buildInvite({ uses: 49 });
  device.serverData.members = [buildMember({ displayName: 'Joel' })];

  await emitLiveUpdate(device, 'memberships');

  expect(await screen.findByText('49 of 200 places used')).toBeOnTheScreen();
  expect(await screen.findByText('Newest: Joel')).toBeOnTheScreen();
});

describe('the full-screen QR code', () => {
  let device;

  beforeEach(async () => {
    device = await openInvite();
    await pressControl('Full screen');
  });

  it('holds a wake lock', () => {
    expect(device.services.display.wakeLockCount).toBe(1);
  });

  it('releases the wake lock when it closes', async () => {
    await pressControl('Close');
    await waitUntilSettled();

    expect(device.services.display.wakeLockCount).toBe(0);
  });
});

describe('names', () => {
  it('are left out of the message by default', async () => {
    const { services } = await openInvite();

    await pressControl('Share invite');

    expect(services.sharing.shares[0].message).not.toMatch(NAME_PATTERN);
  });

  it('are in the message once turned on', async () => {
    const { services } = await openInvite();
    await enableSwitch(NAMES_SWITCH);

    await pressControl('Share invite');

    expect(services.sharing.shares[0].message).toMatch(
      /^Hannah .* Highland Clinic/,
    );
  });

  it.each(['Share card', 'Full screen'])(
    'are left out of "%s" by default',
    async (buttonName) => {
      await openInvite();

      await pressControl(buttonName);

      await screen.findByText(/alongside\.example\/join/);
      expect(screen.queryByText(NAME_PATTERN)).toBeNull();
    },
  );

  it.each(['Share card', 'Full screen'])(
    'are in "%s" once turned on',
    async (buttonName) => {
      await openInvite();
      await enableSwitch(NAMES_SWITCH);

      await pressControl(buttonName);

      await screen.findByText(/alongside\.example\/join/);
      expect(screen.getByText('Scan to pray with Hannah')).toBeOnTheScreen();
    },
  );

  it('are off again the next time Invite opens', async () => {
    await openInvite();
    await enableSwitch(NAMES_SWITCH);
    await pressControl('Back');

    await pressControl('Invite');

    expect(
      await screen.findByRole('switch', { name: NAMES_SWITCH }),
    ).not.toBeChecked();
  });
});

describe('the limit', () => {
  async function openLimitSheet() {
    const device = await openInvite();
    await pressControl(/^Limit/);
    return device;
  }

  it('is saved from a number typed with a separator', async () => {
    await openLimitSheet();
    await enterText('Number of people', '1,200');

    await pressControl('Save');

    expect(
      await screen.findByText('48 of 1,200 places used'),
    ).toBeOnTheScreen();
  });

  it('is saved from the stepper', async () => {
    await openLimitSheet();
    await pressControl('More people');

    await pressControl('Save');

    expect(await screen.findByText('48 of 250 places used')).toBeOnTheScreen();
  });

  it('is refused above the maximum', async () => {
    const { api } = await openLimitSheet();
    await enterText('Number of people', '2001');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 1 to 2,000.',
    );
    expect(api.getRequests('updateInvite')).toEqual([]);
  });

  it('warns that a number below the uses admits nobody new', async () => {
    await openLimitSheet();

    await enterText('Number of people', '10');

    expect(screen.getByText(/nobody new can join/)).toBeOnTheScreen();
  });

  it('keeps the typed number when saving fails', async () => {
    const { api } = await openLimitSheet();
    api.setHandler('updateInvite', buildUnavailableResponse);
    await enterText('Number of people', '350');

    await pressControl('Save');

    await screen.findByText(UNAVAILABLE_MESSAGE);
    expect(screen.getByLabelText('Number of people')).toHaveDisplayValue('350');
  });

  it('is raised with one press from 90% used', async () => {
    await openInvite({ invite: buildInvite({ uses: 180 }) });

    await pressControl('Raise the limit to 400');

    expect(await screen.findByText('180 of 400 places used')).toBeOnTheScreen();
  });

  it('points to Regenerate when it cannot be raised', async () => {
    await openInvite({ invite: buildInvite({ uses: 2000, maxUses: 2000 }) });

    expect(
      await screen.findByText(/This is the highest limit/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Raise/ })).toBeNull();
  });
});

describe('approval', () => {
  it('changes the line about who can read the stories', async () => {
    await openInvite();
    await screen.findByText('Anyone with this code can read your stories.');

    await enableSwitch(APPROVAL_SWITCH);

    expect(
      await screen.findByText(/Only people you approve/),
    ).toBeOnTheScreen();
  });

  it('returns to off when saving fails', async () => {
    const { api } = await openInvite();
    api.setHandler('updateInvite', buildUnavailableResponse);

    await enableSwitch(APPROVAL_SWITCH);

    await screen.findByText("That setting wasn't saved");
    expect(
      screen.getByRole('switch', { name: APPROVAL_SWITCH }),
    ).not.toBeChecked();
  });
});
