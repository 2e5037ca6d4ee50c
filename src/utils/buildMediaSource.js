/**
 * @param {{ apiUrl: string, token: string }} access
 * @param {string} mediaKey
 * @param {'full.jpg' | 'card.jpg' | 'video.mp4'} variant The .jpg variants of a video are its poster.
 */
export function buildMediaSource({ apiUrl, token }, mediaKey, variant) {
  return {
    uri: `${apiUrl}/media/${mediaKey}/${variant}`,
    headers: { Authorization: `Bearer ${token}` },
  };
}
