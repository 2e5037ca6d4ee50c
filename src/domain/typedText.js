// Soft hyphen, zero-width characters, direction marks, variation selectors and the byte order mark.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u206F\uFEFF]|\u034F|[\uFE00-\uFE0F]/g;

// Typographic dashes, the minus sign and the mark that a Japanese keyboard's dash key produces.
const DASH_PATTERN = /[\u2010-\u2015\u2043\u2212\u30FC]/g;

/** Converts full-width characters and special spaces to ASCII and drops invisible characters. */
export function normalizeTypedText(text) {
  return (text ?? '')
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim();
}

export function normalizeDashes(text) {
  return text.replace(DASH_PATTERN, '-');
}

/** In both the Arabic and the Persian range, a code point's last hex digit is the digit's value. */
export function convertArabicIndicDigits(text) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}
