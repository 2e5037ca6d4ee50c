/** Counts code points of the trimmed `text`, as the server does. `length` counts UTF-16 units. */
export function countCharacters(text) {
  return [...text.trim()].length;
}
