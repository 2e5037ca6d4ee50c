import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useActivityPagesInfiniteQuery } from '../../api/pagedEndpoints';
import { selectGoerTeamId } from '../../selectors/ownStories';

/**
 * Returns the paged activity query of the goer's team, with its pages joined as `items`, which is
 * undefined until the first page arrives.
 * @param {{ storyId?: string, membershipId?: string, limit?: number }} queryParams
 */
export function useActivity(queryParams) {
  const teamId = useSelector(selectGoerTeamId);
  const query = useActivityPagesInfiniteQuery(
    teamId ? { teamId, ...queryParams } : skipToken,
  );
  const { currentData } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items),
    [currentData],
  );

  return { ...query, items };
}
