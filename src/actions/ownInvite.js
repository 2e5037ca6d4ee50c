import { callEndpoint } from '../api/callEndpoint';
import { api } from '../api/generated/endpoints';

/** Caches the returned invite, so that a slow or failed refetch leaves no revoked code on screen. */
function sendInviteMutation(endpoint, argument) {
  return async (dispatch) => {
    const result = await dispatch(callEndpoint(endpoint, argument));
    if (result.data) {
      const { teamId } = argument;
      dispatch(
        api.util.updateQueryData('getInvite', { teamId }, () => result.data),
      );
    }
    return result;
  };
}

/** @param {import('../api/generated/types').InviteUpdate} inviteUpdate */
export function updateInvite(teamId, inviteUpdate) {
  return sendInviteMutation(api.endpoints.updateInvite, {
    teamId,
    inviteUpdate,
  });
}

export function regenerateInvite(teamId) {
  return sendInviteMutation(api.endpoints.regenerateInvite, { teamId });
}
