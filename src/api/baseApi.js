import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';

import { sessionRejected } from '../reducers/session';
import { selectToken } from '../selectors/session';

const REQUEST_TIMEOUT_MS = 15_000;

async function sendRequest(request, queryApi, extraOptions) {
  const { dispatch, getState, extra: services } = queryApi;
  const token = selectToken(getState());
  const result = await fetchBaseQuery({
    baseUrl: services.config.apiUrl,
    fetchFn: services.fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
  })(request, queryApi, extraOptions);

  if (selectToken(getState()) !== token) {
    return {
      error: {
        status: 'CUSTOM_ERROR',
        error: 'The session changed during the request.',
      },
    };
  }
  if (token && result.error?.status === 401) {
    dispatch(sessionRejected());
  }
  return result;
}

/** `generated/endpoints.js` adds the endpoints. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
