// Handlers for a goer's endpoints. Calling a function again restores handlers that a test replaced.
import { upsertById } from '../src/utils/upsertById';

import { buildErrorResponse } from './createFakeApi';
import { buildInvite, buildStory } from './factories';

// Small, so that few rows fill a page.
const ACTIVITY_PAGE_SIZE = 3;
const DEFAULT_PAGE_SIZE = 50;

export const REGENERATED_CODE = 'W9HT3CDN';

function buildPage(items, { cursor = 0, limit = DEFAULT_PAGE_SIZE }) {
  const endIndex = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

const filterByStatus = (items, status) =>
  items.filter((item) => item.status === status);

/** Changes `serverData.stories`. */
export function addStoryHandlers({ api, serverData }) {
  function saveStory(id, fields) {
    const savedStory = serverData.stories.find((story) => story.id === id);
    const mediaType = fields.mediaKey ? 'video' : 'none';
    const story = buildStory({ mediaType, ...savedStory, ...fields, id });
    serverData.stories = upsertById(serverData.stories, story);
    return story;
  }

  api.setHandler('createStory', ({ body }) => saveStory(body.id, body));
  api.setHandler('updateStory', ({ body, params }) =>
    saveStory(params.storyId, body),
  );
  api.setHandler('deleteStory', ({ params }) => {
    serverData.stories = serverData.stories.filter(
      ({ id }) => id !== params.storyId,
    );
  });
  api.setHandler('reorderStarterStories', ({ body }) => {
    body.storyIds.forEach((id, order) => saveStory(id, { order }));
  });
}

/** Serves and changes `serverData.invite`. */
export function addInviteHandlers({ api, serverData }) {
  function saveInvite(fields) {
    serverData.invite = buildInvite(fields);
    return serverData.invite;
  }

  api.setHandler('getInvite', () =>
    filterByStatus(serverData.stories, 'published').length > 0
      ? serverData.invite
      : buildErrorResponse(409, 'no_published_story'),
  );
  api.setHandler('updateInvite', ({ body }) =>
    saveInvite({ ...serverData.invite, ...body }),
  );
  api.setHandler('regenerateInvite', () =>
    saveInvite({ code: REGENERATED_CODE, uses: 0 }),
  );
}

/** Serves and changes `serverData.members`, which is newest first. */
export function addMemberHandlers({ api, serverData }) {
  function setStatus(membershipIds, status) {
    serverData.members = serverData.members.map((member) =>
      membershipIds.includes(member.membershipId)
        ? { ...member, status }
        : member,
    );
  }

  api.setHandler('listMembers', ({ query }) => {
    const matches = filterByStatus(serverData.members, query.status).filter(
      ({ displayName }) => displayName.includes(query.search ?? ''),
    );
    return buildPage(matches, query);
  });
  api.setHandler('getMember', ({ params }) =>
    serverData.members.find(
      ({ membershipId }) => membershipId === params.membershipId,
    ),
  );
  api.setHandler('approveMembers', ({ body }) =>
    setStatus(body.membershipIds, 'active'),
  );
  api.setHandler('declineMembers', ({ body }) =>
    setStatus(body.membershipIds, 'removed'),
  );
  api.setHandler('endMembership', ({ params }) =>
    setStatus([params.membershipId], 'removed'),
  );
  api.setHandler('allowMemberBack', ({ params }) =>
    setStatus([params.membershipId], 'left'),
  );
}

/** Serves `serverData.activityItems`, which is newest first, and `serverData.summary`. */
export function addActivityHandlers({ api, serverData }) {
  api.setHandler('getTeamSummary', () => ({
    senderCount: filterByStatus(serverData.members, 'active').length,
    pendingCount: filterByStatus(serverData.members, 'pending').length,
    weeklyPrayerCount: 0,
    weeklySenderCount: 0,
    dailyPrayerCounts: [],
    inviteUses: serverData.invite.uses,
    inviteMaxUses: serverData.invite.maxUses,
    ...serverData.summary,
  }));
  api.setHandler('listActivity', ({ query }) => {
    const { storyId, membershipId, cursor } = query;
    const matches = serverData.activityItems
      .filter((item) => !storyId || item.storyId === storyId)
      .filter((item) => !membershipId || item.membershipId === membershipId);
    return buildPage(matches, { cursor, limit: ACTIVITY_PAGE_SIZE });
  });
}
