import {
  buildPrayerEvent,
  buildStory,
  buildUpdate,
} from '../../../testUtils/factories';
import {
  applyPrayerEvents,
  findNewestStory,
  hasUnprayedUpdate,
  selectNextStory,
} from '../storySelection';

import { simulateWalks } from './simulateWalks';

const draft = buildUpdate({ id: 'draft', status: 'draft', publishedAt: null });
// The second starter was published before the first.
const starter2 = buildStory({
  id: 'starter-2',
  kind: 'starter',
  order: 1,
  publishedAt: '2027-01-01T00:00:00Z',
});
const starter1 = buildStory({
  id: 'starter-1',
  kind: 'starter',
  order: 0,
  publishedAt: '2027-01-02T00:00:00Z',
});
// As strings, these two instants sort in the wrong order.
const oldUpdate = buildUpdate({
  id: 'old-update',
  publishedAt: '2027-02-01T00:00:00Z',
});
const newUpdate = buildUpdate({
  id: 'new-update',
  publishedAt: '2027-02-01T00:00:00.250000Z',
});
const allStories = Object.freeze([
  oldUpdate,
  starter2,
  draft,
  newUpdate,
  starter1,
]);

function markPrayed(story, prayerCount, date) {
  return { ...story, prayerCount, lastPrayedAt: `${date}T09:00:00Z` };
}

describe('selectNextStory', () => {
  it('takes unprayed updates newest first, then starters in order', () => {
    expect(simulateWalks(allStories, 4)).toEqual([
      'new-update',
      'old-update',
      'starter-1',
      'starter-2',
    ]);
  });

  it('cycles from the oldest once every story is prayed over', () => {
    expect(simulateWalks(allStories, 9).slice(4)).toEqual([
      'starter-2',
      'starter-1',
      'old-update',
      'new-update',
      'starter-2',
    ]);
  });

  it('resumes the cycle after a first prayer over a new update', () => {
    const stories = [
      markPrayed(starter2, 2, '2027-03-02'),
      markPrayed(starter1, 1, '2027-03-01'),
      markPrayed(newUpdate, 1, '2027-03-03'),
    ];

    expect(selectNextStory(stories).id).toBe('starter-1');
  });

  it('cycles starters that were published together in their order', () => {
    const stories = [
      starter2,
      { ...starter1, id: 'starter-9', publishedAt: starter2.publishedAt },
    ];

    expect(simulateWalks(stories, 4).slice(2)).toEqual([
      'starter-9',
      'starter-2',
    ]);
  });

  it('breaks a tie between updates independently of the input order', () => {
    const first = buildUpdate({ id: 'a' });
    const second = buildUpdate({ id: 'b' });

    expect(selectNextStory([first, second])).toBe(
      selectNextStory([second, first]),
    );
  });

  it('returns null when nothing is published', () => {
    expect(selectNextStory([draft])).toBeNull();
  });
});

describe('findNewestStory', () => {
  it('returns the most recently published story', () => {
    expect(findNewestStory(allStories)).toBe(newUpdate);
  });

  it('returns null when nothing is published', () => {
    expect(findNewestStory([draft])).toBeNull();
  });
});

describe('hasUnprayedUpdate', () => {
  it.each([
    [true, 'an unprayed update', newUpdate],
    [false, 'a prayed update', markPrayed(newUpdate, 1, '2027-03-01')],
    [false, 'an unprayed starter', starter1],
    [false, 'a draft', draft],
  ])('is %s for %s', (expected, description, story) => {
    expect(hasUnprayedUpdate([story])).toBe(expected);
  });
});

describe('applyPrayerEvents', () => {
  const story = buildStory({
    id: 'story-1',
    prayerCount: 1,
    lastPrayedAt: '2027-03-01T09:00:00.120000Z',
  });

  it('adds queued events in any order', () => {
    const events = ['2027-03-03T09:00:00.000Z', '2027-03-02T09:00:00.000Z'].map(
      (prayedAt) => buildPrayerEvent({ prayedAt }),
    );

    expect(applyPrayerEvents([story], events)).toEqual([
      { ...story, prayerCount: 3, lastPrayedAt: '2027-03-03T09:00:00.000Z' },
    ]);
  });

  it('skips an event that lastPrayedAt covers', () => {
    const event = buildPrayerEvent({ prayedAt: '2027-03-01T09:00:00.120Z' });

    expect(applyPrayerEvents([story], [event])[0]).toBe(story);
  });

  it('keeps the identity of a story without events', () => {
    expect(applyPrayerEvents([starter1], [buildPrayerEvent()])[0]).toBe(
      starter1,
    );
  });
});
