import { selectAreStoriesLoaded, selectStory } from './stories';
import { selectReadableTeam } from './teams';

/** Null before the first read. */
export const selectNotificationSettings = (state) =>
  state.notifications.settings;

export const selectHasRequestedPermission = (state) =>
  state.notifications.hasRequestedPermission;

/**
 * After "Not now", only starting a stretch asks again.
 * @param {'prayer' | 'waiting' | 'stretch'} occasion
 */
export function selectShouldExplainPermission(state, occasion) {
  return (
    selectNotificationSettings(state)?.isAuthorized === false &&
    !selectHasRequestedPermission(state) &&
    (occasion === 'stretch' || !state.notifications.isPermissionPostponed)
  );
}

export const selectRequestedWalk = (state) => state.notifications.requestedWalk;

export const selectIsPushTokenRegistered = (state) =>
  state.notifications.isPushTokenRegistered;

export const selectIsMessageShown = (state, messageId) =>
  state.notifications.shownMessageIds.includes(messageId);

/** True if the store holds what a tap opens: the story, or without `storyId` the team's stories. */
export function selectIsWalkCached(state, { teamId, storyId }) {
  if (!selectReadableTeam(state, teamId)) {
    return false;
  }
  return storyId
    ? Boolean(selectStory(state, storyId))
    : selectAreStoriesLoaded(state, teamId);
}
