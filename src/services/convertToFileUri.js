/** The picker and view-shot return a bare path on iOS, which Expo's modules reject. */
export function convertToFileUri(pathOrUri) {
  return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}
