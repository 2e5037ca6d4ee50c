import { act, screen } from '@testing-library/react-native';

import {
  ACTIVE_CODE,
  INACTIVE_CODE,
  INVITE_URL,
  listLookedUpCodes,
  NOT_ACTIVE_MESSAGE,
  PREVIEW_MESSAGE,
  renderJoinScreen,
} from '../../../../testUtils/joinScreens';
import {
  enterText,
  findTab,
  pressControl,
} from '../../../../testUtils/renderApp';

const SCAN_CALLBACK_COUNT = 30;

async function openScanner(permission = 'granted') {
  const device = await renderJoinScreen();
  device.services.camera.setPermission('camera', permission);
  await pressControl('Scan QR');
  return device;
}

async function scanQrCode({ services }, text) {
  await screen.findByTestId('qr-scanner');
  await act(async () => {
    for (let index = 0; index < SCAN_CALLBACK_COUNT; index += 1) {
      services.camera.emitScan(text);
    }
  });
}

describe('repeated scan callbacks', () => {
  it('make one request and one haptic', async () => {
    const device = await openScanner();

    await scanQrCode(device, INVITE_URL);
    await screen.findByText(PREVIEW_MESSAGE);

    expect(listLookedUpCodes(device)).toEqual([ACTIVE_CODE]);
    expect(device.services.haptics.playedEffects).toEqual(['success']);
  });

  it('make one navigation, so that Back leaves Join', async () => {
    const device = await openScanner();
    await scanQrCode(device, INVITE_URL);
    await screen.findByText(PREVIEW_MESSAGE);

    await pressControl('Back');

    expect(await findTab('Covers')).toBeOnTheScreen();
  });
});

it('scans again after going back', async () => {
  const device = await openScanner();
  await scanQrCode(device, `https://alongside.test/join#${INACTIVE_CODE}`);
  await screen.findByText(NOT_ACTIVE_MESSAGE);
  await pressControl('Scan QR');

  await scanQrCode(device, INVITE_URL);

  expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
});

it('keeps scanning after a QR code that is not an invite, which costs no attempt', async () => {
  const device = await openScanner();
  await scanQrCode(device, 'TABLE 234');
  await screen.findByText(/isn't an Alongside invite/);

  await scanQrCode(device, INVITE_URL);

  expect(listLookedUpCodes(device)).toEqual([ACTIVE_CODE]);
});

it('turns the torch on', async () => {
  await openScanner();

  await pressControl('Turn on the light');

  expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
});

it('unmounts the camera as soon as the screen loses focus', async () => {
  await openScanner();
  await screen.findByTestId('qr-scanner');

  await pressControl('Type the code');

  expect(
    screen.queryByTestId('qr-scanner', { includeHiddenElements: true }),
  ).toBeNull();
});

it('offers the code field when there is no camera', async () => {
  const { services } = await openScanner();

  await act(async () => services.camera.setUnavailable());

  expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
});

describe('before permission was asked', () => {
  it('explains without showing the system prompt', async () => {
    const { services } = await openScanner('undetermined');

    expect(await screen.findByText(/No picture is kept/)).toBeOnTheScreen();
    expect(services.camera.getPermissionRequestCount('camera')).toBe(0);
  });

  it('opens the camera once it is allowed', async () => {
    await openScanner('undetermined');

    await pressControl('Continue');

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });
});

describe('with permission denied', () => {
  it('opens the preview of a typed code', async () => {
    await openScanner('denied');
    await screen.findByText('The camera is off');

    await enterText('Invite code', ACTIVE_CODE);

    expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const { services } = await openScanner('denied');

    await pressControl('Open Settings');

    expect(services.links.settingsOpenCount).toBe(1);
  });

  it('opens the camera on return from the settings', async () => {
    const { services } = await openScanner('denied');
    await act(async () => services.appState.setForeground(false));
    services.camera.setPermission('camera', 'granted');

    await act(async () => services.appState.setForeground(true));

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });
});
