import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';

import { useGetTeamSummaryQuery } from '../../api/generated/endpoints';
import { selectTimeZone } from '../../selectors/device';

/** Returns the summary query of the goer's team. All callers share one cache entry and request. */
export function useTeamSummary(teamId) {
  const timezone = useSelector(selectTimeZone);
  return useGetTeamSummaryQuery(teamId ? { teamId, timezone } : skipToken);
}
