import { Image } from 'expo-image';

/** @type {import('./types').ImageCache} */
export const imageCache = {
  prefetchImage: ({ uri, headers }) =>
    Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
  async clearImages() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
