import { Image } from 'expo-image';

/** @type {import('./types').ImageCache} */
export const imageCache = {
  async prefetchImage({ uri, headers }) {
    // On iOS, `prefetch` downloads an image again even if it is cached.
    const isCached = Boolean(await Image.getCachePathAsync(uri));
    return isCached || Image.prefetch(uri, { headers, cachePolicy: 'disk' });
  },
  async clearImages() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
