import { Buffer } from 'node:buffer';

import { createFakeId } from '../../dev/app/fakes/createFakeId';
import { launchTestDevice } from '../../testUtils/createTestDevice';
import {
  buildPrayerEvent,
  buildStory,
  buildStretch,
  buildTeam,
} from '../../testUtils/factories';
import { addDays } from '../domain/calendarDates';
import {
  MAX_CAPTION_LENGTH,
  MAX_PRAYER_PROMPT_LENGTH,
  MAX_STARTER_STORY_COUNT,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  MAX_STORY_TITLE_LENGTH,
} from '../domain/limits';
import { selectNextStory } from '../domain/storySelection';
import { selectTeamStories } from '../selectors/stories';
import { selectStretchSummary } from '../selectors/stretches';

const TODAY = '2027-03-01';
const TEAM_COUNT = 20;
const UPDATE_COUNT = 3 * 52;
const STORY_COUNT = MAX_STARTER_STORY_COUNT + UPDATE_COUNT;
// Every earlier day of a 60-day stretch that ends today.
const PRAYED_DAY_COUNT = 59;

const teams = Array.from({ length: TEAM_COUNT }, () =>
  buildTeam({ id: createFakeId() }),
);

// Each character takes 3 bytes in UTF-8.
const buildText = (length) => '祈'.repeat(length);

/** Every story has a prayer, and the cycle has repeated those before `nextIndex`. */
function buildTeamStories(teamId, nextIndex) {
  return Array.from({ length: STORY_COUNT }, (_, index) => {
    const isStarter = index < MAX_STARTER_STORY_COUNT;
    const publishedAt = `${addDays(TODAY, 7 * (index - STORY_COUNT))}T12:00:00Z`;
    return buildStory({
      teamId,
      kind: isStarter ? 'starter' : 'update',
      order: isStarter ? index : null,
      title: buildText(MAX_STORY_TITLE_LENGTH),
      steps: isStarter
        ? Array(MAX_STEP_COUNT).fill(buildText(MAX_STEP_LENGTH))
        : [buildText(MAX_CAPTION_LENGTH)],
      prayerPrompt: buildText(MAX_PRAYER_PROMPT_LENGTH),
      publishedAt,
      prayerCount: index < nextIndex ? 2 : 1,
      lastPrayedAt: publishedAt,
    });
  });
}

function buildTeamPrayerEvents(teamId) {
  return Array.from({ length: PRAYED_DAY_COUNT }, (_, index) =>
    buildPrayerEvent({
      teamId,
      storyId: createFakeId(),
      localDate: addDays(TODAY, -1 - index),
    }),
  );
}

describe('an offline launch after 3 years of weekly updates on 20 teams', () => {
  const getNextIndex = (teamIndex) => teamIndex * 8;
  const storiesByTeam = teams.map(({ id }, teamIndex) =>
    buildTeamStories(id, getNextIndex(teamIndex)),
  );
  let state;
  let byteCounts;

  beforeAll(async () => {
    const device = await launchTestDevice({
      teams,
      stories: storiesByTeam.flat(),
      stretches: teams.map(({ id }) =>
        buildStretch({
          teamId: id,
          startDate: addDays(TODAY, -PRAYED_DAY_COUNT),
          endDate: TODAY,
        }),
      ),
      prayerEvents: teams.flatMap(({ id }) => buildTeamPrayerEvents(id)),
    });
    device.services.network.setOnline(false);
    await device.restartApp();
    state = device.store.getState();
    byteCounts = [...device.services.storage.items.values()].map((value) =>
      Buffer.byteLength(value),
    );
  });

  it('has each storage value under 1 MB', () => {
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it('has under 5 MB in all', () => {
    expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(
      5_000_000,
    );
  });

  it('has the progress of every stretch', () => {
    expect(
      teams.map(({ id }) => selectStretchSummary(state, id)),
    ).toMatchObject(
      teams.map(() => ({ prayedDayCount: 59, plannedDayCount: 60 })),
    );
  });

  it("continues every team's story cycle", () => {
    const nextStoryIds = teams.map(
      ({ id }) => selectNextStory(selectTeamStories(state, id)).id,
    );

    expect(nextStoryIds).toEqual(
      storiesByTeam.map(
        (stories, teamIndex) => stories[getNextIndex(teamIndex)].id,
      ),
    );
  });
});
