import { selectIsOnline } from './device';

const OFFLINE_ERROR = { status: 'FETCH_ERROR' };

export const selectStaleResources = (state) => state.cache.staleResources;

export const selectWriteCount = (state) => state.cache.writeCount;

/** Why the persisted resources cannot be refreshed, or null. */
export const selectRefreshError = (state) =>
  selectIsOnline(state) ? state.cache.refreshError : OFFLINE_ERROR;
