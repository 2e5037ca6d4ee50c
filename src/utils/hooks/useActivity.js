import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../api/generated/endpoints';
import { useActivityPagesInfiniteQuery } from '../../api/pagedEndpoints';
import { selectGoerTeamId } from '../../selectors/ownStories';

/**
 * Returns the paged activity query of the goer's team, with its pages joined as `items`, which is
 * undefined until the first page arrives.
 * @param {{ storyId?: string, membershipId?: string, limit?: number }} queryParams
 */
export function useActivity(queryParams) {
  const dispatch = useDispatch();
  const teamId = useSelector(selectGoerTeamId);
  const query = useActivityPagesInfiniteQuery(
    teamId ? { teamId, ...queryParams } : skipToken,
  );
  const { currentData } = query;
  const items = useMemo(
    () => currentData?.pages.flatMap((page) => page.items),
    [currentData],
  );

  // Each live update refetches every loaded page in sequence, which is slow on a weak connection.
  function dropLaterPages() {
    dispatch(
      api.util.updateQueryData(
        'activityPages',
        query.originalArgs,
        ({ pages, pageParams }) => {
          pages.splice(1);
          pageParams.splice(1);
        },
      ),
    );
  }

  return { ...query, items, dropLaterPages };
}
