import { createSelector } from '@reduxjs/toolkit';

import {
  getPictureKey,
  STORY_WALK_VARIANT,
  TEAM_COVER_VARIANT,
} from '../domain/storyPictures';
import { findNewestStory, selectNextStory } from '../domain/storySelection';
import { isTeamReadable } from '../domain/teams';
import { selectToken } from '../selectors/session';
import { selectStories, selectTeamStories } from '../selectors/stories';
import { selectSenderTeams, selectTeams } from '../selectors/teams';
import { buildMediaSource } from '../utils/buildMediaSource';

/** Team ids are included because the store may not hold every story whose picture is cached. */
const selectReadableContentIds = createSelector(
  [selectTeams, selectStories],
  (teams, stories) =>
    new Set(
      [
        ...teams.filter(isTeamReadable).map((team) => team.id),
        ...teams.map((team) => team.goerAvatarKey),
        ...stories.map(getPictureKey),
      ].filter(Boolean),
    ),
);

function hasLostContent(state, previousState) {
  const contentIds = selectReadableContentIds(state);
  return [...selectReadableContentIds(previousState)].some(
    (contentId) => !contentIds.has(contentId),
  );
}

function listOfflinePictures(state) {
  return selectSenderTeams(state)
    .flatMap((team) => {
      const stories = selectTeamStories(state, team.id);
      return [
        [team.goerAvatarKey, TEAM_COVER_VARIANT],
        [getPictureKey(findNewestStory(stories)), TEAM_COVER_VARIANT],
        [getPictureKey(selectNextStory(stories)), STORY_WALK_VARIANT],
      ];
    })
    .filter(([mediaKey]) => mediaKey);
}

function prefetchOfflinePictures() {
  return async (dispatch, getState, { config, imageCache }) => {
    const access = { apiUrl: config.apiUrl, token: selectToken(getState()) };
    if (access.token) {
      await Promise.all(
        listOfflinePictures(getState()).map(([mediaKey, variant]) =>
          imageCache.prefetchImage(buildMediaSource(access, mediaKey, variant)),
        ),
      );
    }
  };
}

export function addMediaCacheListeners(startListening) {
  // Every refresh and every prayer matches, which also retries a failed prefetch.
  startListening({
    predicate: (action, state, previousState) =>
      selectStories(state) !== selectStories(previousState) ||
      selectTeams(state) !== selectTeams(previousState),
    effect(action, { dispatch, extra, getOriginalState, getState }) {
      const shouldClear = hasLostContent(getState(), getOriginalState());
      // The lock keeps a download in progress from reaching the cache after it was cleared.
      return extra.locks.mediaCache.runExclusive(async () => {
        if (shouldClear) {
          // The image cache cannot remove a single entry.
          await extra.imageCache.clearImages();
        }
        await dispatch(prefetchOfflinePictures());
      });
    },
  });
}
