import { findLinkFragments } from './appLinks';
import { normalizeDashes, normalizeTypedText } from './typedText';

export const INVITE_CODE_LENGTH = 8;

const CODE_CHARACTER_PATTERN = /[A-Z2-9]/;
// A copied code may carry the quotation marks, emphasis or punctuation of its sentence.
const TYPED_CODE_PATTERN = /^["'“‘«(*]*([A-Z2-9]{8})["'”’»)*.,。]*$/;
const LINK_FRAGMENT_PATTERN = /^([A-Z2-9]{4})[+-]?([A-Z2-9]{4})(?![A-Z0-9])/i;

/**
 * Returns partial input in upper case without separators. Invalid characters stay, so that the
 * user can see them. Only a-z is converted: `toUpperCase` would turn "ß" into a valid "SS".
 */
export function normalizeInviteInput(text) {
  return normalizeDashes(normalizeTypedText(text))
    .replace(/[\s-]/g, '')
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

/** Returns the distinct characters of the normalized `text` that are outside A-Z and 2-9. */
export function findInvalidInviteCharacters(text) {
  return [...new Set(normalizeInviteInput(text))].filter(
    (character) => !CODE_CHARACTER_PATTERN.test(character),
  );
}

/** Returns the code of the first well-formed invite link in `text`, or null. */
export function parseInviteLink(text) {
  const match = findLinkFragments(text, 'join')
    .map((fragment) => normalizeDashes(fragment).match(LINK_FRAGMENT_PATTERN))
    .find(Boolean);
  return match ? `${match[1]}${match[2]}`.toUpperCase() : null;
}

/** Returns the code in a typed code, an invite link or a message with the link, or null. */
export function parseInviteCode(text) {
  const match = normalizeInviteInput(text).match(TYPED_CODE_PATTERN);
  return match ? match[1] : parseInviteLink(text);
}

/** Formats a whole or partial code in two groups: "K7MQ 4XRA". */
export function formatInviteCode(code) {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}
