import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  buildErrorResponse,
  buildUnavailableResponse,
} from '../../../../testUtils/createFakeApi';
import {
  setOnline,
  waitUntilSettled,
} from '../../../../testUtils/deviceEvents';
import {
  ACTIVE_CODE,
  buildPreview,
  INACTIVE_CODE,
  INVITE_URL,
  launchFromInviteLink,
  listLookedUpCodes,
  NOT_ACTIVE_MESSAGE,
  PREVIEW_MESSAGE,
  renderJoinScreen,
} from '../../../../testUtils/joinScreens';
import { enterText, pressControl } from '../../../../testUtils/renderApp';

const enterCode = (text) => enterText('Invite code', text);

const getCodeField = () => screen.getByLabelText('Invite code');

const launchWithLookupHandler = (handler) =>
  launchFromInviteLink({
    arrange: ({ api }) => api.setHandler('previewInviteCode', handler),
  });

describe('typing', () => {
  it('looks up only on the last character', async () => {
    const device = await renderJoinScreen();

    for (const character of 'k7mq 4xra') {
      await enterCode(getCodeField().props.value + character);
    }
    await screen.findByText(PREVIEW_MESSAGE);

    expect(listLookedUpCodes(device)).toEqual([ACTIVE_CODE]);
  });

  it('closes the keyboard on the last character', async () => {
    await renderJoinScreen();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await enterCode(ACTIVE_CODE);

    expect(dismissSpy).toHaveBeenCalled();
  });

  it('names an invalid character, and costs no attempt', async () => {
    const device = await renderJoinScreen();

    await enterCode('K7M04XRA');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Check the 0\./);
    expect(listLookedUpCodes(device)).toEqual([]);
  });

  it('says that a submitted code is too short', async () => {
    await renderJoinScreen();
    await enterCode('K7MQ4');

    fireEvent(getCodeField(), 'submitEditing');

    expect(screen.getByRole('alert')).toHaveTextContent(/This one has 5\./);
  });
});

describe('Paste', () => {
  it('replaces typed characters with the code in a message', async () => {
    const { services } = await renderJoinScreen();
    await enterCode('W3P');
    services.clipboard.text = `Pray with me: ${INVITE_URL} Thank you!`;

    await pressControl('Paste');

    expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps typed characters when the clipboard has no code', async () => {
    await renderJoinScreen();
    await enterCode('W3P');

    await pressControl('Paste');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
    expect(getCodeField()).toHaveDisplayValue('W3P');
  });
});

describe('a refused code', () => {
  async function enterRefusedCode(code = INACTIVE_CODE) {
    const device = await renderJoinScreen();
    await enterCode(code);
    await screen.findByText(NOT_ACTIVE_MESSAGE);
    return device;
  }

  it('stays visible, with its look-alikes named', async () => {
    await enterRefusedCode('K7MO4XR5');

    expect(getCodeField()).toHaveDisplayValue('K7MO4XR5');
    expect(screen.getByText(/^Check the O, 5 against/)).toBeOnTheScreen();
  });

  it('costs no second attempt when it is typed again', async () => {
    const device = await enterRefusedCode();
    await pressControl('Start over');

    await enterCode(INACTIVE_CODE);
    await screen.findByText(NOT_ACTIVE_MESSAGE);

    expect(listLookedUpCodes(device)).toEqual([INACTIVE_CODE]);
  });

  it('costs no second attempt when the connection returns', async () => {
    const device = await enterRefusedCode();
    await setOnline(device, false);
    await setOnline(device, true);
    await waitUntilSettled();

    expect(listLookedUpCodes(device)).toEqual([INACTIVE_CODE]);
  });

  it('can be checked again after the goer raises its limit', async () => {
    const { api } = await enterRefusedCode();
    api.setHandler('previewInviteCode', () => buildPreview());

    await pressControl('Check this code again');

    expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
  });
});

it('ignores the late answer for a code that was edited meanwhile', async () => {
  let resolveLookup;
  await launchWithLookupHandler(
    () =>
      new Promise((resolve) => {
        resolveLookup = resolve;
      }),
  );
  await screen.findByText('Checking your code…');
  await enterCode('K7MQ4XR');

  resolveLookup(buildPreview());
  await waitUntilSettled();

  expect(screen.queryByText(PREVIEW_MESSAGE)).not.toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('K7MQ4XR');
});

it('gives the minutes to wait after too many attempts', async () => {
  await launchWithLookupHandler(() =>
    buildErrorResponse(429, 'invite_code_rate_limited', {
      retryAfterSeconds: 2500,
    }),
  );

  expect(await screen.findByText(/wait 42 minutes/)).toBeOnTheScreen();
});

it('opens the preview when Retry follows a server error', async () => {
  const { api } = await launchWithLookupHandler(buildUnavailableResponse);
  await screen.findByText("We couldn't check it");
  api.setHandler('previewInviteCode', () => buildPreview());

  await pressControl('Retry');

  expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
});

it('looks up by itself when the connection returns', async () => {
  const { services } = await launchFromInviteLink({
    arrange: (device) => device.services.network.setOnline(false),
  });
  await screen.findByText('Joining needs a connection');

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText(PREVIEW_MESSAGE)).toBeOnTheScreen();
});
