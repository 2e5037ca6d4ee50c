import {
  computeRaisedInviteLimit,
  decrementInviteLimit,
  incrementInviteLimit,
  isNearInviteLimit,
  parseInviteLimit,
} from '../inviteLimit';

describe('parseInviteLimit', () => {
  it.each([
    ['1', 1],
    ['2000', 2000],
    [' 300 ', 300],
    ['0300', 300],
    ['1,000', 1000],
    ['1.000', 1000],
    ['1 000', 1000],
    ['1\u202F000', 1000],
    ['1’500', 1500],
    ['３００', 300],
    ['\u200F٣٠٠', 300],
    ['۱٬۲۰۰', 1200],
  ])('reads %j as %i', (text, expectedLimit) => {
    expect(parseInviteLimit(text)).toBe(expectedLimit);
  });

  it.each(['', '0', '2001', '-5', '2.5', '20,00', '1e3', '0x10', 'many'])(
    'refuses %j',
    (text) => {
      expect(parseInviteLimit(text)).toBeNull();
    },
  );
});

it.each([
  [1, 5],
  [200, 250],
  [217, 250],
  [1500, 2000],
])('increments a limit of %i to %i', (limit, expectedLimit) => {
  expect(incrementInviteLimit(limit)).toBe(expectedLimit);
});

it.each([
  [2, 1],
  [217, 200],
  [2000, 1500],
])('decrements a limit of %i to %i', (limit, expectedLimit) => {
  expect(decrementInviteLimit(limit)).toBe(expectedLimit);
});

it.each([
  [179, 200, false],
  [180, 200, true],
  [0, 1, false],
  [48, 10, true],
])('treats %i of %i uses as near the limit: %s', (uses, maxUses, expected) => {
  expect(isNearInviteLimit({ uses, maxUses })).toBe(expected);
});

it.each([
  [180, 200, 400],
  [48, 10, 96],
  [1400, 1500, 2000],
])(
  'raises the limit at %i of %i uses to %i',
  (uses, maxUses, expectedLimit) => {
    expect(computeRaisedInviteLimit({ uses, maxUses })).toBe(expectedLimit);
  },
);
