/** An OS permission: only a request in the `undetermined` status shows the prompt. */
export function createFakePermission() {
  const permission = {
    status: 'undetermined',
    response: 'granted',
    requestCount: 0,
    requestStatus() {
      permission.requestCount += 1;
      if (permission.status === 'undetermined') {
        permission.status = permission.response;
      }
      return permission.status;
    },
  };
  return permission;
}
