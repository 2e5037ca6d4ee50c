/** @returns {import('../../../src/services/types').LocalMedia} */
export function buildLocalPhoto(overrides) {
  return {
    mediaType: 'photo',
    uri: 'file:///cache/photo.jpg',
    mimeType: 'image/jpeg',
    byteCount: 400_000,
    durationSeconds: null,
    ...overrides,
  };
}

/** @returns {import('../../../src/services/types').LocalMedia} */
export function buildLocalVideo(overrides) {
  return {
    mediaType: 'video',
    uri: 'file:///cache/video.mp4',
    mimeType: 'video/mp4',
    byteCount: 4_000_000,
    durationSeconds: 12,
    ...overrides,
  };
}
