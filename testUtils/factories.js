import { createFakeId } from '../dev/app/fakes/createFakeId';

/** The fake clock's default: Monday, 07:00 in the default zone UTC. */
export const NOW = '2027-03-01T07:00:00.000Z';

export const TEAM_ID = 'team-1';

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
