import { createFakeId } from '../dev/app/fakes/createFakeId';

import { buildGoerData } from './authoring';
import { buildErrorResponse } from './createFakeApi';
import { buildStory, NOW } from './factories';
import { addMemberHandlers, buildMember } from './invites';
import { renderApp } from './renderApp';

// Small, so that few rows fill a page.
const ACTIVITY_PAGE_SIZE = 3;

export const MEMBERSHIP_ID = 'membership-1';

export function buildActivityItem(overrides) {
  return {
    id: createFakeId(),
    membershipId: MEMBERSHIP_ID,
    senderName: 'Ruth',
    senderAvatarKey: null,
    storyId: 'story-1',
    storyTitle: 'Who I am',
    note: null,
    prayedAt: NOW,
    ...overrides,
  };
}

/** Serves `serverData.activityItems`, which is newest first, and `serverData.summary`. */
export function addActivityHandlers({ api, serverData }) {
  api.setHandler('getTeamSummary', () => ({
    senderCount: 1,
    pendingCount: 0,
    weeklyPrayerCount: 0,
    weeklySenderCount: 0,
    dailyPrayerCounts: [],
    inviteUses: 1,
    inviteMaxUses: 200,
    ...serverData.summary,
  }));
  api.setHandler('listActivity', ({ query }) => {
    const { storyId, membershipId, cursor = 0 } = query;
    const matches = serverData.activityItems
      .filter((item) => !storyId || item.storyId === storyId)
      .filter((item) => !membershipId || item.membershipId === membershipId);
    const endIndex = Number(cursor) + ACTIVITY_PAGE_SIZE;
    return {
      items: matches.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  });
}

export function failActivityRequests({ api }) {
  api.setHandler('listActivity', () =>
    buildErrorResponse(503, 'service_unavailable'),
  );
}

/** Renders the app for a goer with one story and one sender. `options` are those of `renderApp`. */
export function renderGoerApp({ arrange, ...options } = {}) {
  return renderApp({
    ...buildGoerData([buildStory({ id: 'story-1' })]),
    members: [buildMember({ membershipId: MEMBERSHIP_ID })],
    activityItems: [],
    ...options,
    arrange(device) {
      addMemberHandlers(device);
      addActivityHandlers(device);
      arrange?.(device);
    },
  });
}
