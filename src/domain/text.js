/** Counts code points of the trimmed `text`, as the server does. `length` counts UTF-16 units. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

/** Orders ids by code unit. `localeCompare` depends on the locale and is slow on Hermes. */
export function compareIds(firstId, secondId) {
  if (firstId === secondId) {
    return 0;
  }
  return firstId < secondId ? -1 : 1;
}
