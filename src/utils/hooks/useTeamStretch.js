import { useSelector } from 'react-redux';

import { selectHasPrayedToday } from '../../selectors/prayerEvents';
import { selectStretchSummary } from '../../selectors/stretches';
import { selectReadableTeam } from '../../selectors/teams';

/** Returns a team and the summary of its newest stretch. Both are null once the team is unreadable. */
export function useTeamStretch(teamId) {
  const team = useSelector((state) => selectReadableTeam(state, teamId));
  const summary = useSelector((state) => selectStretchSummary(state, teamId));
  const hasPrayedToday = useSelector((state) =>
    selectHasPrayedToday(state, teamId),
  );

  return {
    team,
    summary,
    isActive: summary?.state === 'active',
    hasPrayedToday,
  };
}
