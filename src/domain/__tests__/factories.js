export const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };

export function buildStretch(overrides) {
  return {
    id: 'stretch-1',
    teamId: 'team-1',
    startDate: '2027-03-01',
    endDate: '2027-03-07',
    cadence: 'daily',
    reminderTime: '08:00',
    timezone: 'UTC',
    snoozedUntil: null,
    state: 'active',
    isAcknowledged: false,
    ...overrides,
  };
}

export function buildPrayerEvent(overrides) {
  return {
    id: 'event-1',
    teamId: 'team-1',
    storyId: 'story-1',
    prayedAt: '2027-03-01T09:00:00.000Z',
    localDate: '2027-03-01',
    ...overrides,
  };
}

export function buildStory(overrides) {
  return {
    id: 'story-1',
    teamId: 'team-1',
    kind: 'update',
    status: 'published',
    title: 'The clinic',
    scene: null,
    coverKey: null,
    mediaKey: null,
    mediaType: 'none',
    steps: ['The clinic opened this week.'],
    prayerPrompt: 'Pray for the nurses.',
    order: null,
    template: null,
    publishedAt: '2027-01-01T00:00:00Z',
    prayerCount: 0,
    lastPrayedAt: null,
    ...overrides,
  };
}
