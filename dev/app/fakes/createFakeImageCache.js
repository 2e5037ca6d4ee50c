export function createFakeImageCache(network) {
  const imageCache = {
    async prefetchImage({ uri }) {
      if (network.isOnline() && !imageCache.cachedUrls.includes(uri)) {
        imageCache.cachedUrls.push(uri);
      }
      return imageCache.cachedUrls.includes(uri);
    },
    async clearImages() {
      imageCache.cachedUrls = [];
    },

    cachedUrls: [],
  };
  return imageCache;
}
