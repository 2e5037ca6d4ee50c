import { findNewestStory, listUpcomingStories } from './storySelection';

// Keeps the storage value under 1 MB with its envelope. Android cannot read a 2 MB value.
const MAX_CACHE_BYTE_COUNT = 900_000;
// The most walks that fit for 20 teams whose stories have the maximum length in a 3-byte script.
const PRIORITY_WALK_COUNT = 5;

/** redux-persist JSON-encodes a value twice. The outer quotes stand for the separating comma. */
function countPersistedBytes(story) {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(story))).length;
}

function groupByTeam(stories) {
  const teamIds = [...new Set(stories.map((story) => story.teamId))];
  return teamIds.map((teamId) =>
    stories.filter((story) => story.teamId === teamId),
  );
}

function sortByOfflinePriority(teamStories) {
  const upcomingStories = listUpcomingStories(teamStories);
  // The cycle resumes after its last story, so without that one it would restart from the oldest.
  const lastCycleStory = upcomingStories.at(-1);
  const prioritizedStories = [
    lastCycleStory,
    findNewestStory(teamStories),
    ...upcomingStories.slice(0, PRIORITY_WALK_COUNT),
    ...teamStories.filter((story) => story.kind === 'starter'),
    ...upcomingStories,
    ...teamStories,
  ];
  return [...new Set(prioritizedStories.filter(Boolean))];
}

/**
 * Returns the stories to persist, in their original order: all of them if they fit, and otherwise
 * an equal number per team, taken in order of offline priority.
 */
export function limitCachedStories(stories) {
  const rankedStories = groupByTeam(stories)
    .map(sortByOfflinePriority)
    .flatMap((teamStories) =>
      teamStories.map((story, rank) => ({ story, rank })),
    )
    .sort((first, second) => first.rank - second.rank);

  const cachedStories = new Set();
  let byteCount = 0;
  for (const { story } of rankedStories) {
    byteCount += countPersistedBytes(story);
    if (byteCount > MAX_CACHE_BYTE_COUNT) {
      return stories.filter((candidate) => cachedStories.has(candidate));
    }
    cachedStories.add(story);
  }
  return stories;
}
