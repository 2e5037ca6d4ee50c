import { findLinkFragments } from './appLinks';
import {
  convertArabicIndicDigits,
  normalizeDashes,
  normalizeTypedText,
} from './typedText';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_ADDRESS_LENGTH = 254;
const EMAIL_ADDRESS_PATTERN =
  /^[^\s@<>(),;:"]+@(?:[^\s@<>(),;:"/?.]+\.)+[^\s@<>(),;:"/?.]{2,}$/;
const URL_SAFE_BASE64_PATTERN = /^[\w-]+/;

/** Returns the token of the first sign-in link in `url`, or null. */
export function parseSignInLink(url) {
  const [fragment] = findLinkFragments(url, 'sign-in');
  return fragment?.match(URL_SAFE_BASE64_PATTERN)?.[0] ?? null;
}

/**
 * Returns the ASCII digits of the first 6-digit number in `text`. Without one, returns those of the
 * first number, or ''. A longer number is not truncated, because a wrong code costs an attempt.
 */
export function normalizeSignInCode(text) {
  const asciiText = convertArabicIndicDigits(
    normalizeDashes(normalizeTypedText(text)),
  );
  const groupedNumbers = asciiText.match(/\d[\d \t-]*/g) ?? [];
  const contiguousNumbers = asciiText.match(/\d+/g) ?? [];
  const candidates = [...groupedNumbers, ...contiguousNumbers].map((number) =>
    number.replace(/\D/g, ''),
  );
  const code = candidates.find(({ length }) => length === SIGN_IN_CODE_LENGTH);
  return code ?? candidates[0] ?? '';
}

/** Returns the address in `a@b.org`, `mailto:a@b.org` or `Name <a@b.org>`, or null. */
export function parseEmailAddress(text) {
  const address = normalizeTypedText(text)
    .replace(/[.,;]$/, '')
    .replace(/^[^<>]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:([^?]*).*/i, '$1')
    .trim();
  const isAddress =
    address.length <= MAX_EMAIL_ADDRESS_LENGTH &&
    EMAIL_ADDRESS_PATTERN.test(address);
  return isAddress ? address : null;
}
