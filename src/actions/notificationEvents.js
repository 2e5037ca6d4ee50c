export function handleNotificationEvent(event) {
  return async () => {};
}
