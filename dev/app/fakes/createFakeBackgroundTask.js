export function createFakeBackgroundTask() {
  let taskHandler = null;

  const backgroundTask = {
    setHandler(handler) {
      taskHandler = handler;
    },
    async registerTask() {
      backgroundTask.isRegistered = true;
    },
    async unregisterTask() {
      backgroundTask.isRegistered = false;
    },

    isRegistered: false,
    /** Like the OS, runs the handler only while the task is registered. */
    async runTask() {
      if (backgroundTask.isRegistered) {
        await taskHandler();
      }
    },
  };
  return backgroundTask;
}
