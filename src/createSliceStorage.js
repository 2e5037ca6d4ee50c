/**
 * Wraps `storage` for redux-persist, which would overwrite a value that it failed to read with
 * the initial state, and which hides a failed write.
 * Only the first failed write calls `onWriteError`.
 */
export function createSliceStorage(storage, onWriteError) {
  const unreadKeys = new Set();
  let hasWriteFailed = false;

  return {
    async getItem(key) {
      unreadKeys.add(key);
      const value = await storage.getItem(key);
      unreadKeys.delete(key);
      return value;
    },

    async setItem(key, value) {
      if (unreadKeys.has(key)) {
        return;
      }
      try {
        await storage.setItem(key, value);
      } catch (error) {
        if (!hasWriteFailed) {
          hasWriteFailed = true;
          onWriteError(error);
        }
      }
    },

    listUnreadKeys: () => [...unreadKeys],

    async removeUnreadItems() {
      const removals = [...unreadKeys].map((key) => storage.removeItem(key));
      unreadKeys.clear();
      await Promise.all(removals);
    },
  };
}
