import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from './createFakeApi';
import { buildProfile, buildStory, buildTeam } from './factories';
import { pressControl, renderApp } from './renderApp';

export const ACTIVE_CODE = 'K7MQ4XRA';
export const INACTIVE_CODE = 'W3PD9HTC';
export const INVITE_URL = `https://alongside.test/join#${ACTIVE_CODE}`;
export const PREVIEW_MESSAGE = 'Hannah invited you to pray';
export const NOT_ACTIVE_MESSAGE =
  "This code isn't active. Ask your goer for a new one.";
export const NEW_PROFILE = buildProfile({
  displayName: null,
  hasMembershipHistory: false,
});

export const buildNotActiveResponse = () =>
  buildErrorResponse(404, 'invite_code_not_active');

export function buildPreview(overrides) {
  return {
    relation: 'none',
    teamName: 'Highland Clinic',
    goerName: 'Hannah',
    requiresApproval: false,
    previewToken: 'preview-token',
    ...overrides,
  };
}

function setCodeHandlers({ api, serverData }, preview) {
  api.setHandler('previewInviteCode', ({ body }) =>
    body.code === ACTIVE_CODE ? preview : buildNotActiveResponse(),
  );
  api.setHandler('redeemInviteCode', () => {
    const status = preview.requiresApproval ? 'pending' : 'active';
    const team = buildTeam({ status });
    serverData.teams = [...serverData.teams, team];
    serverData.stories = status === 'active' ? [buildStory()] : [];
    serverData.profile = buildProfile();
    return { isNewMembership: true, team };
  });
}

/** A `renderApp` whose API accepts only ACTIVE_CODE. `preview` overrides fields of its answer. */
export function renderAppWithInvite({ preview, arrange, ...options } = {}) {
  return renderApp({
    ...options,
    arrange(device) {
      setCodeHandlers(device, buildPreview(preview));
      arrange?.(device);
    },
  });
}

/** Starts the app cold from INVITE_URL. A later launch has no URL. */
export async function launchFromInviteLink({ arrange, ...options } = {}) {
  const device = await renderAppWithInvite({
    ...options,
    arrange(createdDevice) {
      createdDevice.services.links.setInitialUrl(INVITE_URL);
      arrange?.(createdDevice);
    },
  });
  device.services.links.setInitialUrl(null);
  return device;
}

/** Opens Join from empty Covers. */
export async function renderJoinScreen(options) {
  const device = await renderAppWithInvite(options);
  await pressControl('Join');
  await screen.findByLabelText('Invite code');
  return device;
}

export const listLookedUpCodes = ({ api }) =>
  api.getRequests('previewInviteCode').map(({ body }) => body.code);
