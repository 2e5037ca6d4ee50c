import { callEndpoint } from '../api/callEndpoint';
import { getErrorCode, getErrorMessage } from '../api/errors';
import { api } from '../api/generated/endpoints';
import { toastShown } from '../reducers/toast';
import { selectRefreshError } from '../selectors/cache';
import { selectGoerTeam } from '../selectors/teams';

import { refreshAllData } from './sync';

/** Succeeds once the store holds the account's team, even one that another device created. */
export function createTeam({ name, displayName }) {
  return async (dispatch, getState) => {
    const teamCreate = { name: name.trim(), displayName: displayName.trim() };
    const { error } = await dispatch(
      callEndpoint(api.endpoints.createTeam, { teamCreate }),
    );
    if (getErrorCode(error) !== 'team_already_exists') {
      return { error };
    }

    await dispatch(refreshAllData());
    const existingTeam = selectGoerTeam(getState());
    if (!existingTeam) {
      return { error: selectRefreshError(getState()) ?? error };
    }
    dispatch(
      toastShown({ title: getErrorMessage(error), message: existingTeam.name }),
    );
    return {};
  };
}

export function renameTeam(teamId, name) {
  return callEndpoint(api.endpoints.renameTeam, {
    teamId,
    teamUpdate: { name: name.trim() },
  });
}
