import { isDisplayNameValid, isTeamNameValid } from '../names';

it.each([
  ['3 letters', 'Abc', true],
  ['2 letters between spaces', ' Ab ', false],
  ['60 emoji', '🙏'.repeat(60), true],
  ['61 letters', 'a'.repeat(61), false],
  ['3 zero-width spaces', '\u200B'.repeat(3), false],
])('validates a team name of %s', (description, name, expected) => {
  expect(isTeamNameValid(name)).toBe(expected);
});

it.each([
  ['1 character', '李', true],
  ['spaces', '  ', false],
  ['41 letters', 'a'.repeat(41), false],
])('validates a display name of %s', (description, name, expected) => {
  expect(isDisplayNameValid(name)).toBe(expected);
});
