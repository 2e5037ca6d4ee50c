export function createFakeImageCache(network) {
  const cachedUrls = [];

  return {
    async prefetchImage({ uri }) {
      if (network.isOnline() && !cachedUrls.includes(uri)) {
        cachedUrls.push(uri);
      }
      return cachedUrls.includes(uri);
    },
    async clearImages() {
      cachedUrls.length = 0;
    },

    cachedUrls,
  };
}
