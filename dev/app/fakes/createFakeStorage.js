const ANY_KEY = /^/;

// Android's AsyncStorage cannot read back a larger value.
const MAX_VALUE_LENGTH = 2_000_000;

/** Each control method takes a RegExp that selects the affected keys; the default is every key. */
export function createFakeStorage() {
  const items = new Map();
  let failingReadPattern = null;
  let failingWritePattern = null;
  let readPause = null;

  function assertWritable(key) {
    if (failingWritePattern?.test(key)) {
      throw new Error(`Storage write failed for key=${key}`);
    }
  }

  async function getItem(key) {
    if (readPause?.keyPattern.test(key)) {
      await readPause.promise;
    }
    if (failingReadPattern?.test(key)) {
      throw new Error(`Storage read failed for key=${key}`);
    }
    return items.get(key) ?? null;
  }

  async function multiRemove(keys) {
    keys.forEach(assertWritable);
    keys.forEach((key) => items.delete(key));
  }

  return {
    getItem,
    async setItem(key, value) {
      assertWritable(key);
      if (typeof value !== 'string' || value.length > MAX_VALUE_LENGTH) {
        throw new Error(
          `The value for key=${key} must be a string within MAX_VALUE_LENGTH=${MAX_VALUE_LENGTH}`,
        );
      }
      items.set(key, value);
    },
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...items.keys()],
    multiGet: (keys) =>
      Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    multiRemove,

    items,
    failReads(keyPattern = ANY_KEY) {
      failingReadPattern = keyPattern;
    },
    failWrites(keyPattern = ANY_KEY) {
      failingWritePattern = keyPattern;
    },
    clearFailures() {
      failingReadPattern = null;
      failingWritePattern = null;
    },
    /** Returns the function that resumes the reads. */
    pauseReads(keyPattern = ANY_KEY) {
      let resumeReads;
      const promise = new Promise((resolve) => {
        resumeReads = resolve;
      });
      readPause = { keyPattern, promise };
      return resumeReads;
    },
  };
}
