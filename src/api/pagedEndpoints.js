import { callEndpoint } from './callEndpoint';
import { api } from './generated/endpoints';

/** Wraps a generated endpoint that returns `{ items, nextCursor }` as an infinite query. */
function definePagedQuery(endpoint, tags) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    },
    providesTags: tags,
    async queryFn({ queryArg, pageParam }, { dispatch }) {
      const { data, error } = await dispatch(
        callEndpoint(endpoint, { ...queryArg, cursor: pageParam ?? undefined }),
      );
      return error ? { error } : { data };
    },
  };
}

export const { useActivityPagesInfiniteQuery, useMemberPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      activityPages: build.infiniteQuery(
        definePagedQuery(api.endpoints.listActivity, ['activity', 'stories']),
      ),
      memberPages: build.infiniteQuery(
        definePagedQuery(api.endpoints.listMembers, ['memberships']),
      ),
    }),
  });

/** For a list's `onEndReached`, which would otherwise repeat a failed request without end. */
export function fetchNextPageIfIdle(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    query.fetchNextPage();
  }
}

/** Returns the error of refetching the loaded pages, and not that of fetching the next page. */
export function getRefetchError(query) {
  return query.isError && !query.isFetchNextPageError ? query.error : undefined;
}
