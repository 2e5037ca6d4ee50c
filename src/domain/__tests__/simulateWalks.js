import { applyPrayerEvents, selectNextStory } from '../storySelection';

/** Returns the ids of the stories chosen by `walkCount` daily walks that each end in a prayer. */
export function simulateWalks(initialStories, walkCount) {
  const storyIds = [];
  let stories = initialStories;
  for (let index = 0; index < walkCount; index += 1) {
    const storyId = selectNextStory(stories).id;
    const prayedAt = new Date(Date.UTC(2040, 0, 1 + index)).toISOString();
    stories = applyPrayerEvents(stories, [{ storyId, prayedAt }]);
    storyIds.push(storyId);
  }
  return storyIds;
}
