import { compareInstants } from './calendarDates';
import { compareIds } from './text';

function compareByOrder(first, second) {
  return (first.order ?? 0) - (second.order ?? 0);
}

function listPublishedOldestFirst(stories) {
  return stories
    .filter((story) => story.status === 'published')
    .sort(
      (first, second) =>
        compareInstants(first.publishedAt, second.publishedAt) ||
        compareByOrder(first, second) ||
        compareIds(first.id, second.id),
    );
}

function listUnprayed(stories, kind) {
  return stories.filter(
    (story) => story.kind === kind && story.prayerCount === 0,
  );
}

/** Rotates `stories` so that the most recently repeated one, if any, comes last. */
function listCycle(stories) {
  const lastRepeatedStory = stories
    .filter((story) => story.prayerCount > 1)
    .sort((first, second) =>
      compareInstants(first.lastPrayedAt, second.lastPrayedAt),
    )
    .at(-1);
  const startIndex = stories.indexOf(lastRepeatedStory) + 1;
  return [...stories.slice(startIndex), ...stories.slice(0, startIndex)];
}

/**
 * Returns one team's stories in the order that successive walks choose them: unprayed updates
 * newest first, unprayed starters in order, then one full cycle of all published stories.
 */
export function listUpcomingStories(stories) {
  const publishedStories = listPublishedOldestFirst(stories);
  return [
    ...listUnprayed(publishedStories, 'update').reverse(),
    ...listUnprayed(publishedStories, 'starter').sort(compareByOrder),
    ...listCycle(publishedStories),
  ];
}

/** Returns the story for the next walk among one team's `stories`, or null. */
export function selectNextStory(stories) {
  return listUpcomingStories(stories)[0] ?? null;
}

export function findNewestStory(stories) {
  return listPublishedOldestFirst(stories).at(-1) ?? null;
}

/** Splits the published `stories` into updates, newest first, and starters, in the goer's order. */
export function groupStoriesByKind(stories) {
  const publishedStories = listPublishedOldestFirst(stories);
  const filterByKind = (kind) =>
    publishedStories.filter((story) => story.kind === kind);
  return {
    update: filterByKind('update').reverse(),
    starter: filterByKind('starter').sort(compareByOrder),
  };
}

export function hasUnprayedUpdate(stories) {
  return listUnprayed(stories, 'update').some(
    (story) => story.status === 'published',
  );
}

/** An event stays queued after the server has counted it if the response was lost. */
function isCounted(event, story) {
  return (
    Boolean(story.lastPrayedAt) &&
    compareInstants(event.prayedAt, story.lastPrayedAt) <= 0
  );
}

/** Adds queued events to `prayerCount` and `lastPrayedAt`. Unaffected stories keep their identity. */
export function applyPrayerEvents(stories, pendingEvents) {
  return stories.map((story) => {
    const prayedInstants = pendingEvents
      .filter((event) => event.storyId === story.id && !isCounted(event, story))
      .map((event) => event.prayedAt)
      .sort(compareInstants);
    if (prayedInstants.length === 0) {
      return story;
    }
    return {
      ...story,
      prayerCount: story.prayerCount + prayedInstants.length,
      lastPrayedAt: prayedInstants.at(-1),
    };
  });
}
