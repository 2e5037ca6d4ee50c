import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildGoerData } from './authoring';
import { buildErrorResponse } from './createFakeApi';
import { buildStory } from './factories';
import { addInviteHandlers, addMemberHandlers, buildInvite } from './invites';
import { pressControl, renderApp } from './renderApp';

export const UNAVAILABLE_MESSAGE = /Alongside can't do that right now/;

/** Renders the app for a goer, and opens Invite from Team Home. */
export async function openInvite({ arrange, ...options } = {}) {
  const device = await renderApp({
    ...buildGoerData([buildStory()]),
    invite: buildInvite(),
    members: [],
    ...options,
    arrange(newDevice) {
      addInviteHandlers(newDevice);
      addMemberHandlers(newDevice);
      arrange?.(newDevice);
    },
  });
  await pressControl('Invite');
  return device;
}

export async function openMembers(options) {
  const device = await openInvite(options);
  await pressControl(/^Members/);
  return device;
}

export async function openWaitingList(members) {
  const device = await openInvite({ members });
  await pressControl(/Review the waiting list/);
  return device;
}

export async function enableSwitch(name) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', true));
}

export function emitMembershipFrame({ services }) {
  return act(async () =>
    services.webSockets.getLatest().emitMessage({ topic: 'memberships' }),
  );
}

export function failEndpoint({ api }, endpointName) {
  api.setHandler(endpointName, () =>
    buildErrorResponse(503, 'service_unavailable'),
  );
}

export const getMemberStatuses = ({ serverData }) =>
  Object.fromEntries(
    serverData.members.map(({ displayName, status }) => [displayName, status]),
  );
