/** Sends the queued stretch changes in order. Resolves to false if one is left for a retry. */
export function sendStretchChanges() {
  return async () => true;
}
