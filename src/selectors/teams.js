import { createSelector } from '@reduxjs/toolkit';

import { isTeamReadable } from '../domain/teams';

import { selectProfile } from './session';

export const selectTeams = (state) => state.teams.items;

export const selectAreTeamsLoaded = (state) => state.teams.isLoaded;

export const selectTeam = (state, teamId) =>
  selectTeams(state).find((team) => team.id === teamId);

/** Null unless the user can read the team's content. */
export function selectReadableTeam(state, teamId) {
  const team = selectTeam(state, teamId);
  return team && isTeamReadable(team) ? team : null;
}

export const selectGoerTeam = (state) =>
  selectTeams(state).find((team) => team.role === 'goer');

/** Includes teams that await approval or have closed. */
export const selectSenderTeams = createSelector([selectTeams], (teams) =>
  teams.filter((team) => team.role === 'sender'),
);

export const selectIsNewAccount = (state) =>
  selectProfile(state)?.hasMembershipHistory === false &&
  selectTeams(state).length === 0;
