import { createFakeId } from '../dev/app/fakes/createFakeId';

import { buildErrorResponse } from './createFakeApi';

const DEFAULT_PAGE_SIZE = 50;

export const REGENERATED_CODE = 'W9HT3CDN';

export function buildInvite({ code = 'K7MQ4XRA', ...overrides } = {}) {
  return {
    code,
    url: `https://alongside.example/join#${code}`,
    uses: 48,
    maxUses: 200,
    requiresApproval: false,
    ...overrides,
  };
}

export function buildMember(overrides) {
  return {
    membershipId: createFakeId(),
    displayName: 'Ruth',
    avatarKey: null,
    status: 'active',
    joinedAt: '2027-02-01T03:00:00Z',
    ...overrides,
  };
}

/** Serves and changes `serverData.invite`. */
export function addInviteHandlers({ api, serverData }) {
  function saveInvite(fields) {
    serverData.invite = buildInvite(fields);
    return serverData.invite;
  }

  api.setHandler('getInvite', () =>
    serverData.stories.some(({ status }) => status === 'published')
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
  const listMembers = (status) =>
    serverData.members.filter((member) => member.status === status);

  function setStatus(membershipIds, status) {
    serverData.members = serverData.members.map((member) =>
      membershipIds.includes(member.membershipId)
        ? { ...member, status }
        : member,
    );
  }

  api.setHandler('listMembers', ({ query }) => {
    const {
      status,
      search = '',
      cursor = 0,
      limit = DEFAULT_PAGE_SIZE,
    } = query;
    const matches = listMembers(status).filter(({ displayName }) =>
      displayName.includes(search),
    );
    const endIndex = Number(cursor) + Number(limit);
    return {
      items: matches.slice(Number(cursor), endIndex),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  });
  api.setHandler('getMember', ({ params }) =>
    serverData.members.find(
      ({ membershipId }) => membershipId === params.membershipId,
    ),
  );
  api.setHandler('getTeamSummary', () => ({
    senderCount: listMembers('active').length,
    pendingCount: listMembers('pending').length,
    weeklyPrayerCount: 0,
    weeklySenderCount: 0,
    dailyPrayerCounts: [],
    inviteUses: serverData.invite.uses,
    inviteMaxUses: serverData.invite.maxUses,
  }));
  api.setHandler('listActivity', () => ({ items: [], nextCursor: null }));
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
