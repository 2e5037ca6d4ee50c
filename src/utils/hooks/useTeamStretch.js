import { useSelector } from 'react-redux';

import { isTeamReadable } from '../../domain/teams';
import { selectHasPrayedToday } from '../../selectors/prayerEvents';
import { selectStretchSummary } from '../../selectors/stretches';
import { selectTeam } from '../../selectors/teams';

/** Returns a team and the summary of its newest stretch. Both are null once the team is unreadable. */
export function useTeamStretch(teamId) {
  const team = useSelector((state) => selectTeam(state, teamId));
  const summary = useSelector((state) => selectStretchSummary(state, teamId));
  const hasPrayedToday = useSelector((state) =>
    selectHasPrayedToday(state, teamId),
  );

  return {
    team: team && isTeamReadable(team) ? team : null,
    summary,
    isActive: summary?.state === 'active',
    hasPrayedToday,
  };
}
