import {
  buildStretch,
  buildTeam,
  NOW,
  TEAM_ID,
} from '../../../testUtils/factories';
import { MINUTE_MS } from '../../domain/calendarDates';
import { selectStretchSummary } from '../stretches';
import { selectTeamsByStretchState } from '../stretchTeams';

const TICK_COUNT = 600;

const slices = {
  teams: { items: [buildTeam()] },
  stretches: { items: [buildStretch()], unsentChanges: [] },
  prayerEvents: { items: [] },
  pendingEvents: [],
};

const buildState = (tickIndex) => ({
  ...slices,
  device: { now: Date.parse(NOW) + tickIndex * MINUTE_MS, timeZone: 'UTC' },
});

describe.each([
  ['selectStretchSummary', (state) => selectStretchSummary(state, TEAM_ID)],
  ['selectTeamsByStretchState', selectTeamsByStretchState],
])('%s', (selectorName, selector) => {
  it('reuses its result between clock ticks', () => {
    expect(selector(buildState(0))).toBe(selector(buildState(0)));
  });

  it('evicts the results of old clock ticks', () => {
    const firstResult = selector(buildState(0));

    for (let tickIndex = 1; tickIndex <= TICK_COUNT; tickIndex += 1) {
      selector(buildState(tickIndex));
    }

    expect(selector(buildState(0))).not.toBe(firstResult);
  });
});
