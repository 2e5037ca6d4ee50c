import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_TEAM_NAME_LENGTH,
  MIN_TEAM_NAME_LENGTH,
} from './limits';
import { countCharacters } from './text';
import { normalizeTypedText } from './typedText';

/** A `name` of invisible characters only is invalid at any length. */
function isNameValid(name, minLength, maxLength) {
  const characterCount = countCharacters(name);
  return (
    normalizeTypedText(name) !== '' &&
    characterCount >= minLength &&
    characterCount <= maxLength
  );
}

export function isTeamNameValid(name) {
  return isNameValid(name, MIN_TEAM_NAME_LENGTH, MAX_TEAM_NAME_LENGTH);
}

export function isDisplayNameValid(name) {
  return isNameValid(name, 1, MAX_DISPLAY_NAME_LENGTH);
}
