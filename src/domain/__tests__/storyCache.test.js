import * as fc from 'fast-check';

import { buildStory } from '../../../testUtils/factories';
import { limitCachedStories } from '../storyCache';
import { findNewestStory } from '../storySelection';

import { PROPERTY_OPTIONS } from './propertyOptions';
import { simulateWalks } from './simulateWalks';

const TEAM_IDS = Array.from({ length: 20 }, (_, index) => `team-${index}`);
const STARTER_COUNT = 7;
const THREE_YEARS_OF_WEEKS = 156;
const WALK_COUNT = 5;
// Each run builds up to 3,260 stories.
const CACHE_PROPERTY_OPTIONS = {
  ...PROPERTY_OPTIONS,
  numRuns: 20,
  endOnFailure: true,
};

function formatDayOffset(year, dayOffset) {
  return new Date(Date.UTC(year, 0, 1 + dayOffset)).toISOString();
}

/** Builds maximum-length stories. `prayerCounts` repeats over them. */
function buildTeamStories(
  teamId,
  {
    updateCount = THREE_YEARS_OF_WEEKS,
    starterStepCount = 1,
    character = '祈',
    prayerCounts = [0],
  } = {},
) {
  return Array.from({ length: STARTER_COUNT + updateCount }, (_, index) => {
    const isStarter = index < STARTER_COUNT;
    const prayerCount = prayerCounts[index % prayerCounts.length];
    const shuffledDayOffset = (index * 37) % 101;
    return buildStory({
      id: `${teamId}-story-${index}`,
      teamId,
      kind: isStarter ? 'starter' : 'update',
      order: isStarter ? STARTER_COUNT - index : null,
      title: character.repeat(60),
      steps: Array(isStarter ? starterStepCount : 1).fill(
        character.repeat(300),
      ),
      prayerPrompt: character.repeat(300),
      publishedAt: formatDayOffset(2027, index * 7),
      prayerCount,
      lastPrayedAt:
        prayerCount > 0 ? formatDayOffset(2031, shuffledDayOffset) : null,
    });
  });
}

function filterByTeam(stories, teamId) {
  return stories.filter((story) => story.teamId === teamId);
}

function simulateWalksPerTeam(stories) {
  return TEAM_IDS.map((teamId) =>
    simulateWalks(filterByTeam(stories, teamId), WALK_COUNT),
  );
}

function createStoriesArbitrary(characters) {
  const prayerCountArbitrary = fc.oneof(
    { arbitrary: fc.constant(0), weight: 1 },
    { arbitrary: fc.integer({ min: 1, max: 3 }), weight: 40 },
  );
  const teamArbitrary = fc.record({
    updateCount: fc.nat(THREE_YEARS_OF_WEEKS),
    starterStepCount: fc.integer({ min: 1, max: 5 }),
    character: fc.constantFrom(...characters),
    prayerCounts: fc.array(prayerCountArbitrary, {
      minLength: 1,
      maxLength: 100,
      size: 'max',
    }),
  });
  return fc
    .tuple(...TEAM_IDS.map(() => teamArbitrary))
    .map((teams) =>
      teams.flatMap((team, index) => buildTeamStories(TEAM_IDS[index], team)),
    );
}

describe('limitCachedStories', () => {
  it('returns the same array, drafts included, when everything fits', () => {
    const stories = [
      ...buildTeamStories('team-0'),
      buildStory({ status: 'draft', publishedAt: null }),
    ];

    expect(limitCachedStories(stories)).toBe(stories);
  });

  it('stays under 1 MB when JSON-encoded twice', () => {
    fc.assert(
      fc.property(
        createStoriesArbitrary(['祈', '🙏', '"', '\n']),
        (stories) => {
          const storedValue = JSON.stringify({
            stories: JSON.stringify(limitCachedStories(stories)),
          });

          expect(Buffer.byteLength(storedValue)).toBeLessThan(1_000_000);
        },
      ),
      CACHE_PROPERTY_OPTIONS,
    );
  });

  it("preserves every team's next five walks", () => {
    fc.assert(
      fc.property(createStoriesArbitrary(['祈', 'ж']), (stories) => {
        expect(simulateWalksPerTeam(limitCachedStories(stories))).toEqual(
          simulateWalksPerTeam(stories),
        );
      }),
      CACHE_PROPERTY_OPTIONS,
    );
  });

  it('preserves five walks that are all maximum-length starters', () => {
    const stories = TEAM_IDS.flatMap((teamId) =>
      buildTeamStories(teamId, { starterStepCount: 5, prayerCounts: [1] }),
    );

    expect(simulateWalksPerTeam(limitCachedStories(stories))).toEqual(
      simulateWalksPerTeam(stories),
    );
  });

  describe('after three years of weekly updates on 20 teams', () => {
    const stories = TEAM_IDS.flatMap((teamId) =>
      buildTeamStories(teamId, { prayerCounts: [1, 2] }),
    );

    it("keeps each team's newest story", () => {
      const newestStories = TEAM_IDS.map((teamId) =>
        findNewestStory(filterByTeam(stories, teamId)),
      );

      expect(limitCachedStories(stories)).toEqual(
        expect.arrayContaining(newestStories),
      );
    });

    it('keeps every starter', () => {
      const starters = limitCachedStories(stories).filter(
        (story) => story.kind === 'starter',
      );

      expect(starters).toHaveLength(TEAM_IDS.length * STARTER_COUNT);
    });

    it('keeps the same number of stories per team, within one', () => {
      const cachedStories = limitCachedStories(stories);

      const storyCounts = TEAM_IDS.map(
        (teamId) => filterByTeam(cachedStories, teamId).length,
      );
      expect(
        Math.max(...storyCounts) - Math.min(...storyCounts),
      ).toBeLessThanOrEqual(1);
    });
  });
});
