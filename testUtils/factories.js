import { createFakeId } from '../dev/app/fakes/createFakeId';

/** The fake clock's default: Monday, 07:00 in the default zone UTC. */
export const NOW = '2027-03-01T07:00:00.000Z';

export const TEAM_ID = 'team-1';
export const MEMBERSHIP_ID = 'membership-1';
export const NOTE = 'Praying for the clinic';
export const UPLOAD_RESPONSE = { status: 200, body: { key: 'media-1' } };

export function buildProfile(overrides) {
  return {
    id: 'user-1',
    email: 'ruth@example.org',
    displayName: 'Ruth',
    avatarKey: null,
    hasMembershipHistory: true,
    ...overrides,
  };
}

export function buildTeam(overrides) {
  return {
    id: TEAM_ID,
    membershipId: createFakeId(),
    role: 'sender',
    status: 'active',
    archived: false,
    name: 'Highland Clinic',
    goerName: 'Hannah',
    goerAvatarKey: null,
    joinedAt: '2027-02-01T00:00:00Z',
    ...overrides,
  };
}

export function buildTeams(teamCount) {
  return Array.from({ length: teamCount }, (_, index) =>
    buildTeam({ id: `team-${index + 1}` }),
  );
}

/** The server data of a goer whose team has `stories`. */
export function buildGoerData(stories = []) {
  return { teams: [buildTeam({ role: 'goer' })], stories };
}

export function buildStory(overrides) {
  return {
    id: createFakeId(),
    teamId: TEAM_ID,
    kind: 'starter',
    status: 'published',
    title: 'Who I am',
    steps: ['I am a midwife.'],
    prayerPrompt: 'Pray for steady hands.',
    scene: 'coast',
    coverKey: null,
    mediaKey: null,
    mediaType: 'none',
    order: 0,
    template: null,
    publishedAt: '2027-01-01T00:00:00Z',
    prayerCount: 0,
    lastPrayedAt: null,
    ...overrides,
  };
}

export function buildUpdate(overrides) {
  return buildStory({
    id: 'update-1',
    kind: 'update',
    order: null,
    title: 'The roof is on',
    steps: ['The fridge came too.'],
    publishedAt: '2027-02-28T12:00:00Z',
    ...overrides,
  });
}

export function buildGuidedDrafts() {
  return ['introduction', 'work', 'needs'].map((template, order) =>
    buildStory({
      template,
      order,
      status: 'draft',
      title: '',
      steps: [],
      prayerPrompt: '',
      publishedAt: null,
    }),
  );
}

export function buildPrayerEvent(overrides) {
  return {
    id: createFakeId(),
    teamId: TEAM_ID,
    storyId: 'story-1',
    prayedAt: NOW,
    localDate: '2027-03-01',
    ...overrides,
  };
}

export const buildPrayerEvents = (localDates) =>
  localDates.map((localDate) => buildPrayerEvent({ localDate }));

export function buildStretch(overrides) {
  return {
    id: createFakeId(),
    teamId: TEAM_ID,
    startDate: '2027-03-01',
    endDate: '2027-03-07',
    cadence: 'daily',
    reminderTime: '08:00',
    timezone: 'UTC',
    snoozedUntil: null,
    state: 'active',
    isAcknowledged: false,
    createdAt: NOW,
    ...overrides,
  };
}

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
