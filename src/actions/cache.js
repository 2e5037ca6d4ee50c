import { callEndpoint } from '../api/callEndpoint';
import { api } from '../api/generated/endpoints';
import {
  CACHED_RESOURCES,
  cacheInvalidated,
  cacheUpdated,
  refreshFailed,
  refreshStarted,
  serverWriteCompleted,
} from '../reducers/cache';
import { selectStaleResources, selectWriteCount } from '../selectors/cache';
import { selectToken } from '../selectors/session';
import { selectTeams } from '../selectors/teams';

const { endpoints } = api;

const ENDPOINTS_BY_RESOURCE = {
  profile: endpoints.getProfile,
  teams: endpoints.listTeams,
  stories: endpoints.listStories,
  stretches: endpoints.listStretches,
};

const RESOURCES_BY_MUTATION = {
  createTeam: CACHED_RESOURCES,
  redeemInviteCode: CACHED_RESOURCES,
  endMembership: ['teams'],
  renameTeam: ['teams'],
  updateProfile: ['profile', 'teams'],
  createStory: ['stories'],
  updateStory: ['stories'],
  deleteStory: ['stories'],
  reorderStarterStories: ['stories'],
};

/**
 * Fetches the stale resources and stores the responses together. If a request fails, the other
 * responses are still stored, every resource stays stale, and it resolves to false.
 */
export function refreshStaleResources() {
  return async (dispatch, getState) => {
    const initialState = getState();
    const resources = selectStaleResources(initialState);
    if (resources.length === 0) {
      return true;
    }
    dispatch(refreshStarted());
    const results = await Promise.all(
      resources.map((resource) =>
        dispatch(callEndpoint(ENDPOINTS_BY_RESOURCE[resource])),
      ),
    );
    if (selectToken(getState()) !== selectToken(initialState)) {
      return true;
    }

    if (selectWriteCount(getState()) === selectWriteCount(initialState)) {
      const fetchedEntries = results.flatMap(({ data, error }, index) =>
        error ? [] : [[resources[index], data]],
      );
      dispatch(cacheUpdated(Object.fromEntries(fetchedEntries)));
    } else {
      // The responses may predate a write that completed meanwhile, and would undo it on screen.
      dispatch(cacheInvalidated(resources));
    }
    const error = results.find((result) => result.error)?.error;
    if (error) {
      dispatch(refreshFailed({ resources, error }));
    }
    return !error;
  };
}

export function addCacheListeners(startListening) {
  startListening({
    matcher: endpoints.endMembership.matchFulfilled,
    effect({ meta }, { dispatch, getState }) {
      const { membershipId } = meta.arg.originalArgs;
      dispatch(
        cacheUpdated({
          teams: selectTeams(getState()).filter(
            (team) => team.membershipId !== membershipId,
          ),
        }),
      );
    },
  });

  for (const [endpointName, resources] of Object.entries(
    RESOURCES_BY_MUTATION,
  )) {
    startListening({
      matcher: endpoints[endpointName].matchFulfilled,
      effect(action, { dispatch }) {
        dispatch(serverWriteCompleted(resources));
      },
    });
  }
}
