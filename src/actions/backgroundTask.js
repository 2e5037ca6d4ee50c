export function runBackgroundTask() {
  return async () => {};
}
