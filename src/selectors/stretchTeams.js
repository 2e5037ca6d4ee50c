import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getStretchState } from '../domain/plannedDays';
import { isTeamReadable } from '../domain/teams';

import { selectNow } from './device';
import { selectStretches } from './stretches';
import { selectSenderTeams } from './teams';

/** Partitions the sender's readable teams by whether they have an active stretch. */
export const selectTeamsByStretchState = createSelector(
  [selectSenderTeams, selectStretches, selectNow],
  (senderTeams, stretches, now) => {
    const teams = senderTeams.filter(isTeamReadable);
    const activeTeamIds = stretches
      .filter((stretch) => getStretchState(stretch, now) === 'active')
      .map(({ teamId }) => teamId);
    return {
      teamsWithStretch: teams.filter(({ id }) => activeTeamIds.includes(id)),
      teamsWithoutStretch: teams.filter(
        ({ id }) => !activeTeamIds.includes(id),
      ),
    };
  },
  // The default cache holds a result for each value of `now`.
  { memoize: lruMemoize },
);
