export function createListenerSet() {
  const listeners = new Set();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    removeAllListeners: () => listeners.clear(),
    /** Calls every listener synchronously, and resolves when their results have. */
    async notifyListeners(...args) {
      await Promise.all([...listeners].map((listener) => listener(...args)));
    },
  };
}
