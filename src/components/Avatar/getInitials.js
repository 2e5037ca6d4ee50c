const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
// A flag, or a pictograph with its modifiers and joined pictographs. Hermes has no Intl.Segmenter.
const EMOJI_PATTERN =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D\p{Extended_Pictographic})*/u;

function hasLetterCase(letter) {
  return letter.toLowerCase() !== letter.toUpperCase();
}

/** Returns up to two initials of `name`, its first emoji when it has no letter, or ''. */
export function getInitials(name) {
  const letters = name
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_PATTERN) ?? []);
  if (letters.length === 0) {
    return name.match(EMOJI_PATTERN)?.[0] ?? '';
  }

  // In scripts without letter case, two initials join or read as a different word.
  const pair = [letters[0], letters.at(-1)];
  const hasTwoInitials = letters.length > 1 && pair.every(hasLetterCase);
  return (hasTwoInitials ? pair.join('') : letters[0]).toUpperCase();
}
