import { createBlankDraft } from '../storyDraft';
import { findInvalidField, findMediaViolation } from '../storyValidation';

const buildDraft = (overrides) => ({
  ...createBlankDraft({ id: 'story-1', kind: 'starter' }),
  title: 'Who I am',
  steps: ['I am a midwife.'],
  prayerPrompt: 'Pray for steady hands.',
  ...overrides,
});

it.each([
  ['a title of spaces', { title: '  ' }, 'title'],
  ['a title of 61 characters', { title: 'a'.repeat(61) }, 'title'],
  ['only blank steps', { steps: ['', '\n'] }, 'steps.0'],
  [
    'a second step of 301 characters',
    { steps: ['a', 'a'.repeat(301)] },
    'steps.1',
  ],
  [
    'a caption of 281 characters',
    { kind: 'update', steps: ['a'.repeat(281)] },
    'steps.0',
  ],
  ['no prayer prompt', { prayerPrompt: '' }, 'prayerPrompt'],
])('refuses to publish %s', (description, overrides, expectedName) => {
  expect(findInvalidField(buildDraft(overrides), 'published').name).toBe(
    expectedName,
  );
});

it.each([
  ['a title of 60 emoji', { title: '🙏'.repeat(60) }, 'published'],
  ['a blank step before a written one', { steps: ['', 'a'] }, 'published'],
  [
    'a starter step of 300 characters',
    { steps: ['a'.repeat(300)] },
    'published',
  ],
  [
    'blank fields in a draft',
    { title: '', steps: [''], prayerPrompt: '' },
    'draft',
  ],
])('accepts %s', (description, overrides, status) => {
  expect(findInvalidField(buildDraft(overrides), status)).toBeUndefined();
});

it.each([
  [60, 100_000_000, null],
  [61, 1000, 'tooLong'],
  [47, 100_000_001, 'tooLarge'],
  [90, 190_000_000, 'tooLong'],
])(
  'finds for %d seconds and %d bytes the violation %s',
  (durationSeconds, byteCount, expected) => {
    expect(findMediaViolation({ durationSeconds, byteCount })).toBe(expected);
  },
);
